import type * as RealAudio from 'expo-audio';
import type {
  AudioStream,
  AudioStreamBuffer,
} from 'expo-audio/build/AudioStream.types';

type Listener = (buffer: AudioStreamBuffer) => void;

export const mic = {
  allowed: true,
  /** Held by a call or another app. */
  busy: false,
  open: new Set<Listener>(),
  /** Streams that have not been released. */
  held: 0,
};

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
  constructor(_options: ConstructorParameters<typeof AudioStream>[0]) {
    mic.held++;
  }
  addListener(_event: 'audioStreamBuffer', listener: Listener) {
    this.listener = listener;
    return {remove() {}};
  }
  async start() {
    if (mic.busy) {
      throw new Error('Failed to start the audio stream.');
    }
    mic.open.add(this.listener);
  }
  stop() {
    mic.open.delete(this.listener);
  }
  release() {
    mic.held--;
  }
}

export const AudioModule = {AudioStream: Stream};
