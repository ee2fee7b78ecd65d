import type {Sound} from '../../../rules/wav';

// Moonshine hears nothing in a clip that opens with seconds of silence, and
// Whisper stops at 30 s. So long pauses are cut out and the rest is split.

const FRAMES_PER_SECOND = 10;
const MARGIN_FRAMES = 2;
const SHORTEST_WORD_FRAMES = 3;
const phraseFrames = {min: 70, max: 140};
const INAUDIBLE = 0.0003;

type Frame = {samples: Float32Array; level: number};

function framesOf({samples, sampleRate}: Sound): Frame[] {
  const size = Math.round(sampleRate / FRAMES_PER_SECOND);
  return Array.from({length: Math.floor(samples.length / size)}, (_, index) => {
    const frame = samples.subarray(index * size, (index + 1) * size);
    let sum = 0;
    let squares = 0;
    for (let at = 0; at < size; at++) {
      const sample = frame[at] ?? 0;
      sum += sample;
      squares += sample * sample;
    }
    const variance = squares / size - (sum / size) ** 2;
    return {samples: frame, level: Math.sqrt(Math.max(0, variance))};
  });
}

const countNear = (flags: boolean[], index: number) =>
  flags
    .slice(Math.max(0, index - MARGIN_FRAMES), index + MARGIN_FRAMES + 1)
    .filter(Boolean).length;

function withoutPauses(frames: Frame[]): Frame[] {
  const levels = frames.map(frame => frame.level).sort((a, b) => a - b);
  const quantile = (share: number) =>
    levels[Math.floor(share * levels.length)] ?? 0;
  const background = quantile(0.05);
  const voice = quantile(0.95);
  const threshold = Math.max(INAUDIBLE, background * 1.5, voice * 0.04);
  const loud = frames.map(frame => frame.level > threshold);
  // A tap on the phone is loud too, but briefer than a word.
  const spoken = loud.map(
    (isLoud, index) => isLoud && countNear(loud, index) >= SHORTEST_WORD_FRAMES,
  );
  return frames.filter((_, index) => countNear(spoken, index) > 0);
}

/** How many frames the next phrase takes: all that fit, or up to the quietest moment. */
function phraseLength(frames: Frame[]): number {
  if (frames.length <= phraseFrames.max) {
    return frames.length;
  }
  const last = Math.min(phraseFrames.max, frames.length - phraseFrames.min / 2);
  const around = frames
    .slice(phraseFrames.min, last)
    .map(
      (frame, index) =>
        frame.level + (frames[phraseFrames.min + index - 1]?.level ?? 0),
    );
  return phraseFrames.min + around.indexOf(Math.min(...around));
}

function joined(frames: Frame[]): Float32Array {
  const size = frames[0]?.samples.length ?? 0;
  const samples = new Float32Array(size * frames.length);
  frames.forEach((frame, index) => samples.set(frame.samples, index * size));
  return samples;
}

/** The spoken parts of a recording, in pieces that a model can take. Silence has none. */
export function* phrasesOf(sound: Sound): Generator<Sound> {
  const frames = withoutPauses(framesOf(sound));
  while (frames.length > 0) {
    const phrase = frames.splice(0, phraseLength(frames));
    yield {samples: joined(phrase), sampleRate: sound.sampleRate};
  }
}
