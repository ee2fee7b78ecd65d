import {defaultScale} from '../ageScale';
import type {AgeScale, Pin} from '../ageScale';
import type {LineType} from '../records';
import {crossings} from './path';
import type {Path} from './path';

export const presets = ['even', 'cheiro', 'benham'] as const;
export type Preset = (typeof presets)[number];

export const presetNames: Record<Preset, string> = {
  even: 'Even',
  cheiro: 'Cheiro',
  benham: 'Benham',
};

export const presetSources: Record<Preset, string> = {
  even: 'Equal years take equal lengths of the line.',
  cheiro: 'After Cheiro, Palmistry for All (1916), plate XXVI.',
  benham: 'After W. G. Benham, The Laws of Scientific Hand Reading (1900).',
};

/** Where the head and heart lines cross a fate line, as fractions from the wrist. */
export type FateCrossings = {
  head: number;
  heart: number;
  /** The lines whose real crossing was found; the others stand where Cheiro's plate has them. */
  found: ('head' | 'heart')[];
};

const onThePlate = {head: 0.59, heart: 0.765};

export function fateCrossings(
  fate: Path,
  others: {lineType: LineType; path: Path}[],
): FateCrossings {
  const crossingOf = (lineType: LineType) =>
    others
      .filter(other => other.lineType === lineType)
      .flatMap(other => crossings(fate, other.path))
      .find(fraction => fraction > 0);
  const real = {head: crossingOf('head'), heart: crossingOf('heart')};
  const head = real.head ?? onThePlate.head;
  const heart = real.heart ?? onThePlate.heart;
  const found = (['head', 'heart'] as const).filter(name => real[name]);
  return head < heart ? {head, heart, found} : {...onThePlate, found: []};
}

function pinsOf(
  preset: Preset,
  lineType: LineType,
  {head, heart}: FateCrossings,
): Pin[] {
  switch (`${preset} ${lineType}`) {
    case 'cheiro fate':
      return [
        {age: 21, fraction: 0.353 * head},
        {age: 28, fraction: 0.729 * head},
        {age: 35, fraction: head},
        {age: 56, fraction: heart},
      ];
    case 'benham fate':
      return [
        {age: 30, fraction: head},
        {age: 45, fraction: heart},
      ];
    case 'benham life':
      return [{age: 36, fraction: 0.5}];
    default:
      return [];
  }
}

/** `even` holds the maximum age and interval that the Even preset uses. */
export function presetScale(
  preset: Preset,
  lineType: LineType,
  crossed: FateCrossings,
  even: Omit<AgeScale, 'pins'> = defaultScale,
): AgeScale {
  const {maxAge, interval} = {
    even,
    cheiro: {maxAge: lineType === 'fate' ? 91 : 98, interval: 7},
    benham: {maxAge: 70, interval: 6},
  }[preset];
  return {maxAge, interval, pins: pinsOf(preset, lineType, crossed)};
}
