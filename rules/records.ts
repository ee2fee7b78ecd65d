import {z} from 'zod';
import {
  ageScaleSchema,
  ageSchema,
  checkScale,
  defaultScale,
  INTERVAL_TOO_LONG,
  intervalSchema,
  maxAgeSchema,
  scaleShape,
} from './ageScale';
import {
  datePrecisions,
  daySchema,
  momentSchema,
  partialDateSchema,
} from './dates';
import {limits} from './limits';
import {phoneSchema} from './phone';
import {boundedText, isBlank} from './text';

export const hands = ['left', 'right', 'unknown'] as const;
export const lineTypes = ['life', 'head', 'heart', 'fate', 'custom'] as const;
export const eventTypes = [
  'marriage',
  'career',
  'health',
  'relocation',
  'birth_of_child',
  'loss',
  'other',
] as const;
export type Hand = (typeof hands)[number];
export type LineType = (typeof lineTypes)[number];
export type EventType = (typeof eventTypes)[number];

export const idSchema = z.guid('An id must be a UUID.').toLowerCase();
export const handSchema = z.enum(hands);
const notes = boundedText('A note', limits.noteCharacters);
const unit = z.number().min(0).max(1);
/** A place on the upright photo, as fractions of its width and height. */
export const pointSchema = z.object({x: unit, y: unit});
export type PhotoPoint = z.infer<typeof pointSchema>;

/** The fields that a practitioner can set, each valid by itself. */
export const editableSchemas = {
  client: z.object({
    name: boundedText('Name', limits.nameCharacters).nullable(),
    phone: phoneSchema.nullable(),
    contextNotes: notes,
    birthDate: partialDateSchema.nullable(),
    dominantHand: z.enum(['left', 'right']).nullable(),
    createdAt: momentSchema,
  }),
  image: z.object({
    clientId: idSchema,
    hand: handSchema,
    takenAt: momentSchema,
    dateGuessed: z.boolean(),
    source: z.enum(['camera', 'library', 'intake']),
    notes,
    reference: z.array(pointSchema).length(2).nullable(),
    keepOutOfPool: z.boolean(),
    createdAt: momentSchema,
  }),
  line: z.object({
    palmImageId: idSchema,
    lineType: z.enum(lineTypes),
    label: boundedText('Line name', limits.lineLabelCharacters).nullable(),
    points: z
      .array(pointSchema)
      .min(2, {message: 'A line needs at least 2 points.', abort: true})
      .max(
        limits.pointsPerLine,
        `A line can have at most ${limits.pointsPerLine} points.`,
      )
      .refine(
        ([first, ...rest]) =>
          rest.some(({x, y}) => x !== first?.x || y !== first.y),
        'The points of a line cannot all be in one place.',
      ),
    timelineEnabled: z.boolean(),
    ...scaleShape,
  }),
  event: z.object({
    clientId: idSchema,
    type: z.enum(eventTypes),
    title: boundedText('Title', limits.titleCharacters),
    date: daySchema,
    datePrecision: z.enum(datePrecisions),
    note: notes,
    ageAtEvent: ageSchema.nullable(),
    createdAt: momentSchema,
  }),
  /** The account's settings. Its id is the account's, and it has no row until first edited. */
  profile: z.object({
    displayName: boundedText('Display name', limits.nameCharacters),
    defaultMaxAge: maxAgeSchema,
    defaultInterval: intervalSchema,
    lifeScale: ageScaleSchema.nullable(),
    headScale: ageScaleSchema.nullable(),
    heartScale: ageScaleSchema.nullable(),
    fateScale: ageScaleSchema.nullable(),
  }),
};
export type EditableKind = keyof typeof editableSchemas;
export type Editable<K extends EditableKind> = z.infer<
  (typeof editableSchemas)[K]
>;

export function checkDefaultScale(
  profile: Pick<Editable<'profile'>, 'defaultMaxAge' | 'defaultInterval'>,
  context: z.RefinementCtx,
) {
  if (profile.defaultInterval > profile.defaultMaxAge) {
    context.addIssue({
      code: 'custom',
      path: ['defaultInterval'],
      message: INTERVAL_TOO_LONG,
    });
  }
}

