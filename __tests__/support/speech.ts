import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {decodeWav, encodeWav} from '../../rules/wav';

// A synthetic voice. To remake the file:
//   espeak-ng -v en-us -s 150 --stdout "$sentence" | sox -R - -r 16000 sentence.wav gain -3
export const sentence = 'She started a new job and bought a house.';
export const sentenceFile = join(__dirname, 'files', 'sentence.wav');

const SAMPLE_RATE = 16_000;
export const spoken = () => decodeWav(readFileSync(sentenceFile))!.samples;
export const silence = (seconds: number) =>
  new Float32Array(seconds * SAMPLE_RATE);
export const wav = (...pieces: Float32Array[]) =>
  encodeWav(pieces, SAMPLE_RATE);
