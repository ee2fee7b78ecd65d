import {encodeWav} from '../../../rules/wav';
import {Problem} from '../../utils/problem';
import type {Microphone} from './microphone.types';

const SAMPLE_RATE = 16_000;

async function openMicrophone(): Promise<MediaStream | null> {
  try {
    return await navigator.mediaDevices.getUserMedia({
      audio: {channelCount: 1},
    });
  } catch (error) {
    const {name} = error as DOMException;
    if (name === 'NotAllowedError') {
      return null;
    }
    throw name === 'NotFoundError'
      ? new Problem('no_microphone', 'No microphone was found on this device.')
      : error;
  }
}

/** Browsers record compressed sound; decoding it also resamples it. */
async function toWav(compressed: Blob): Promise<Blob> {
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const sound = await decoder.decodeAudioData(await compressed.arrayBuffer());
  const wav = encodeWav([sound.getChannelData(0)], sound.sampleRate);
  return new Blob([wav], {type: 'audio/wav'});
}

export const microphone: Microphone = {
  async isBlocked() {
    const access = await navigator.permissions.query({name: 'microphone'});
    return access.state === 'denied';
  },

  async record() {
    const stream = await openMicrophone();
    if (!stream) {
      return null;
    }
    const recorder = new MediaRecorder(stream);
    const recorded = new Promise<Blob>(resolve => {
      recorder.ondataavailable = event => resolve(event.data);
    });
    const cancel = () => {
      recorder.stop();
      stream.getTracks().forEach(track => track.stop());
    };
    recorder.start();
    return {
      cancel,
      async finish() {
        cancel();
        const uri = URL.createObjectURL(await toWav(await recorded));
        return {uri, discard: async () => URL.revokeObjectURL(uri)};
      },
    };
  },
};
