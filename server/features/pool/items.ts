import {lengthPct} from '../../../rules/geometry';
import {limits} from '../../../rules/limits';
import {fitWithin} from '../../../rules/photos';
import type {PoolFilter, PoolItem} from '../../../rules/pool';
import {inLineOrder, type Fields} from '../../../rules/records';
import type {Db} from '../../db/tables';

export type Palm = Pick<PoolItem, 'hand' | 'width' | 'height' | 'lines'>;

const PAGE_SIZE = 24;
const rounded = (value: number, digits: number) =>
  Number(value.toFixed(digits));

/** What the pool may know of a photo. Whatever is not named here stays private. */
export const palmOf = (
  image: Fields<'image'>,
  lines: Fields<'line'>[],
): Palm => ({
  hand: image.hand,
  ...fitWithin(image, limits.poolEdge),
  lines: inLineOrder(lines).map(({lineType, points}) => {
    const length = lengthPct(points, image.reference, image);
    return {
      lineType,
      points: points.map(({x, y}) => ({x: rounded(x, 4), y: rounded(y, 4)})),
      lengthPct: length === null ? null : rounded(length, 1),
    };
  }),
});

/** Only ages that the practitioner entered, in an order that says nothing of dates. */
export const eventAgesOf = (events: Fields<'event'>[]): PoolItem['eventAges'] =>
  events
    .flatMap(({type, ageAtEvent: age}) => (age === null ? [] : [{type, age}]))
    .sort((a, b) => a.age - b.age || a.type.localeCompare(b.type));

const filterKey = ({hand, lineType}: PoolFilter) =>
  `${hand ?? 'any'}/${lineType ?? 'any'}`;

export function listingsOf(itemId: string, palm: Palm) {
  const types = new Set(palm.lines.map(line => line.lineType));
  return [undefined, palm.hand].flatMap(hand =>
    [undefined, ...types].map(lineType => ({
      filter: filterKey({hand, lineType}),
      itemId,
    })),
  );
}

/** Makes an item appear under exactly the filters that it passes. */
export async function list(db: Db, itemId: string, palm: Palm) {
  await db.deleteFrom('poolListings').where('itemId', '=', itemId).execute();
  await db
    .insertInto('poolListings')
    .values(listingsOf(itemId, palm))
    .execute();
}

const listed = (db: Db, filter: PoolFilter) =>
  db
    .selectFrom('poolListings')
    .innerJoin('poolItems', 'poolItems.id', 'itemId')
    .innerJoin('poolClients', 'poolClients.clientId', 'poolItems.clientId')
    .select(['id', 'palm', 'eventAges'])
    .where('filter', '=', filterKey(filter));

const toItem = (row: {
  id: string;
  palm: string;
  eventAges: string;
}): PoolItem => ({
  id: row.id,
  poolImageUrl: `/pool/${row.id}/image`,
  ...(JSON.parse(row.palm) as Palm),
  eventAges: JSON.parse(row.eventAges),
});

export async function poolPage(db: Db, filter: PoolFilter, cursor = '') {
  const rows = await listed(db, filter)
    .where('itemId', '>', cursor)
    .orderBy('itemId')
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, PAGE_SIZE).map(toItem);
  return {items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1)!.id : null};
}

export async function findItem(db: Db, id: string) {
  const row = await listed(db, {}).where('itemId', '=', id).executeTakeFirst();
  return row && toItem(row);
}

/** An item with its owner's columns, which never go into a reply. */
export const storedItem = (db: Db, id: string) =>
  db
    .selectFrom('poolItems')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();

export async function countContributions(db: Db, accountId: string) {
  const {count} = await db
    .selectFrom('poolItems')
    .select(({fn}) => fn.countAll<number>().as('count'))
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow();
  return count;
}

/** Takes an account out of the pool. Its files are the caller's to remove. */
export async function forgetContributions(db: Db, accountId: string) {
  for (const table of ['poolItems', 'poolClients'] as const) {
    await db.deleteFrom(table).where('accountId', '=', accountId).execute();
  }
}
