import {z} from 'zod';
import {ageSchema} from './ageScale';
import {birthYearForAge} from './ages';
import {dateEntryOf, readDateEntry} from './dateEntry';
import {firstDay, knownDate, precisionOf, today} from './dates';
import {checkDefaultScale, editableSchemas, type Editable} from './records';
import {isBlank, parseNumber, plainText} from './text';

// Each form's text as typed, read into the fields that the server takes.

const client = editableSchemas.client.shape;
const event = editableSchemas.event.shape;

const optionalText = z
  .string()
  .transform(text => (isBlank(text) ? null : text.trim()));

const dateInput = z
  .object({day: z.string(), month: z.string(), year: z.string()})
  .transform((entry, context) => {
    const {date, problem} = readDateEntry(entry);
    if (problem) {
      context.addIssue({code: 'custom', message: problem});
    }
    return date;
  });

/** An age as people say it: "28", "at 28", "about 45", "45 yrs". Empty is null. */
export const ageInput = z
  .string()
  .transform(text =>
    isBlank(text)
      ? null
      : parseNumber(
          plainText(text).replace(
            /^(at|age|aged|about|around|approx\.?|~)\s*|\s*(years?|yrs?)( old)?$/gi,
            '',
          ),
        ),
  )
  .pipe(ageSchema.nullable());

export const clientForm = z
  .object({
    name: optionalText.pipe(client.name),
    phone: optionalText.pipe(client.phone),
    birthDate: dateInput.refine(
      date => date === null || date <= today(),
      'A birth date cannot be after today.',
    ),
    /** Only a way to fill in the birth year. */
    age: ageInput,
    dominantHand: client.dominantHand,
    contextNotes: client.contextNotes,
  })
  .transform(({name, phone, birthDate, dominantHand, contextNotes}) => ({
    name,
    phone,
    birthDate,
    dominantHand,
    contextNotes,
  }));
export type ClientTyping = z.input<typeof clientForm>;

export const clientTyping = (
  stored: Partial<Editable<'client'>> = {},
): ClientTyping => ({
  name: stored.name ?? '',
  phone: stored.phone ?? '',
  birthDate: dateEntryOf(stored.birthDate ?? null),
  age: '',
  dominantHand: stored.dominantHand ?? null,
  contextNotes: stored.contextNotes ?? '',
});

/** The birth year that "about 45" stands for, once the text is an age. */
export function birthEntryForAge(typed: string) {
  const age = ageInput.safeParse(typed).data ?? null;
  return age === null ? null : dateEntryOf(birthYearForAge(age, today()));
}

export const eventForm = z
  .object({
    type: event.type,
    title: z.string().trim().pipe(event.title),
    date: dateInput.pipe(z.string('Enter at least the year.')),
    ageAtEvent: ageInput,
    note: event.note,
  })
  .transform(({date, ...fields}) => ({
    ...fields,
    date: firstDay(date),
    datePrecision: precisionOf(date),
  }));
export type EventTyping = z.input<typeof eventForm>;

export const eventTyping = (stored?: Editable<'event'>): EventTyping => ({
  type: stored?.type ?? 'other',
  title: stored?.title ?? '',
  date: dateEntryOf(stored ? knownDate(stored) : null),
  ageAtEvent: String(stored?.ageAtEvent ?? ''),
  note: stored?.note ?? '',
});

const profile = editableSchemas.profile.shape;
const numberInput = z.string().transform(parseNumber);

export const profileForm = z
  .object({
    displayName: z.string().trim().pipe(profile.displayName),
    defaultMaxAge: numberInput.pipe(profile.defaultMaxAge),
    defaultInterval: numberInput.pipe(profile.defaultInterval),
  })
  .superRefine(checkDefaultScale);
export type ProfileTyping = z.input<typeof profileForm>;

export const profileTyping = (stored: Editable<'profile'>): ProfileTyping => ({
  displayName: stored.displayName,
  defaultMaxAge: String(stored.defaultMaxAge),
  defaultInterval: String(stored.defaultInterval),
});
