import {mkdir, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import {encodeWav} from '../../../rules/wav';
import type {Microphone} from './microphone.types';
import {recordingsFolder} from './privateFolder';

const WANTED_SAMPLE_RATE = 16_000;

export const microphone: Microphone = {
  async isBlocked() {
    const {granted, canAskAgain} = await getRecordingPermissionsAsync();
    return !granted && !canAskAgain;
  },

  async record() {
    if (!(await requestRecordingPermissionsAsync()).granted) {
      return null;
    }
    // Floats, because iOS delivers them whatever was asked for when it cannot convert.
    const stream = new AudioModule.AudioStream({
      sampleRate: WANTED_SAMPLE_RATE,
      channels: 1,
      encoding: 'float32',
    });
    const pieces: Float32Array[] = [];
    let sampleRate = WANTED_SAMPLE_RATE;
    const listener = stream.addListener('audioStreamBuffer', buffer => {
      // The hardware may not offer the wanted rate.
      sampleRate = buffer.sampleRate;
      pieces.push(new Float32Array(buffer.data));
    });
    const cancel = () => {
      listener.remove();
      stream.stop();
      stream.release();
    };
    try {
      await stream.start();
    } catch (error) {
      cancel();
      throw error;
    }
    return {
      cancel,
      async finish() {
        cancel();
        const path = `${recordingsFolder}/${Date.now()}.wav`;
        const wav = encodeWav(pieces, sampleRate);
        await mkdir(recordingsFolder);
        await writeFile(path, fromByteArray(wav), 'base64');
        return {uri: `file://${encodeURI(path)}`, discard: () => unlink(path)};
      },
    };
  },
};
