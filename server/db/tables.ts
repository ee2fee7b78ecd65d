import type {Kysely} from 'kysely';
import type {Kind} from '../../rules/records';
import type {PoolTables} from '../features/pool/tables';

// Times that the server compares are milliseconds since 1970, and flags are 0 or 1,
// so that SQLite and PostgreSQL take the same queries and give the same values.

type Counter = {key: string; count: number; resetAt: number};

export interface Tables extends PoolTables {
  /** One row. The epoch changes when the store is restored from a backup. */
  store: {epoch: string};
  accounts: {
    id: string;
    /** Null once the account is deleted. The row stays, to answer its old tokens. */
    email: string | null;
    state: 'active' | 'erasing' | 'erased';
    createdAt: string;
    seq: number;
    restoredSeq: number;
    clientCount: number;
  };
  codes: {
    emailHash: string;
    codeHash: string;
    guesses: number;
    expiresAt: number;
  };
  tokens: {
    hash: string;
    accountId: string;
    signInId: string;
    purpose: 'access' | 'refresh';
    /** How many refreshes lie between the sign-in and this token. */
    generation: number;
    expiresAt: number;
  };
  records: {
    id: string;
    kind: Kind;
    accountId: string;
    seq: number;
    deleted: 0 | 1;
    /** Null on tombstones, so whatever is found by its parent is alive. */
    parentId: string | null;
    /** When a photo or event was added, in UTC, for its client's last visit. */
    addedAt: string | null;
    fields: string;
    conflicts: string;
  };
  /** Operations already applied, so that sending one again changes nothing. */
  operations: {accountId: string; opId: string};
  /** Where the photo that an account knows by `key` lies in the file store. */
  photos: {accountId: string; key: string; path: string};
  jobs: {
    id: string;
    name: string;
    payload: string;
    runAt: number;
    attempts: number;
  };
  counters: Counter;
  /** Counted on every request, so never flushed to disk. */
  briefCounters: Counter;
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
