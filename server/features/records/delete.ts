import type {Row} from '../../../rules/contract';
import {parents, type Kind} from '../../../rules/records';
import {Refusal} from '../../refusal';
import type {AccountWrite} from './accountWrite';

/** A record and its living descendants, parents first. */
async function familyOf(write: AccountWrite, {kind, id, seq}: Row) {
  const family = [{kind, id, seq}];
  for (const member of family) {
    const childKinds = Object.entries(parents)
      .filter(([, parent]) => parent.kind === member.kind)
      .map(([childKind]) => childKind as Kind);
    if (childKinds.length > 0) {
      const children = await write.db
        .selectFrom('records')
        .select(['kind', 'id', 'seq'])
        .where('parentId', '=', member.id)
        .where('kind', 'in', childKinds)
        .execute();
      family.push(...children);
    }
  }
  return family;
}

/** Refuses when the record or anything under it changed after the cursor `seen`. */
export async function checkSeen(
  write: AccountWrite,
  row: Row,
  seen: number | undefined,
) {
  if (
    seen !== undefined &&
    (await familyOf(write, row)).some(({seq}) => seq > seen)
  ) {
    throw new Refusal(
      409,
      'changed_since_seen',
      'This was just changed on another device. Look at it again first.',
    );
  }
}

/**
 * Deletes a record with all under it. An id that is unknown gets a tombstone too,
 * so that a creation still on its way cannot bring the record back.
 */
export async function deleteRecord(
  write: AccountWrite,
  kind: Kind,
  id: string,
  seen?: number,
): Promise<Row> {
  const row = await write.find(kind, id);
  if (!row || row.deleted) {
    return row ?? write.bury(kind, id);
  }
  await checkSeen(write, row, seen);
  for (const member of await familyOf(write, row)) {
    await write.bury(member.kind, member.id);
  }
  return (await write.find(kind, id))!;
}
