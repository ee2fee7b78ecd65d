import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {insertTranscript} from '../../../rules/dictation';
import {IconButton} from '../../components/Button';
import {Notice} from '../../components/States';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useOnline} from '../../context/session';
import {useDictation, useDictationLanguage} from '../../context/useDictation';
import {sizes, usePalette} from '../../theme';

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string | null;
  onBlur?: () => void;
};

const DENIED =
  'Microphone access is off. Allow it in your settings to dictate.';
const OFFLINE = 'Dictation needs a connection.';
const NO_MODEL = 'Dictation is not set up on this server.';

/** A notes field that also takes dictation, at the cursor. */
export function NotesField({onBlur, ...field}: Props) {
  const palette = usePalette();
  const language = useDictationLanguage();
  const caret = useRef<{at: number | null; shown: boolean}>({
    at: null,
    shown: false,
  }).current;
  const [selection, setSelection] = useState<{start: number; end: number}>();
  const {phase, failure, start, stop, retry} = useDictation(words => {
    const at = caret.at ?? field.value.length;
    const {text, cursor} = insertTranscript(field.value, at, words);
    caret.at = cursor;
    field.onChangeText(text);
    setSelection({start: cursor, end: cursor});
  });

  // A screen that is covered by another stays mounted, and must not go on listening.
  const isOnScreen = useIsFocused();
  useEffect(() => {
    if (!isOnScreen) {
      stop();
    }
  });

  const offline = !useOnline() && phase !== 'recording';
  const tooltip =
    (phase === 'denied' && DENIED) ||
    (language === null && NO_MODEL) ||
    (offline && OFFLINE);
  const dictate = language ? `Dictate in ${language}` : 'Dictate';
  const status = {
    idle: language ? `Tap the mic to dictate in ${language}.` : '',
    starting: 'Opening the microphone…',
    recording: 'Recording… Tap stop when you have finished.',
    transcribing: 'Transcribing…',
    silent: 'No speech was heard.',
    denied: '',
    failed: '',
  }[phase];

  const mic = {
    recording: (
      <IconButton
        icon="stop"
        label="Stop dictation"
        tone="onPrimary"
        onPress={stop}
        style={[styles.mic, {backgroundColor: palette.danger}]}
      />
    ),
    busy: (
      <View style={styles.mic}>
        <ActivityIndicator aria-label={status} color={palette.primaryText} />
      </View>
    ),
    ready: (
      <IconButton
        icon={tooltip ? 'mic-off' : 'mic'}
        label={dictate}
        disabled={Boolean(tooltip)}
        onPress={start}
        style={styles.mic}
      />
    ),
  };
  const isBusy = phase === 'starting' || phase === 'transcribing';

  return (
    <View style={styles.column}>
      <TextField
        {...field}
        multiline
        icon="notes"
        selection={selection}
        onFocus={() => (caret.shown = true)}
        onBlur={() => {
          caret.shown = false;
          onBlur?.();
        }}
        onSelectionChange={event => {
          // Phones also report a cursor for a field that was never touched.
          if (caret.shown) {
            caret.at = event.nativeEvent.selection.end;
            setSelection(undefined);
          }
        }}
        accessory={
          phase === 'recording' ? mic.recording : isBusy ? mic.busy : mic.ready
        }
      />
      {tooltip ? (
        <View
          role="tooltip"
          style={[styles.tooltip, {backgroundColor: palette.toast}]}>
          <Text variant="caption" tone="onPrimary">
            {tooltip}
          </Text>
        </View>
      ) : (
        status !== '' && (
          <Text
            aria-live="polite"
            variant="caption"
            tone={phase === 'recording' ? 'errorText' : 'secondary'}>
            {status}
          </Text>
        )
      )}
      {failure && (
        <Notice
          kind="error"
          message={failure}
          action={retry && {title: 'Try again', onPress: retry}}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: 4},
  mic: {
    width: sizes.touch,
    height: sizes.touch,
    margin: 2,
    borderRadius: sizes.touch / 2,
    justifyContent: 'center',
  },
  tooltip: {
    alignSelf: 'flex-end',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: sizes.rowRadius,
    borderTopRightRadius: 0,
  },
});
