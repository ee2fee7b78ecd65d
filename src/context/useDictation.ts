import {useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {create} from 'zustand';
import {
  dictationSchema,
  transcriptSchema,
  TRANSCRIPTION_FAILED,
} from '../../rules/dictation';
import {limits} from '../../rules/limits';
import {microphone} from '../services/device/microphone';
import type {Recorded, Recording} from '../services/device/microphone.types';
import {messageOf} from '../utils/problem';
import {useServices} from './services';

type State =
  | {phase: 'idle' | 'denied' | 'starting' | 'transcribing' | 'silent'}
  | {phase: 'recording'; recording: Recording}
  /** What was said is kept for another try, for as long as the field is shown. */
  | {phase: 'failed'; message: string; recorded?: Recorded};

/** There is one microphone, so at most one dictation is under way. */
const useUnderWay = create<{finish: (() => Promise<boolean>) | null}>(() => ({
  finish: null,
}));

export const useIsDictating = () => useUnderWay(({finish}) => finish !== null);

/** Ends any dictation and waits for its words. False when they could not be had. */
export const finishDictation = async () =>
  (await useUnderWay.getState().finish?.()) ?? true;

const LANGUAGE_FRESH_MS = 10 * 60_000;

/** The language that the server understands: null without a model, undefined until known. */
export function useDictationLanguage() {
  const {backend} = useServices();
  return useQuery({
    queryKey: ['dictation'],
    queryFn: () =>
      backend.request({
        method: 'GET',
        url: '/transcribe',
        schema: dictationSchema,
      }),
    staleTime: LANGUAGE_FRESH_MS,
  }).data?.language;
}

/** Records from the microphone and hands the server's transcript to `onWords`. */
export function useDictation(onWords: (words: string) => void) {
  const {backend} = useServices();
  const [state, setState] = useState<State>({phase: 'idle'});
  // A transcript arrives renders later, and must meet the note as it is by then.
  const latest = useRef({state, onWords, mounted: true});
  Object.assign(latest.current, {state, onWords});

  const transcribing = useRef<Promise<void>>(null);

  function enter(next: State) {
    latest.current.state = next;
    setState(next);
    if (!latest.current.mounted) {
      release(next);
    }
  }

  async function start() {
    release(state);
    enter({phase: 'starting'});
    try {
      const recording = await microphone.record();
      enter(recording ? {phase: 'recording', recording} : {phase: 'denied'});
    } catch (error) {
      enter({phase: 'failed', message: messageOf(error)});
    }
  }

  async function transcribe(sound: Recorded | Promise<Recorded>) {
    enter({phase: 'transcribing'});
    let recorded: Recorded | undefined;
    try {
      recorded = await sound;
      const {text} = await backend.upload({
        method: 'POST',
        url: '/transcribe',
        fileUri: recorded.uri,
        mimeType: 'audio/wav',
        schema: transcriptSchema,
      });
      void recorded.discard();
      if (text && latest.current.mounted) {
        latest.current.onWords(text);
      }
      enter({phase: text ? 'idle' : 'silent'});
    } catch {
      enter({phase: 'failed', message: TRANSCRIPTION_FAILED, recorded});
    }
  }

  function stop() {
    const now = latest.current.state;
    if (now.phase === 'recording') {
      transcribing.current = transcribe(now.recording.finish());
    }
  }

  const finish = useEffectEvent(async () => {
    stop();
    await transcribing.current;
    return latest.current.state.phase !== 'failed';
  });
  const isUnderWay =
    state.phase === 'recording' || state.phase === 'transcribing';
  useEffect(() => {
    if (isUnderWay) {
      useUnderWay.setState({finish: () => finish()});
      return () => useUnderWay.setState({finish: null});
    }
  }, [isUnderWay]);

  const checkAccess = useEffectEvent(async () => {
    // A browser that cannot tell beforehand says so when recording starts.
    const blocked = await microphone.isBlocked().catch(() => false);
    const {phase} = latest.current.state;
    if (phase === (blocked ? 'idle' : 'denied')) {
      enter({phase: blocked ? 'denied' : 'idle'});
    }
  });
  const stopUnasked = useEffectEvent(stop);

  useEffect(() => {
    const own = latest.current;
    own.mounted = true;
    void checkAccess();
    return () => {
      own.mounted = false;
      release(own.state);
    };
  }, []);

  const {phase} = state;
  useEffect(() => {
    if (phase === 'recording') {
      const timer = setTimeout(stopUnasked, limits.dictationSeconds * 1000);
      const watch = AppState.addEventListener('change', app => {
        if (app === 'background') {
          stopUnasked();
        }
      });
      return () => {
        clearTimeout(timer);
        watch.remove();
      };
    }
    if (phase === 'denied') {
      // Access is granted in the system's settings, so look again on coming back.
      let wasAway = false;
      const watch = AppState.addEventListener('change', app => {
        if (wasAway && app === 'active') {
          void checkAccess();
        }
        wasAway ||= app === 'background';
      });
      return () => watch.remove();
    }
  }, [phase]);

  const recorded = state.phase === 'failed' ? state.recorded : undefined;
  return {
    phase,
    failure: state.phase === 'failed' ? state.message : null,
    start,
    stop,
    retry: recorded && (() => (transcribing.current = transcribe(recorded))),
  };
}

function release(state: State) {
  if (state.phase === 'recording') {
    state.recording.cancel();
  } else if (state.phase === 'failed') {
    void state.recorded?.discard();
  }
}
