import type {EditableKind, Fields} from '../../rules/records';

export type SessionState = {
  status: 'starting' | 'signedOut' | 'signedIn' | 'expired';
  email: string | null;
  /** Another tab of this browser has the records open. */
  waitingForTab: boolean;
};

export type SyncStatus = {
  online: boolean;
  /** The fraction done, while this device takes in many records. */
  restoring: number | null;
  /** Why the last pull failed. */
  problem: string | null;
  /** The records whose operations are on the wire. */
  sending: string[];
  /** Why operations await their next attempt, by operation id. */
  delays: Record<string, string>;
};

/** One unsent operation, as Uploads lists it. */
export type Upload = {
  id: string;
  recordId: string;
  title: string;
  client: {name: string | null} | null;
  isPhoto: boolean;
  failure: string | null;
};

/** One client's unsent work whose records were deleted on another device. */
export type RecoveredWork = {
  clientId: string;
  clientName: string | null;
  positions: number[];
  faceKey: string | null;
  records: {[K in EditableKind]: Record<string, Fields<K>>};
};
