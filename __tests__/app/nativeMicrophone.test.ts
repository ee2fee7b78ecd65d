import {existsSync, readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {decodeWav} from '../../rules/wav';
import {photos} from '../../src/services/device/files';
import {microphone} from '../../src/services/device/microphone';
import {hear, mic} from './doubles/audio';

beforeEach(() => Object.assign(mic, {allowed: true, busy: false}));
afterEach(() => expect([mic.open.size, mic.held]).toEqual([0, 0]));

async function recordAt(sampleRate: number) {
  const recording = await microphone.record();
  hear(Float32Array.of(0.5, -0.5), sampleRate);
  hear(Float32Array.of(0.25), sampleRate);
  const recorded = await recording.finish();
  return {...recorded, path: fileURLToPath(recorded.uri)};
}

test.each([16_000, 48_000])(
  'a recording is a WAV file at the rate that the hardware gave: %d',
  async rate => {
    const {path, discard} = await recordAt(rate);
    const {samples, sampleRate} = decodeWav(readFileSync(path));
    expect(sampleRate).toBe(rate);
    expect([...samples]).toEqual(
      [0.5, -0.5, 0.25].map(sample => expect.closeTo(sample, 3)),
    );
    await discard();
    expect(existsSync(path)).toBe(false);
  },
);

test('a recording that was never discarded goes when the device is wiped', async () => {
  const {path} = await recordAt(16_000);
  expect(existsSync(path)).toBe(true);
  await photos.clear();
  expect(existsSync(path)).toBe(false);
});

test('cancelling closes the microphone', async () => {
  const recording = await microphone.record();
  expect(mic.open.size).toBe(1);
  recording.cancel();
});

test('refused access records nothing', async () => {
  expect(await microphone.isBlocked()).toBe(false);
  mic.allowed = false;
  expect(await microphone.record()).toBeNull();
  expect(await microphone.isBlocked()).toBe(true);
});

test('a microphone that is in use fails with its reason', async () => {
  mic.busy = true;
  await expect(microphone.record()).rejects.toThrow('Failed to start');
});
