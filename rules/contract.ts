import {z} from 'zod';
import {limits} from './limits';
import {
  editableSchemas,
  fieldSchemas,
  idSchema,
  type EditableKind,
  type Fields,
  type Kind,
} from './records';
import {plainText} from './text';

export const errorSchema = z.object({code: z.string(), message: z.string()});

export const emailSchema = z
  .string('Enter your e-mail address.')
  .overwrite(email => plainText(email).toLowerCase())
  .max(limits.emailCharacters, 'That e-mail address is too long.')
  .pipe(z.email('Enter an e-mail address such as name@example.com.'));

export const codeSchema = z
  .string('Enter the six-digit code.')
  .overwrite(code => plainText(code).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six-digit code.');

export const practitionerSchema = fieldSchemas.profile.extend({
  id: idSchema,
  email: z.string(),
  createdAt: z.string(),
});

/** Reply of `POST /auth/code`: where the code went. */
export const codeSentSchema = z.object({
  delivery: z.enum(['mail', 'terminal']),
});
export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export const signInSchema = tokensSchema.extend({
  practitioner: practitionerSchema,
});

const values = z.record(z.string(), z.unknown());

/** Values that an edit replaced without having seen them. */
const conflictSchema = z.object({id: z.string(), values});
export type Conflict = z.infer<typeof conflictSchema>;

/** A record as it syncs. A tombstone has `deleted` set and empty `fields`. */
export type Row<K extends Kind = Kind> = {
  [Each in K]: {
    kind: Each;
    id: string;
    seq: number;
    conflicts: Conflict[];
  } & (
    | {deleted: false; fields: Fields<Each>}
    | {deleted: true; fields: Record<string, never>}
  );
}[K];

export const rowSchema = z.object({
  kind: z.string(),
  id: z.string(),
  seq: z.number(),
  deleted: z.boolean(),
  fields: values,
  conflicts: z.array(conflictSchema),
});

export const pullSchema = z.object({
  epoch: z.string(),
  rows: z.array(rowSchema),
  cursor: z.number(),
  more: z.boolean(),
  /** The account's latest `seq`, for showing a restore's progress. */
  head: z.number(),
  /** The account's latest `seq` in the backup that this epoch began from, else 0. */
  restoredSeq: z.number(),
});

/** Body of a record's PUT: the fields to set, flat, and what makes it safe to repeat and merge. */
export const editSchema = <K extends EditableKind>(kind: K) =>
  (editableSchemas[kind] as z.ZodObject).partial().extend({
    opId: idSchema.optional(),
    /** The edited fields' values when the form opened. */
    base: values.optional(),
    /** Ids of conflicts that the practitioner has settled. */
    dismiss: z.array(z.string()).optional(),
  });

/** The `record` part of a new photo's upload. */
export const newImageSchema = editSchema('image').extend({
  /** The photo that this one is a rotated or mirrored copy of, and the `seq` last seen of it. */
  replaces: idSchema.optional(),
  seen: z.number().int().min(0).optional(),
});

export const recordPaths = {
  client: '/clients',
  image: '/images',
  line: '/lines',
  event: '/events',
} as const;
export type DeletableKind = keyof typeof recordPaths;

/** A page of a list. */
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item), nextCursor: z.string().nullable()});
