import pLimit from 'p-limit';
import type {OfflineRecognizer} from 'sherpa-onnx-node';
import type {Sound} from '../../../rules/wav';
import type {SpeechModel} from './model';
import {phrasesOf} from './phrases';

/** Moonshine can take the breath before a phrase for its end, and say nothing. A later start helps. */
const SKIPPED_SECONDS = [0, 0.15, 0.3];

/** Turns sound into text on a background thread. The model is loaded on first use. */
export function createTranscriber(model: SpeechModel) {
  // One phrase at a time leaves the other cores to requests, and lets a short
  // dictation pass between the phrases of a long one.
  const inTurn = pLimit(1);
  let recognizer: OfflineRecognizer | undefined;

  async function recognise({samples, sampleRate}: Sound): Promise<string> {
    const sherpa = (await import('sherpa-onnx-node')).default;
    recognizer ??= await sherpa.OfflineRecognizer.createAsync({
      modelConfig: {...model.config, numThreads: 1},
    });
    for (const seconds of SKIPPED_SECONDS) {
      const stream = recognizer.createStream();
      const start = Math.round(seconds * sampleRate);
      stream.acceptWaveform({samples: samples.slice(start), sampleRate});
      const text = (await recognizer.decodeAsync(stream)).text.trim();
      if (text) {
        return text;
      }
    }
    return '';
  }

  return async function transcribe(sound: Sound): Promise<string> {
    const texts: string[] = [];
    for (const phrase of phrasesOf(sound)) {
      texts.push(await inTurn(recognise, phrase));
    }
    return texts.filter(Boolean).join(' ');
  };
}
