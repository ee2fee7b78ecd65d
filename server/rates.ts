import {sql} from 'kysely';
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

/** Counts live in the database, so that several processes share one allowance. */
export function createRates(db: Db, now: () => number) {
  const tableFor = ({perMs}: Rate) =>
    sql.table(perMs > minute ? 'counters' : 'briefCounters');
  return {
    /** Counts one action, and refuses it with 429 when it is past the limit. */
    async count(rate: Rate) {
      const at = now();
      const {rows} = await sql<{count: number; resetAt: number}>`
        insert into ${tableFor(rate)} as counter values (${rate.key}, 1, ${at + rate.perMs})
        on conflict (key) do update set
          count = case when counter."resetAt" > ${at} then counter.count + 1 else 1 end,
          "resetAt" = case when counter."resetAt" > ${at} then counter."resetAt" else excluded."resetAt" end
        returning count, "resetAt"`.execute(db);
      const {count, resetAt} = rows[0]!;
      if (count > rate.max) {
        throw new TooMany(rate.message, Math.ceil((resetAt - at) / 1000));
      }
    },

    /** Takes back an action that turned out not to count. */
    async refund(rate: Rate) {
      await sql`update ${tableFor(rate)} set count = count - 1 where key = ${rate.key}`.execute(
        db,
      );
    },
  };
}
