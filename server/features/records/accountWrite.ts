import type {Conflict, Row} from '../../../rules/contract';
import type {Fields, Kind} from '../../../rules/records';
import type {Transact} from '../../db/sharedCommits';
import {parentOf} from '../../../rules/relations';
import type {Db} from '../../db/tables';
import {accountDeleted, notFound, Refusal} from '../../refusal';
import {
  insertOperation,
  insertRecord,
  lockAccount,
  updateAccount,
  updateRecord,
  type Account,
} from './queries';
import {childRows, findRow, type LiveRow} from './rows';

export type Change = {before: Row | undefined; after: Row};
/** Told of each record's change inside its transaction. Throwing undoes the whole write. */
export type Follower = (write: AccountWrite, change: Change) => Promise<void>;

export const recordDeleted = () =>
  new Refusal(410, 'deleted', 'This record has been deleted.');

/**
 * One transaction that holds an account's lock. Changes take their `seq` under that
 * lock, so they commit in `seq` order and a cursor never skips one.
 */
export class AccountWrite {
  readonly accountId: string;
  /** Run in order once the transaction has committed, before the reply. They must not throw. */
  readonly afterCommit: (() => unknown)[] = [];
  /** Run in order at the end of the transaction. */
  readonly beforeCommit: (() => Promise<void>)[] = [];
  private readonly rows = new Map<string, Row | undefined>();

  constructor(
    /** The transaction. With SQLite, a query on any other handle would wait for it for ever. */
    readonly db: Db,
    readonly account: Account,
    private readonly followers: Follower[],
  ) {
    this.accountId = account.id;
  }

  /** A record or its tombstone; undefined if there never was one. Another account's is a 404. */
  async find<K extends Kind>(kind: K, id: string) {
    if (!this.rows.has(kind + id)) {
      const row = await findRow<Kind>(this.db, this.accountId, kind, id);
      this.rows.set(kind + id, row);
    }
    return this.rows.get(kind + id) as Row<K> | undefined;
  }

  /** A living record, or else 404 or 410. */
  async get<K extends Kind>(kind: K, id: string) {
    const row = await this.find(kind, id);
    if (!row || row.deleted) {
      throw row ? recordDeleted() : notFound();
    }
    return row as LiveRow<K>;
  }

  children<K extends Kind>(kind: K, parentId: string) {
    return childRows(this.db, this.accountId, kind, parentId);
  }

  /** Stores a record's whole fields, unchecked, under the next `seq`. Its conflicts stay unless given. */
  async save<K extends Kind>(
    kind: K,
    id: string,
    fields: Fields<K>,
    conflicts?: Conflict[],
  ) {
    conflicts ??= (await this.find(kind, id))?.conflicts ?? [];
    const row = await this.store(kind, id, false, fields, conflicts);
    return row as LiveRow<K>;
  }

  /** Leaves a tombstone in place of one record. `deleteRecord` takes its descendants too. */
  bury(kind: Kind, id: string) {
    return this.store(kind, id, true, {}, []);
  }

  /** Notes an operation as applied. False when it already was. */
  async isNewOperation(opId: string | undefined) {
    if (!opId) {
      return true;
    }
    const {db, accountId} = this;
    return (await insertOperation(db, {accountId, opId})).length > 0;
  }

  private async store(
    kind: Kind,
    id: string,
    deleted: boolean,
    fields: object,
    conflicts: Conflict[],
  ) {
    const before = await this.find(kind, id);
    const seq = ++this.account.seq;
    const after = {kind, id, seq, deleted, fields, conflicts} as Row;
    const isVisit =
      !after.deleted && (after.kind === 'image' || after.kind === 'event');
    await (before ? updateRecord : insertRecord)(this.db, {
      id,
      kind,
      accountId: this.accountId,
      seq,
      deleted: deleted ? 1 : 0,
      parentId: parentOf(kind, fields)?.id ?? null,
      addedAt: isVisit ? new Date(after.fields.createdAt).toISOString() : null,
      fields: JSON.stringify(fields),
      conflicts: JSON.stringify(conflicts),
    });
    this.rows.set(kind + id, after);

    if (kind === 'client') {
      this.account.clientCount +=
        Number(!deleted) - Number(before?.deleted === false);
    }
    for (const follow of this.followers) {
      await follow(this, {before, after});
    }
    return after;
  }
}

/** Runs `work` in a transaction under the account's lock. No file work belongs in it. */
export async function writeAccount<T>(
  transact: Transact,
  followers: Follower[],
  accountId: string,
  work: (write: AccountWrite) => Promise<T>,
): Promise<T> {
  const done = await transact(accountId, async transaction => {
    const [locked] = await lockAccount(transaction, {id: accountId});
    if (!locked) {
      throw accountDeleted();
    }
    const write = new AccountWrite(transaction, {...locked}, followers);
    const result = await work(write);
    for (const step of write.beforeCommit) {
      await step();
    }
    if (write.account.seq !== locked.seq) {
      await updateAccount(transaction, write.account);
    }
    return {result, write};
  });
  for (const step of done.write.afterCommit) {
    await step();
  }
  return done.result;
}
