import {localMoment} from '../../../rules/dates';
import {nationalNumber} from '../../../rules/phone';
import type {Fields} from '../../../rules/records';
import {searchKey, searchTerms} from '../../../rules/search';
import type {ClientSummary} from '../../types/records';
import type {SqlValue} from '../device/platformTypes';
import {parentIdOf} from './operations';
import type {Held} from './rows';
import {json, LIST, type Sql} from './store';

const MOST_SEARCH_WORDS = 50;

/** Keeps the narrow table that Client List searches in step with the records. */
export async function updateClientList(
  sql: Sql,
  before: Held[],
  after: Held[],
) {
  const entries: SqlValue[][] = [];
  const removed: string[] = [];
  for (const {kind, id, shown, fields} of after) {
    const client = (shown ?? fields) as Fields<'client'> | null;
    if (kind === 'client' && client) {
      const {name, phone} = client;
      entries.push([id, searchKey(name, phone), nationalNumber(phone)]);
    } else if (kind === 'client') {
      removed.push(id);
    }
  }
  if (entries.length > 0) {
    await sql(
      `REPLACE INTO client_list
        SELECT value->>0, 0, value->>1, value->>2 FROM json_each(?)`,
      json(entries),
    );
  }
  if (removed.length > 0) {
    await sql(`DELETE FROM client_list WHERE id IN ${LIST}`, json(removed));
  }

  // The server's last visit does not yet count the photos and events that are on their way.
  const visited = new Set([
    ...entries.map(([id]) => id),
    ...[...before, ...after]
      .filter(({kind}) => kind === 'image' || kind === 'event')
      .map(({kind, shown, fields}) => parentIdOf(kind, shown ?? fields)),
  ]);
  if (visited.size > 0) {
    await sql(
      `UPDATE client_list SET last_visit = max(
          (
            SELECT round(1000 * unixepoch(coalesce(shown, fields)->>'lastVisitAt', 'subsec'))
            FROM records WHERE id = client_list.id AND kind = 'client'
          ),
          (SELECT coalesce(max(added_at), 0) FROM records WHERE parent_id = client_list.id)
        ) WHERE id IN ${LIST}`,
      json([...visited]),
    );
  }
}

type SummaryRow = Omit<ClientSummary, 'isDraft' | 'lastVisitAt'> & {
  isDraft: number;
  lastVisit: number;
};

async function summaries(
  sql: Sql,
  condition: string,
  params: SqlValue[],
  limit: number,
): Promise<ClientSummary[]> {
  const rows = await sql<SummaryRow>(
    `WITH page AS (
        SELECT id, last_visit FROM client_list WHERE ${condition}
        ORDER BY last_visit DESC, id DESC LIMIT ?
      ), listed AS (
        SELECT id, last_visit, coalesce(shown, fields) AS client
        FROM page CROSS JOIN records USING (id) WHERE kind = 'client'
      )
      SELECT id, last_visit AS lastVisit, client->>'name' AS name,
        client->>'phone' AS phone, client->>'isDraft' AS isDraft,
        coalesce(client->>'facePhotoKey', (
          SELECT coalesce(shown, fields)->>'storageKey' FROM records
          WHERE parent_id = listed.id AND kind = 'image' AND visible
          ORDER BY added_at DESC LIMIT 1
        )) AS thumbnailKey,
        (
          SELECT count(*) FROM records WHERE parent_id = listed.id
            AND kind = 'submission' AND fields->>'status' = 'pending'
        ) AS pendingSubmissions,
        (
          SELECT CASE WHEN count(failure) THEN 'failed'
            WHEN max(lane = 'photos') THEN 'uploading'
            WHEN count(*) THEN 'local' ELSE 'synced' END
          FROM outbox WHERE client_id = listed.id
        ) AS syncState
      FROM listed ORDER BY last_visit DESC, id DESC`,
    ...params,
    limit,
  );
  return rows.map(({lastVisit, isDraft, ...summary}) => ({
    ...summary,
    isDraft: Boolean(isDraft),
    lastVisitAt: localMoment(new Date(lastVisit)),
  }));
}

/** The first `limit` clients that match, by last visit. */
export function searchClients(sql: Sql, query: string, limit: number) {
  const terms = searchTerms(query).slice(0, MOST_SEARCH_WORDS);
  const condition = terms
    .map(forms => `(${forms.map(() => 'instr(search_key, ?)').join(' OR ')})`)
    .join(' AND ');
  return summaries(sql, condition || 'true', terms.flat(), limit);
}

export const clientsWithPhone = (sql: Sql, phone: string, exceptId: string) =>
  summaries(
    sql,
    `national_number = ? AND national_number <> '' AND id <> ?`,
    [nationalNumber(phone), exceptId],
    5,
  );
