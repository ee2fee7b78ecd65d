import type * as RealAudio from 'expo-audio';
import type {
  AudioStream,
  AudioStreamBuffer,
} from 'expo-audio/build/AudioStream.types';

type Listener = (buffer: AudioStreamBuffer) => void;

export const mic = {allowed: true, open: new Set<Listener>()};

/** Sends samples to whoever is recording, at the rate that the hardware chose. */
export const hear = (samples: Float32Array, sampleRate: number) =>
  mic.open.forEach(listener =>
    listener({
      data: samples.slice().buffer,
      sampleRate,
      channels: 1,
      timestamp: 0,
    }),
  );

const permission = async () =>
  ({
    granted: mic.allowed,
    canAskAgain: mic.allowed,
    expires: 'never',
    status: mic.allowed ? 'granted' : 'denied',
  }) as RealAudio.PermissionResponse;

export const getRecordingPermissionsAsync: typeof RealAudio.getRecordingPermissionsAsync =
  permission;
export const requestRecordingPermissionsAsync: typeof RealAudio.requestRecordingPermissionsAsync =
  permission;

class Stream implements Pick<AudioStream, 'start' | 'stop' | 'release'> {
  listener: Listener = () => {};
  addListener(_event: 'audioStreamBuffer', listener: Listener) {
    this.listener = listener;
    return {remove() {}};
  }
  async start() {
    mic.open.add(this.listener);
  }
  stop() {
    mic.open.delete(this.listener);
  }
  release() {}
}

export const AudioModule = {AudioStream: Stream};
