import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {decodeWav, encodeWav} from '../../rules/wav';

// Made with: espeak-ng -v en-gb -s 160 --stdout "$sentence" | sox - -r 16000 sentence.wav gain -3
export const sentence =
  'She moved to the city and started a new job in the summer.';
export const sentenceFile = join(__dirname, 'files', 'sentence.wav');

const SAMPLE_RATE = 16_000;
export const spoken = () => decodeWav(readFileSync(sentenceFile))!.samples;
export const silence = (seconds: number) =>
  new Float32Array(seconds * SAMPLE_RATE);
export const wav = (...pieces: Float32Array[]) =>
  encodeWav(pieces, SAMPLE_RATE);
