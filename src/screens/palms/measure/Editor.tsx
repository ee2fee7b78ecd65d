import {useMemo, useState} from 'react';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import {traceOf} from '../../../../rules/geometry';
import {counted} from '../../../../rules/labels';
import {limits} from '../../../../rules/limits';
import {
  errorsOf,
  reversed,
  scaleOf,
  typedScale,
  withPoints,
  withScale,
  withTimeline,
} from '../../../../rules/lineDraft';
import type {Editable} from '../../../../rules/records';
import {sameScale} from '../../../../rules/scaleOffers';
import {Button, IconButton} from '../../../components/Button';
import {Segments} from '../../../components/Choices';
import {ToggleRow} from '../../../components/Rows';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';
import {confirm, tell} from '../../../context/feedback';
import {sizes} from '../../../theme';
import {CanvasLayout} from '../CanvasLayout';
import type {Palm} from '../usePalm';
import {AgesPanel} from './AgesPanel';
import {EditorCanvas} from './EditorCanvas';
import {EditorHeader} from './EditorHeader';
import type {Tapped} from './editorTouches';
import {LinePanel} from './LinePanel';
import {PinDialog, type PinPlace} from './PinDialog';
import {steps, stepWith, type Step} from './steps';
import {useScaleOffers} from './useScaleOffers';
import {useTracing, type Keeper, type Tracing} from './useTracing';

type Props = {
  palm: Palm;
  profile: Editable<'profile'> & {id: string};
  start: Tracing;
  keeper: Keeper;
};

export function Editor({palm, profile, start, keeper}: Props) {
  const {image, lines, moments} = palm;
  const {editing, lineId, widthOnly, save, saving} = useTracing(
    palm,
    start,
    keeper,
  );
  const {draft, edit} = editing;
  const {fontScale} = useWindowDimensions();
  const [step, setStep] = useState<Step>(
    draft.reference.length < 2 && draft.points.length === 0 ? 'width' : 'line',
  );
  const [picked, setPicked] = useState<number | null>(null);
  const [pinning, setPinning] = useState<PinPlace | null>(null);
  const [refused, setRefused] = useState(false);
  const selected =
    picked !== null && picked < draft.points.length ? picked : null;
  const others = useMemo(
    () =>
      lines
        .filter(line => line.id !== lineId)
        .map(line =>
          traceOf({...line, timelineEnabled: false}, image, moments),
        ),
    [lines, lineId, image, moments],
  );
  const offersFor = useScaleOffers(palm, others, profile);
  const errors = errorsOf(draft, image);
  const showScale = draft.timelineEnabled || stepWith(errors) === 'ages';

  function onTouched(outcome: Tapped) {
    if ('pin' in outcome) {
      return setPinning(outcome.pin);
    }
    if ('draft' in outcome) {
      const next = outcome.draft;
      if (next.points.length > limits.pointsPerLine) {
        void tell('This line is full', errorsOf(next, image).points ?? '');
        return;
      }
      edit(() => next);
      const widthJustSet =
        next.reference.length === 2 && draft.reference.length < 2;
      if (widthJustSet || next.points.length > draft.points.length) {
        setStep('line');
      }
    }
    setPicked(outcome.select ?? picked);
  }

  function removePoint() {
    const points = draft.points.filter((_, index) => index !== selected);
    edit(from => withPoints(from, points, image));
    setPicked(selected === points.length ? points.length - 1 : null);
  }

  async function reverse() {
    const pinned = draft.timelineEnabled && draft.pins.length > 0;
    const agreed =
      !pinned ||
      (await confirm({
        title: 'Reverse a pinned line?',
        message: `Age 0 goes to the other end. The line keeps its ${counted(draft.pins.length, 'pinned age')}, counted from that end, so they move on the palm.`,
        confirmTitle: 'Reverse',
      }));
    if (agreed) {
      // A preset finds its crossings again from the new end.
      const next = reversed(draft);
      const inUse = offersFor(draft).findIndex(offer =>
        sameScale(offer.scale, scaleOf(draft)),
      );
      const again = pinned && offersFor(next)[inUse];
      edit(() => (again ? withScale(next, typedScale(again.scale)) : next));
      setPicked(null);
    }
  }

  function trySave() {
    const faulty = widthOnly ? undefined : stepWith(errors);
    setRefused(Boolean(faulty));
    if (faulty) {
      setStep(faulty);
    } else {
      void save();
    }
  }

  const refusal =
    refused &&
    {width: errors.reference, line: errors.points, ages: undefined}[step];

  return (
    <CanvasLayout
      panelHeight={step === 'ages' && showScale ? 276 : undefined}
      canvas={
        <EditorCanvas {...{palm, others, step, draft, selected, onTouched}} />
      }>
      <EditorHeader editing={editing} saving={saving} onSave={trySave} />
      <View style={styles.steps}>
        <Segments
          label="Step"
          hideLabel
          options={steps}
          value={step}
          onChange={setStep}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.panel}>
        {refusal && <Notice kind="error" message={refusal} />}
        {step === 'width' ? (
          <View style={styles.width}>
            <Text tone="secondary" style={styles.fill}>
              Lengths are a percentage of this width. It is set once, for every
              line on this photo.
            </Text>
            <Button
              kind="outline"
              title="Set again"
              disabled={draft.reference.length === 0}
              onPress={() => edit(from => ({...from, reference: []}))}
            />
          </View>
        ) : (
          <>
            {step === 'line' && (
              <LinePanel
                editing={editing}
                profile={profile}
                labelError={errors.label}
              />
            )}
            <View style={styles.row}>
              <View style={[styles.toggle, {minWidth: 90 * fontScale + 56}]}>
                <ToggleRow
                  title="Age timeline"
                  value={draft.timelineEnabled}
                  onChange={on => {
                    edit(from => withTimeline(from, on));
                    setStep(on ? 'ages' : 'line');
                  }}
                />
              </View>
              <Button
                kind="clear"
                title="Reverse"
                disabled={draft.points.length < 2}
                onPress={reverse}
              />
              {step === 'line' && (
                <IconButton
                  icon="wrong-location"
                  label="Remove point"
                  disabled={selected === null}
                  onPress={removePoint}
                />
              )}
            </View>
            {step === 'ages' && showScale && (
              <AgesPanel
                {...{editing, errors, profile}}
                offers={offersFor(draft)}
                onOpenPin={setPinning}
              />
            )}
          </>
        )}
      </ScrollView>
      {pinning && (
        <PinDialog
          place={pinning}
          scale={scaleOf(draft)}
          moments={moments}
          onChange={pins => edit(from => withScale(from, {pins}))}
          onClose={() => setPinning(null)}
        />
      )}
    </CanvasLayout>
  );
}

const styles = StyleSheet.create({
  steps: {padding: sizes.margin, paddingBottom: 4},
  panel: {paddingHorizontal: sizes.margin, paddingVertical: 2, gap: 2},
  // As tall as the line's panel, so that the photo stays still when the width is done.
  width: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.margin,
    minHeight: 90,
  },
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  toggle: {flexGrow: 1},
  fill: {flex: 1},
});
