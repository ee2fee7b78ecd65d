import {knownDate} from '../../rules/dates';
import {
  counted,
  eventTypeNames,
  handNames,
  lineTypeNames,
} from '../../rules/labels';
import {limits} from '../../rules/limits';
import type {Editable} from '../../rules/records';
import {isBlank} from '../../rules/text';
import {dateText, dayText} from './dateText';

type All = Editable<'client'> &
  Editable<'image'> &
  Editable<'line'> &
  Editable<'event'> &
  Editable<'profile'>;
type Values = Record<string, unknown>;
type Wording = [label: string, text?: (values: All) => string | null];

const yesOrNo = (value: boolean) => (value ? 'Yes' : 'No');
const scaleText = (scale: {maxAge: number; interval: number} | null) =>
  scale && `ages to ${scale.maxAge}, every ${scale.interval}`;

/** By the first field of each unit that can conflict. Without a function, the value shows as it is. */
const wordings: Record<string, Wording> = {
  name: ['Name'],
  phone: ['Phone'],
  contextNotes: ['Context notes'],
  birthDate: ['Birth date', ({birthDate}) => birthDate && dateText(birthDate)],
  dominantHand: [
    'Dominant hand',
    ({dominantHand: hand}) => hand && handNames[hand],
  ],
  facePhotoKey: ['Face photo'],
  clientId: ['Client'],
  hand: ['Hand', ({hand}) => handNames[hand]],
  takenAt: ['Date taken', ({takenAt}) => dayText(takenAt)],
  notes: ['Notes'],
  reference: ['Palm width', ({reference}) => reference && 'Other end points'],
  keepOutOfPool: [
    'Kept out of the pool',
    photo => yesOrNo(photo.keepOutOfPool),
  ],
  lineType: ['Line type', ({lineType}) => lineTypeNames[lineType]],
  label: ['Line name'],
  points: [
    'Tracing',
    line =>
      `${counted(line.points.length, 'point')}, ${counted(line.pins.length, 'pin')}, ${scaleText(line)}`,
  ],
  timelineEnabled: ['Age timeline', line => yesOrNo(line.timelineEnabled)],
  type: ['Type', ({type}) => eventTypeNames[type]],
  title: ['Title'],
  date: ['Date', event => dateText(knownDate(event))],
  note: ['Note'],
  ageAtEvent: ['Age'],
  displayName: ['Display name'],
  defaultMaxAge: [
    'Default timeline',
    ({defaultMaxAge: maxAge, defaultInterval: interval}) =>
      scaleText({maxAge, interval}),
  ],
  lifeScale: ['Life line scale', ({lifeScale}) => scaleText(lifeScale)],
  headScale: ['Head line scale', ({headScale}) => scaleText(headScale)],
  heartScale: ['Heart line scale', ({heartScale}) => scaleText(heartScale)],
  fateScale: ['Fate line scale', ({fateScale}) => scaleText(fateScale)],
};

/** Another version of some fields, in words. */
export function describeVersion(values: Values) {
  const names = Object.keys(values);
  const name = names.find(each => each in wordings) ?? names[0] ?? '';
  const [label, text = () => String(values[name] ?? '')] = wordings[name] ?? [
    'Details',
  ];
  return {label, text: text(values as All) || '(empty)'};
}

const joinable: Record<string, [separator: string, most: number]> = {
  contextNotes: ['\n\n', limits.noteCharacters],
  notes: ['\n\n', limits.noteCharacters],
  note: ['\n\n', limits.noteCharacters],
  name: [' / ', limits.nameCharacters],
  title: [' / ', limits.titleCharacters],
};

/** Both texts as one; null when they are not texts that can be joined. */
export function bothVersions(record: Values, other: Values) {
  const [name = ''] = Object.keys(other);
  const texts = [record[name], other[name]] as (string | null)[];
  const [separator, most = 0] = joinable[name] ?? [];
  if (!separator || texts.some(isBlank)) {
    return null;
  }
  const joined = texts.join(separator);
  return joined.length <= most ? {[name]: joined} : null;
}
