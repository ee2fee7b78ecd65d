import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

export type SpeechModel = {
  /** As the mic names it: "Dictate in …". */
  language: string;
  /** sherpa-onnx's description of the model's files. */
  config: object;
};

/** Recognises a sherpa-onnx Moonshine or Whisper model by its file names. Throws with the reason. */
export function findSpeechModel(folder: string): SpeechModel {
  if (!existsSync(folder)) {
    throw new Error(`There is no speech model at ${folder}.`);
  }
  // Sorted, a quantised "x.int8.onnx" comes before "x.onnx".
  const names = readdirSync(folder).sort();
  const has = (pattern: RegExp) => names.some(name => pattern.test(name));
  const file = (what: string, pattern: RegExp) => {
    const name = names.find(each => pattern.test(each));
    if (!name) {
      throw new Error(`${folder} has no ${what} file.`);
    }
    return path.join(folder, name);
  };
  const tokens = file('tokens.txt', /tokens\.txt$/);
  const encoder = file('encoder', /encoder.*\.(onnx|ort)$/);
  const decoder = file('decoder', /decoder.*\.(onnx|ort)$/);
  if (has(/^decoder_model_merged/)) {
    return {
      language: 'English',
      config: {tokens, moonshine: {encoder, mergedDecoder: decoder}},
    };
  }
  if (has(/-encoder\./) && !has(/joiner/)) {
    return {
      language: has(/\.en-/) ? 'English' : 'your language',
      config: {tokens, whisper: {encoder, decoder}},
    };
  }
  throw new Error(`${folder} holds neither a Moonshine nor a Whisper model.`);
}
