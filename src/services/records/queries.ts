import type {Kind} from '../../../rules/records';
import type {MeasuredLine, Stored} from '../../types/records';
import type {SqlValue} from '../device/platformTypes';
import {PROFILE_ID} from './operations';
import {defaultProfile} from './projection';
import type {Sql} from './store';

async function select<K extends Kind>(
  sql: Sql,
  kind: K,
  condition: string,
  param: SqlValue,
) {
  const rows = await sql<{id: string; conflicts: string; record: string}>(
    `SELECT id, conflicts, coalesce(shown, fields) AS record FROM records
      WHERE kind = ? AND visible AND ${condition} ORDER BY added_at, rowid`,
    kind,
    param,
  );
  return rows.map(
    ({id, conflicts, record}) =>
      ({
        id,
        syncState: 'synced',
        conflicts: JSON.parse(conflicts),
        ...JSON.parse(record),
      }) as Stored<K>,
  );
}

export const getRecord = async <K extends Kind>(
  sql: Sql,
  kind: K,
  id: string,
) => (await select(sql, kind, 'id = ?', id))[0] ?? null;

export const getChildren = <K extends Kind>(
  sql: Sql,
  kind: K,
  parentId: string,
) => select(sql, kind, 'parent_id = ?', parentId);

export const getClientLines = (
  sql: Sql,
  clientId: string,
): Promise<MeasuredLine[]> =>
  select(
    sql,
    'line',
    `parent_id IN (
      SELECT id FROM records WHERE parent_id = ? AND kind = 'image' AND visible
    )`,
    clientId,
  );

export const getProfile = async (sql: Sql): Promise<Stored<'profile'>> =>
  (await getRecord(sql, 'profile', PROFILE_ID)) ?? {
    ...defaultProfile,
    id: PROFILE_ID,
    syncState: 'synced',
    conflicts: [],
  };

export async function countChildren(sql: Sql, kind: Kind, parentId: string) {
  const [row] = await sql<{count: number}>(
    'SELECT count(*) AS count FROM records WHERE parent_id = ? AND kind = ? AND visible',
    parentId,
    kind,
  );
  return row!.count;
}

export async function countClients(sql: Sql) {
  const [row] = await sql<{count: number}>(
    'SELECT count(*) AS count FROM client_list',
  );
  return row!.count;
}
