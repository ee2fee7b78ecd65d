import {z} from 'zod';
import {limits} from './limits';
import {boundedInteger} from './text';

export const maxAgeSchema = boundedInteger('Maximum age', limits.maxAge);
export const intervalSchema = boundedInteger('Interval', limits.interval);
export const ageSchema = boundedInteger('Age', {
  min: 0,
  max: limits.maxAge.max,
});

/** An age fixed at a fraction of the line's length. */
const pinSchema = z.object({
  fraction: z.number().min(0).max(1),
  age: ageSchema,
});
export type Pin = z.infer<typeof pinSchema>;

export const scaleShape = {
  maxAge: maxAgeSchema,
  interval: intervalSchema,
  pins: z.array(pinSchema).max(limits.maxAge.max + 1),
};
export type AgeScale = {maxAge: number; interval: number; pins: Pin[]};

export const defaultScale: AgeScale = {maxAge: 100, interval: 10, pins: []};

/** The pins with both ends of the line: age 0 and the maximum age, unless pinned. */
export const anchorsOf = ({
  maxAge,
  pins,
}: Omit<AgeScale, 'interval'>): Pin[] => [
  ...(pins[0]?.fraction === 0 ? [] : [{fraction: 0, age: 0}]),
  ...pins,
  ...(pins.at(-1)?.fraction === 1 ? [] : [{fraction: 1, age: maxAge}]),
];

export const INTERVAL_TOO_LONG =
  'Interval cannot be greater than the maximum age.';

/** The rules that tie a scale's values to each other. */
export function checkScale(scale: AgeScale, context: z.RefinementCtx) {
  const refuse = (field: keyof AgeScale, message: string) =>
    context.addIssue({code: 'custom', path: [field], message});
  if (scale.interval > scale.maxAge) {
    refuse('interval', INTERVAL_TOO_LONG);
  }
  const beyond = scale.pins.find(pin => pin.age > scale.maxAge);
  const rises = anchorsOf(scale).every((anchor, index, anchors) => {
    const before = anchors[index - 1];
    return (
      !before || (before.age < anchor.age && before.fraction < anchor.fraction)
    );
  });
  if (beyond) {
    refuse(
      'maxAge',
      `Age ${beyond.age} is pinned. Raise the maximum age or remove that pin.`,
    );
  } else if (!rises) {
    refuse('pins', 'Pinned ages must rise along the line.');
  }
}

export const ageScaleSchema = z.object(scaleShape).superRefine(checkScale);
