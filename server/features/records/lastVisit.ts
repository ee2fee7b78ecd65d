import type {Row} from '../../../rules/contract';
import type {AccountWrite, Follower} from './accountWrite';

/** The client that a row counts as a visit of, and when. */
function visitOf(row: Row | undefined) {
  if (!row || row.deleted) {
    return undefined;
  }
  if (row.kind !== 'client' && row.kind !== 'image' && row.kind !== 'event') {
    return undefined;
  }
  return {
    clientId: row.kind === 'client' ? row.id : row.fields.clientId,
    at: new Date(row.fields.createdAt).toISOString(),
  };
}

async function latestVisit(write: AccountWrite, client: Row) {
  const {latest} = await write.db
    .selectFrom('records')
    .select(({fn}) => fn.max('addedAt').as('latest'))
    .where('parentId', '=', client.id)
    .where('kind', 'in', ['image', 'event'])
    .executeTakeFirstOrThrow();
  return [latest ?? '', visitOf(client)!.at].sort()[1]!;
}

/** Keeps `lastVisitAt` at the time that the client, or its latest photo or event, was added. */
export const followVisits: Follower = async (write, {before, after}) => {
  const [ended, begun] = [visitOf(before), visitOf(after)];
  if (ended?.clientId === begun?.clientId && ended?.at === begun?.at) {
    return;
  }
  for (const visit of [ended, begun].filter(each => each !== undefined)) {
    const client = await write.find('client', visit.clientId);
    if (client && !client.deleted) {
      const known = client.fields.lastVisitAt;
      const lastVisitAt =
        visit === ended
          ? await latestVisit(write, client)
          : [known, visit.at].sort()[1]!;
      if (lastVisitAt !== known) {
        await write.save('client', client.id, {...client.fields, lastVisitAt});
      }
    }
  }
};
