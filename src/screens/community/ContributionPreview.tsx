import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {counted} from '../../../rules/labels';
import {Button, ButtonRow} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Icon} from '../../components/Icon';
import {Notice} from '../../components/States';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useChildren} from '../../context/records';
import {useServices} from '../../context/services';
import {sizes, usePalette} from '../../theme';
import type {PalmImage} from '../../types/records';
import {photoName} from '../../utils/dateText';
import {messageOf} from '../../utils/problem';
import {Photo} from '../shared/Photo';

type Props = {clientId: string; onClose: () => void};

/** Shows what would be shared, lets photos be kept out, and turns contribution on. */
export function ContributionPreview({clientId, onClose}: Props) {
  const palette = usePalette();
  const {records} = useServices();
  const {data: images} = useChildren('image', clientId);
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const isKeptOut = (image: PalmImage) =>
    choices[image.id] ?? image.keepOutOfPool;
  const sharedCount = images?.filter(image => !isKeptOut(image)).length ?? 0;

  const [attempt] = useState(() => new AbortController());
  function cancel() {
    attempt.abort();
    onClose();
  }

  async function contribute() {
    setBusy(true);
    try {
      await records.save(
        ...Object.entries(choices).map(([id, keepOutOfPool]) => ({
          kind: 'image' as const,
          id,
          fields: {keepOutOfPool},
        })),
      );
      await records.setContribution(clientId, true, attempt.signal);
      if (!attempt.signal.aborted) {
        onClose();
      }
    } catch (error) {
      // Shown here: iOS cannot raise a second dialog over this one.
      setFailure(messageOf(error));
      setBusy(false);
    }
  }

  return (
    <Dialog
      title="Contribute palm images?"
      onClose={cancel}
      footer={
        <>
          {failure && <Notice kind="error" message={failure} />}
          <ButtonRow>
            <Button kind="outline" title="Cancel" onPress={cancel} />
            <Button
              title="Contribute"
              loading={busy}
              disabled={!images}
              onPress={contribute}
            />
          </ButtonRow>
        </>
      }>
      <Text>
        Other practitioners will see this client’s palm photos, now and later,
        with the hand, the measured lines and the event ages that you entered.
        Name, phone, face photo, dates and notes stay private.
      </Text>
      <Notice
        kind="warning"
        message="A palm can identify a person. Ask your client first."
      />
      <Text bold>{counted(sharedCount, 'photo')} will be shared.</Text>
      {images?.length !== 0 && (
        <Text variant="caption" tone="secondary">
          Tap any with a face or something private in it to keep it out.
        </Text>
      )}
      <View style={styles.grid}>
        {images?.map(image => {
          const keptOut = isKeptOut(image);
          return (
            <Touchable
              key={image.id}
              role="checkbox"
              aria-checked={!keptOut}
              aria-label={photoName(image)}
              disabled={busy}
              onPress={() => setChoices({...choices, [image.id]: !keptOut})}
              style={styles.tile}>
              <Photo
                storageKey={image.storageKey}
                resizeMode="contain"
                style={[styles.photo, keptOut && styles.keptOut]}
              />
              <View style={[styles.mark, {backgroundColor: palette.dialog}]}>
                <Icon
                  name={keptOut ? 'check-box-outline-blank' : 'check-box'}
                  tone="primaryText"
                />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {width: '31%', aspectRatio: 3 / 4},
  photo: {width: '100%', height: '100%', borderRadius: sizes.rowRadius},
  keptOut: {opacity: 0.3},
  mark: {position: 'absolute', top: 4, right: 4, borderRadius: 4},
});
