import {z} from 'zod';
import {dictationSchema, transcriptSchema} from '../../../rules/dictation';
import {limits} from '../../../rules/limits';
import {decodeWav} from '../../../rules/wav';
import type {Routes} from '../../http/types';
import {readUpload} from '../../http/upload';
import {Refusal} from '../../refusal';
import {findSpeechModel, type SpeechModel} from './model';
import {createTranscriber} from './transcriber';

/** The app stops recording by a timer, which may fire late. */
const GRACE_SECONDS = 10;
/** Recordings wait in memory, so their number is bounded. */
const MOST_WAITING = 8;

const noFields = z.object({});
const tooLong = () =>
  new Refusal(
    413,
    'dictation_too_long',
    `A dictation can be at most ${limits.dictationSeconds / 60} minutes and ${limits.dictationBytes / 1e6} MB.`,
  );

function soundOf(bytes: Buffer) {
  const sound = decodeWav(bytes);
  if (!sound) {
    const message = 'The recording must be an uncompressed WAV file.';
    throw new Refusal(415, 'unsupported_format', message);
  }
  const seconds = sound.samples.length / sound.sampleRate;
  if (seconds > limits.dictationSeconds + GRACE_SECONDS) {
    throw tooLong();
  }
  return sound;
}

export const speechRoutes: Routes = async app => {
  const {config, log} = app.services;
  let model: SpeechModel | undefined;
  try {
    model = findSpeechModel(config.speechModelDir);
  } catch (error) {
    log(`Dictation is off. ${(error as Error).message}`);
  }
  const transcribe = model && createTranscriber(model);
  let waiting = 0;

  app.get(
    '/transcribe',
    {
      schema: {
        summary: 'The language that dictation understands',
        response: {200: dictationSchema},
      },
    },
    async () => ({language: model?.language ?? null}),
  );

  app.post(
    '/transcribe',
    {
      config: {upload: noFields},
      schema: {
        summary: 'Turn a WAV recording into text. The audio is never stored',
        response: {200: transcriptSchema},
      },
    },
    async request => {
      if (!transcribe) {
        const message = 'Dictation is not set up on this server.';
        throw new Refusal(503, 'speech_unavailable', message);
      }
      const {file} = await readUpload(request, noFields, {
        maxBytes: limits.dictationBytes,
        tooLarge: tooLong,
      });
      if (waiting >= MOST_WAITING) {
        const message = 'Dictation is busy. Try again in a moment.';
        throw new Refusal(503, 'speech_busy', message);
      }
      waiting++;
      try {
        return {text: await transcribe(soundOf(file.bytes))};
      } finally {
        waiting--;
      }
    },
  );
};
