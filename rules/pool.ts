import {z} from 'zod';
import {
  eventTypes,
  handSchema,
  idSchema,
  lineTypes,
  pointSchema,
} from './records';

/** All that leaves a practice with a contributed photo. */
export const poolItemSchema = z.object({
  id: idSchema,
  poolImageUrl: z.string(),
  hand: handSchema,
  width: z.number(),
  height: z.number(),
  lines: z.array(
    z.object({
      lineType: z.enum(lineTypes),
      points: z.array(pointSchema),
      /** Percentage of the palm's width; null where that was not measured. */
      lengthPct: z.number().nullable(),
    }),
  ),
  eventAges: z.array(z.object({type: z.enum(eventTypes), age: z.number()})),
});
export type PoolItem = z.infer<typeof poolItemSchema>;

export const contributeSchema = z.object({
  enabled: z.boolean(),
  /** The cursor of the last pull. Turning on is refused if the client changed after it. */
  seen: z.number().int().min(0).optional(),
});

const RANGE_YEARS = 5;

/** The five-year range that the pool shows for an age: "25–29". */
export function ageRangeText(age: number) {
  const start = age - (age % RANGE_YEARS);
  return `${start}–${start + RANGE_YEARS - 1}`;
}

export const poolFilterSchema = z.object({
  hand: handSchema.optional(),
  lineType: z.enum(lineTypes).optional(),
});
export type PoolFilter = z.infer<typeof poolFilterSchema>;
