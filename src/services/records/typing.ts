import {namedValue} from './namedValues';
import {json, type Sql, type Store} from './store';

const slot = <Value>(key: string) => namedValue<Value>(`typing ${key}`);

/** Forms put their record's id in their key. */
export const dropTyping = (sql: Sql, recordIds: string[]) =>
  sql(
    `DELETE FROM named_values WHERE key LIKE 'typing %'
      AND EXISTS (SELECT 1 FROM json_each(?) AS id WHERE instr(named_values.key, id.value))`,
    json(recordIds),
  );

/** Keeps unsaved typing. Keystrokes that outrun the disk share one write. */
export function createTyping(store: Store) {
  const unwritten = new Map<string, unknown>();
  let queued: Promise<void> | null = null;

  const write = () =>
    store.writeQuietly(async sql => {
      const entries = [...unwritten];
      unwritten.clear();
      queued = null;
      for (const [key, value] of entries) {
        await slot(key).set(sql, value);
      }
    });

  return {
    get: <Value>(key: string) => store.read(slot<Value>(key).get),
    /** Null discards. */
    set(key: string, value: unknown) {
      unwritten.set(key, value);
      return (queued ??= write().catch((error: unknown) => {
        queued = null;
        throw error;
      }));
    },
  };
}
