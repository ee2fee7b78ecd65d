import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {insertTranscript} from '../../rules/dictation';
import {decodeWav, encodeWav} from '../../rules/wav';

const seeded = {seed: 11, numRuns: 200};

test('a transcript is spaced from its neighbours', () => {
  for (const [note, at, expected] of [
    ['', 0, 'said'],
    ['She', 3, 'She said'],
    ['She ', 4, 'She said'],
    ['She no', 3, 'She said no'],
    ['She\n', 4, 'She\nsaid'],
    ['She.', 3, 'She said.'],
    ['()', 1, '(said)'],
    ['no', 0, 'said no'],
    ['She', 99, 'She said'],
  ] as const) {
    assert.equal(insertTranscript(note, at, 'said').text, expected);
  }
});

test('inserting keeps all that was typed and leaves the cursor after the words', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (before, after) => {
      const note = before + after;
      const {text, cursor} = insertTranscript(note, before.length, 'said');
      assert.ok(text.startsWith(before) && text.endsWith(after));
      assert.ok(text.slice(0, cursor).endsWith('said'));
    }),
    seeded,
  );
});

test('sound survives a WAV file, and loud samples are clipped', () => {
  const pieces = [Float32Array.of(0, 0.5), Float32Array.of(-0.25, 3, -3)];
  const sound = decodeWav(encodeWav(pieces, 44_100));
  assert.equal(sound.sampleRate, 44_100);
  assert.deepEqual(
    [...sound.samples].map(sample => Number(sample.toFixed(3))),
    [0, 0.5, -0.25, 1, -1],
  );
});

function wavOf({coding = 1, channels = 1, bits, data}) {
  const header = Buffer.from(encodeWav([], 16_000));
  header.writeUInt16LE(coding, 20);
  header.writeUInt16LE(channels, 22);
  header.writeUInt16LE(bits, 34);
  header.writeUInt32LE(0xffffffff, 40);
  const oddChunk = Buffer.from('LIST\x03\0\0\0abc\0', 'latin1');
  return Buffer.concat([
    header.subarray(0, 36),
    oddChunk,
    header.subarray(36),
    Buffer.from(data),
  ]);
}

test('every uncompressed coding is read, past other chunks and an open length', () => {
  for (const format of [
    {bits: 8, data: [0xc0]},
    {bits: 16, channels: 2, data: Int16Array.of(0x6000, 0x2000).buffer},
    {bits: 24, data: [0, 0, 0x40]},
    {bits: 32, data: Int32Array.of(0x40000000).buffer},
    {bits: 32, coding: 3, data: Float32Array.of(0.5).buffer},
  ]) {
    assert.deepEqual([...decodeWav(wavOf(format)).samples], [0.5]);
  }
  assert.equal(decodeWav(wavOf({bits: 8, coding: 7, data: [1]})), null);
});

test('a damaged WAV file gives null or sound within range', () => {
  const good = encodeWav([new Float32Array(40).fill(0.3)], 16_000);
  const damage = fc.array(fc.tuple(fc.nat(60), fc.nat(255)), {maxLength: 4});
  fc.assert(
    fc.property(damage, fc.nat(good.length), (changes, length) => {
      const bytes = good.slice();
      changes.forEach(([at, value]) => (bytes[at] = value));
      const sound = decodeWav(bytes.subarray(0, length));
      assert.ok(sound?.samples.every(sample => Math.abs(sample) <= 1) ?? true);
    }),
    {...seeded, numRuns: 2000},
  );
});
