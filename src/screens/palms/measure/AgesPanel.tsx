import {StyleSheet, View} from 'react-native';
import type {Pin} from '../../../../rules/ageScale';
import {counted} from '../../../../rules/labels';
import {limits} from '../../../../rules/limits';
import {scaleOf, typedScale, withScale} from '../../../../rules/lineDraft';
import type {DraftErrors} from '../../../../rules/lineDraft';
import type {Editable} from '../../../../rules/records';
import {ownScaleField, sameScale} from '../../../../rules/scaleOffers';
import type {ScaleOffer} from '../../../../rules/scaleOffers';
import {Pill, Pills} from '../../../components/Choices';
import {ToggleRow} from '../../../components/Rows';
import {Notice} from '../../../components/States';
import {Stepper} from '../../../components/Stepper';
import {FieldError, Text} from '../../../components/Text';
import {confirm, useTask} from '../../../context/feedback';
import {useServices} from '../../../context/services';
import {sizes} from '../../../theme';
import {usualStarts} from './steps';
import type {Editing} from './useEditing';
import {lastTime} from './useScaleOffers';

type Props = {
  editing: Editing;
  errors: DraftErrors;
  offers: ScaleOffer[];
  profile: Editable<'profile'> & {id: string};
  onOpenPin: (pin: Pin) => void;
};

/** The scale of the age timeline: its numbers, presets and pins. */
export function AgesPanel({
  editing: {draft, edit},
  errors,
  offers,
  profile,
  onOpenPin,
}: Props) {
  const {records} = useServices();
  const saving = useTask('Couldn’t keep this scale');
  const scale = scaleOf(draft);
  const inUse =
    offers.find(offer => sameScale(offer.scale, scale)) ??
    (draft.pins.length === 0 ? offers[0] : undefined);
  const last = offers.find(offer => offer.title === lastTime);
  const ownField = ownScaleField(draft.lineType);
  const own = ownField && profile[ownField];
  const invalid = Boolean(errors.maxAge || errors.interval || errors.pins);

  async function take(offer: ScaleOffer) {
    const agreed =
      inUse ||
      (await confirm({
        title: 'Replace the pinned ages?',
        message: `This line has ${counted(draft.pins.length, 'pinned age')}, which the new scale replaces.`,
        confirmTitle: 'Replace',
      }));
    if (agreed) {
      edit(from => withScale(from, typedScale(offer.scale)));
    }
  }

  const stepper = (field: 'maxAge' | 'interval', label: string) => (
    <Stepper
      label={label}
      value={draft[field]}
      range={limits[field]}
      error={errors[field]}
      onChangeText={text =>
        edit(from => withScale(from, {[field]: text}), field)
      }
      style={styles.stepper}
    />
  );

  return (
    <>
      {last && !draft.scaleChosen && !sameScale(last.scale, scale) && (
        <Notice
          icon="history"
          message={last.source}
          action={{title: 'Use it', onPress: () => take(last)}}
        />
      )}
      <View style={styles.steppers}>
        {stepper('maxAge', 'Maximum age')}
        {stepper('interval', 'Interval')}
      </View>
      <FieldError message={errors.pins} />
      <Pills
        label="Scale"
        hideLabel
        options={offers.map(offer => ({value: offer, title: offer.title}))}
        value={inUse}
        onChange={offer => offer && take(offer)}
      />
      <Text variant="caption" tone="secondary">
        {inUse?.source ?? 'Ages run evenly from each pin to the next.'}{' '}
        {usualStarts[draft.lineType]}
      </Text>
      {draft.pins.length > 0 && (
        <View style={styles.pins}>
          {draft.pins.map(pin => (
            <Pill
              key={pin.age}
              icon="push-pin"
              title={String(pin.age)}
              label={`Pinned age ${pin.age}`}
              onPress={() => onOpenPin(pin)}
            />
          ))}
        </View>
      )}
      {ownField && (
        <ToggleRow
          title={`Use for my future ${draft.lineType} lines`}
          value={Boolean(own && sameScale(own, scale))}
          disabled={invalid}
          onChange={on =>
            saving.run(() =>
              records.save({
                kind: 'profile',
                id: profile.id,
                fields: {[ownField]: on ? scale : null},
              }),
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  steppers: {flexDirection: 'row', gap: sizes.margin},
  stepper: {flex: 1},
  pins: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
