import equal from 'fast-deep-equal';
import type {Conflict} from './contract';
import {fieldGroups, type EditableKind} from './records';

type Values = Record<string, unknown>;

export type Operation = {
  opId: string;
  fields: Values;
  /** The edited fields' values when the form opened. Without it the write is plain. */
  base?: Values;
  dismiss?: string[];
};

/** Those of the named values that are present. */
export const pick = (values: Values, names: string[]): Values =>
  Object.fromEntries(
    names
      .filter(name => values[name] !== undefined)
      .map(name => [name, values[name]]),
  );

/** The given fields as the units in which they change: a whole group, or a field alone. */
export function unitsOf(kind: EditableKind, names: string[]): string[][] {
  const unitOf = (name: string) =>
    fieldGroups[kind].find(group => group.includes(name)) ?? [name];
  return [...new Set(names.map(unitOf))];
}

/** Whether `values` holds everything that `part` does. */
export const holds = (values: Values, part: Values) =>
  Object.keys(part).every(name => equal(values[name], part[name]));

/**
 * Applies an operation to a record. The new values always win; a value that
 * they replace without having seen it is kept as a conflict.
 */
export function merge<Fields extends Values>(
  kind: EditableKind,
  record: {fields: Fields; conflicts: Conflict[]},
  {opId, fields: edited, base = {}, dismiss = []}: Operation,
): {fields: Fields; conflicts: Conflict[]} {
  const fields = {...record.fields};
  const conflicts = record.conflicts.filter(({id}) => !dismiss.includes(id));
  const names = Object.keys(edited).filter(name => edited[name] !== undefined);

  for (const unit of unitsOf(kind, names)) {
    const current = pick(record.fields, unit);
    const next = pick(edited, unit);
    const replacedUnseen =
      !holds(current, pick(base, unit)) && !holds(current, next);
    if (
      replacedUnseen &&
      !conflicts.some(kept => equal(kept.values, current))
    ) {
      conflicts.push({id: `${opId}:${unit[0]}`, values: current});
    }
    Object.assign(fields, next);
  }
  return {fields, conflicts};
}
