import type {EventType, Fields, Hand, LineType} from './records';
import {isBlank} from './text';

export const handNames: Record<Hand, string> = {
  left: 'Left hand',
  right: 'Right hand',
  unknown: 'Unknown hand',
};

export const lineTypeNames: Record<LineType, string> = {
  life: 'Life',
  head: 'Head',
  heart: 'Heart',
  fate: 'Fate',
  custom: 'Custom',
};

export const eventTypeNames: Record<EventType, string> = {
  marriage: 'Marriage',
  career: 'Career',
  health: 'Health',
  relocation: 'Relocation',
  birth_of_child: 'Birth of child',
  loss: 'Loss',
  other: 'Other',
};

const orElse = (text: string | null, fallback: string) =>
  text === null || isBlank(text) ? fallback : text;

export const clientName = ({name}: {name: string | null}) =>
  orElse(name, 'Untitled');

export const eventTitle = (event: Pick<Fields<'event'>, 'title' | 'type'>) =>
  orElse(event.title, eventTypeNames[event.type]);

export const lineName = (line: {lineType: LineType; label?: string | null}) =>
  orElse(
    line.lineType === 'custom' ? (line.label ?? null) : null,
    `${lineTypeNames[line.lineType]} line`,
  );

/** "1 photo", "3 photos". */
export const counted = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
