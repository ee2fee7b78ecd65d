/** One channel of sound, with samples from -1 to 1. */
export type Sound = {samples: Float32Array; sampleRate: number};

const HEADER_BYTES = 44;
const PCM = 1;
const FLOAT = 3;
const EXTENSIBLE = 0xfffe;
const sampleRates = {min: 8_000, max: 192_000};

/** Joins pieces of one channel into a 16-bit WAV file. */
export function encodeWav(pieces: Float32Array[], sampleRate: number) {
  const dataBytes = pieces.reduce((sum, piece) => sum + piece.length * 2, 0);
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = new DataView(bytes.buffer);
  const writeText = (text: string, at: number) =>
    bytes.set(
      [...text].map(letter => letter.charCodeAt(0)),
      at,
    );
  writeText('RIFF', 0);
  view.setUint32(4, bytes.length - 8, true);
  writeText('WAVEfmt ', 8);
  view.setUint32(16, 16, true);
  view.setUint16(20, PCM, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * 2, true);
  view.setUint16(32, 2, true);
  view.setUint16(34, 16, true);
  writeText('data', 36);
  view.setUint32(40, dataBytes, true);

  let start = HEADER_BYTES;
  for (const piece of pieces) {
    const target = new Int16Array(bytes.buffer, start, piece.length);
    for (let at = 0; at < piece.length; at++) {
      target[at] = Math.max(-1, Math.min(1, piece[at] ?? 0)) * 0x7fff;
    }
    start += target.byteLength;
  }
  return bytes;
}

type SampleReader = (data: DataView, at: number) => number;
const sampleReaders: Record<string, SampleReader> = {
  [`${PCM}/8`]: (data, at) => (data.getUint8(at) - 0x80) / 0x80,
  [`${PCM}/16`]: (data, at) => data.getInt16(at, true) / 0x8000,
  // Speech has no use for the low bytes.
  [`${PCM}/24`]: (data, at) => data.getInt16(at + 1, true) / 0x8000,
  [`${PCM}/32`]: (data, at) => data.getInt16(at + 2, true) / 0x8000,
  [`${FLOAT}/32`]: (data, at) =>
    Math.max(-1, Math.min(1, data.getFloat32(at, true) || 0)),
};

function chunksOf(bytes: Uint8Array): Map<string, DataView> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const textAt = (at: number) =>
    String.fromCharCode(...bytes.subarray(at, at + 4));
  const chunks = new Map<string, DataView>();
  const isWav = textAt(0) === 'RIFF' && textAt(8) === 'WAVE';
  const MOST_CHUNKS = 32;
  let at = 12;
  for (let n = 0; isWav && n < MOST_CHUNKS && at + 8 <= bytes.length; n++) {
    // Recorders that stream leave a length that runs past the end.
    const size = Math.min(view.getUint32(at + 4, true), bytes.length - at - 8);
    const start = bytes.byteOffset + at + 8;
    chunks.set(textAt(at), new DataView(bytes.buffer, start, size));
    at += 8 + size + (size % 2);
  }
  return chunks;
}

/** Mixes an uncompressed WAV file down to one channel; null for anything else. */
export function decodeWav(bytes: Uint8Array): Sound | null {
  const chunks = chunksOf(bytes);
  const format = chunks.get('fmt ');
  const data = chunks.get('data');
  if (!format || !data || format.byteLength < 16) {
    return null;
  }
  const isExtended =
    format.getUint16(0, true) === EXTENSIBLE && format.byteLength >= 26;
  const coding = format.getUint16(isExtended ? 24 : 0, true);
  const channels = format.getUint16(2, true);
  const sampleRate = format.getUint32(4, true);
  const bits = format.getUint16(14, true);
  const read = sampleReaders[`${coding}/${bits}`];
  const isAudible =
    sampleRate >= sampleRates.min && sampleRate <= sampleRates.max;
  if (!read || channels === 0 || !isAudible) {
    return null;
  }
  const width = bits / 8;
  const samples = new Float32Array(
    Math.floor(data.byteLength / width / channels),
  );
  for (let frame = 0; frame < samples.length; frame++) {
    let sum = 0;
    for (let channel = 0; channel < channels; channel++) {
      sum += read(data, (frame * channels + channel) * width);
    }
    samples[frame] = sum / channels;
  }
  return {samples, sampleRate};
}
