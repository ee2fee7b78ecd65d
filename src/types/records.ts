import type {Conflict} from '../../rules/contract';
import type {Editable, EditableKind, Fields, Kind} from '../../rules/records';

export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

/** A record as screens see it: the server's last row with this device's unsent edits on top. */
export type Stored<K extends Kind> = Fields<K> & {
  id: string;
  syncState: SyncState;
  conflicts: Conflict[];
};

export type Client = Stored<'client'>;
export type PalmImage = Stored<'image'>;
export type MeasuredLine = Stored<'line'>;
export type LifeEvent = Stored<'event'>;

/** One row of Client List. */
export type ClientSummary = Pick<
  Client,
  'id' | 'name' | 'phone' | 'isDraft' | 'lastVisitAt' | 'syncState'
> & {
  /** The face photo, else the latest palm. */
  thumbnailKey: string | null;
  pendingSubmissions: number;
};

/**
 * Creates or changes a record. `opened` is the record as the form showed it:
 * only fields that differ from it are saved, and it becomes the operation's
 * base. Without it, the base is the record as it is stored now.
 */
export type Edit = {
  [K in EditableKind]: {
    kind: K;
    id: string;
    fields: Partial<Editable<K>>;
    opened?: Partial<Editable<K>>;
  };
}[EditableKind];