/** The same fields as a whole record, with the rules that span several of them. */
export const wholeSchemas = {
  ...editableSchemas,
  line: editableSchemas.line.superRefine(checkScale),
  profile: editableSchemas.profile.superRefine(checkDefaultScale),
};

/** What a new record holds where its creator said nothing. Other fields are required. */
export const defaultFields = (now: string) =>
  ({
    client: {
      name: null,
      phone: null,
      contextNotes: '',
      birthDate: null,
      dominantHand: null,
      createdAt: now,
    },
    image: {
      hand: 'unknown',
      takenAt: now,
      dateGuessed: false,
      source: 'library',
      notes: '',
      reference: null,
      keepOutOfPool: false,
      createdAt: now,
    },
    line: {
      lineType: 'custom',
      label: null,
      timelineEnabled: false,
      ...defaultScale,
    },
    event: {
      type: 'other',
      title: '',
      datePrecision: 'day',
      note: '',
      ageAtEvent: null,
      createdAt: now,
    },
    profile: {
      displayName: '',
      defaultMaxAge: defaultScale.maxAge,
      defaultInterval: defaultScale.interval,
      lifeScale: null,
      headScale: null,
      heartScale: null,
      fateScale: null,
    },
  }) satisfies {[K in EditableKind]: Partial<Editable<K>>};

/** Every field of a stored row: the editable ones and those that the server sets. */
export const fieldSchemas = {
  client: editableSchemas.client.extend({
    phoneDigits: z.string(),
    isDraft: z.boolean(),
    facePhotoKey: z.string().nullable(),
    contributeEnabled: z.boolean(),
    lastVisitAt: z.string(),
    updatedAt: z.string(),
  }),
  image: editableSchemas.image.extend({
    storageKey: z.string(),
    width: z.number(),
    height: z.number(),
  }),
  line: editableSchemas.line,
  event: editableSchemas.event,
  profile: editableSchemas.profile,
  link: z.object({
    clientId: idSchema,
    token: z.string(),
    url: z.string(),
    expiresAt: z.string(),
    maxImages: z.number(),
    usedCount: z.number(),
    status: z.enum(['active', 'expired', 'exhausted', 'revoked']),
  }),
  submission: z.object({
    clientId: idSchema,
    linkId: idSchema,
    storageKey: z.string(),
    width: z.number(),
    height: z.number(),
    takenAt: z.string(),
    dateGuessed: z.boolean(),
    handHint: handSchema,
    submittedAt: z.string(),
    status: z.enum(['pending', 'accepted', 'rejected']),
  }),
};
export type Kind = keyof typeof fieldSchemas;
export type Fields<K extends Kind> = z.infer<(typeof fieldSchemas)[K]>;

/** The field that names a record's parent, and the parent's kind. */
export const parents = {
  image: {field: 'clientId', kind: 'client'},
  line: {field: 'palmImageId', kind: 'image'},
  event: {field: 'clientId', kind: 'client'},
  link: {field: 'clientId', kind: 'client'},
  submission: {field: 'clientId', kind: 'client'},
} as const;

/** Fields that only make sense together, so they change and conflict as one. */
export const fieldGroups: Record<EditableKind, string[][]> = {
  client: [],
  image: [['takenAt', 'dateGuessed']],
  line: [['points', 'pins', 'maxAge', 'interval']],
  event: [['date', 'datePrecision']],
  profile: [['defaultMaxAge', 'defaultInterval']],
};

export const isDraft = (client: Pick<Editable<'client'>, 'name' | 'phone'>) =>
  isBlank(client.name) && isBlank(client.phone);

/** Life, head, heart, fate, then the others. */
export const inLineOrder = <Line extends {lineType: LineType}>(lines: Line[]) =>
  [...lines].sort(
    (a, b) => lineTypes.indexOf(a.lineType) - lineTypes.indexOf(b.lineType),
  );

export const otherHand = {
  left: 'right',
  right: 'left',
  unknown: 'unknown',
} as const;
