import {sql} from 'kysely';
import {prepared} from './db/prepared';
import type {Db} from './db/tables';
import {Refusal} from './refusal';

export const minute = 60_000;
export const hour = 60 * minute;
export const day = 24 * hour;

export type Rate = {
  /** Whose actions are counted. It is stored, so it holds ids or hashes only. */
  key: string;
  max: number;
  perMs: number;
  /** Names the limit. The time to wait is added to it. */
  message: string;
};

export class TooMany extends Refusal {
  constructor(
    message: string,
    readonly waitSeconds: number,
  ) {
    const minutes = Math.ceil(waitSeconds / 60);
    const wait =
      minutes > 90
        ? `${Math.ceil(minutes / 60)} hours`
        : `${minutes} minute${minutes === 1 ? '' : 's'}`;
    super(429, 'too_many_requests', `${message} Try again in ${wait}.`);
  }
}

type Tick = {key: string; at: number; until: number};

const queriesOn = (table: 'counters' | 'briefCounters') => ({
  add: prepared((db, {key, at, until}: Tick) =>
    sql<{count: number; resetAt: number}>`
      insert into ${sql.table(table)} as counter values (${key}, 1, ${until})
      on conflict (key) do update set
        count = case when counter."resetAt" > ${at} then counter.count + 1 else 1 end,
        "resetAt" = case when counter."resetAt" > ${at} then counter."resetAt" else excluded."resetAt" end
      returning count, "resetAt"`.compile(db),
  ),
  subtract: (db: Db, key: string) =>
    db
      .updateTable(table)
      .set(row => ({count: row('count', '-', 1)}))
      .where('key', '=', key)
      .execute(),
});
const durable = queriesOn('counters');
const brief = queriesOn('briefCounters');
const queriesFor = ({perMs}: Rate) => (perMs > minute ? durable : brief);

/** Counts live in the database, so that several processes share one allowance. */
export const createRates = (db: Db, now: () => number) => ({
  /** Counts one action, and refuses it with 429 when it is past the limit. */
  async count(rate: Rate) {
    const at = now();
    const tick = {key: rate.key, at, until: at + rate.perMs};
    const [counter] = await queriesFor(rate).add(db, tick);
    if (counter!.count > rate.max) {
      throw new TooMany(
        rate.message,
        Math.ceil((counter!.resetAt - at) / 1000),
      );
    }
  },

  /** Takes back an action that turned out not to count. */
  refund: (rate: Rate) => queriesFor(rate).subtract(db, rate.key),
});
