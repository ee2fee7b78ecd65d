import pLimit from 'p-limit';
import type {OfflineRecognizer} from 'sherpa-onnx-node';
import type {Sound} from '../../../rules/wav';
import type {SpeechModel} from './model';
import {phrasesOf} from './phrases';

/** Turns sound into text on a background thread. The model is loaded on first use. */
export function createTranscriber(model: SpeechModel) {
  // One phrase at a time leaves the other cores to requests, and lets a short
  // dictation pass between the phrases of a long one.
  const inTurn = pLimit(1);
  let recognizer: OfflineRecognizer | undefined;

  async function recognise(phrase: Sound): Promise<string> {
    const sherpa = (await import('sherpa-onnx-node')).default;
    recognizer ??= await sherpa.OfflineRecognizer.createAsync({
      modelConfig: {...model.config, numThreads: 1},
    });
    const stream = recognizer.createStream();
    stream.acceptWaveform(phrase);
    return (await recognizer.decodeAsync(stream)).text.trim();
  }

  return async function transcribe(sound: Sound): Promise<string> {
    const texts: string[] = [];
    for (const phrase of phrasesOf(sound)) {
      texts.push(await inTurn(recognise, phrase));
    }
    return texts.filter(Boolean).join(' ');
  };
}
