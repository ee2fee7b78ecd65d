import {json, type Sql} from './store';

/** A single JSON value in the database; null when unset. */
export const namedValue = <Value>(key: string) => ({
  async get(sql: Sql) {
    const [row] = await sql<{value: string}>(
      'SELECT value FROM named_values WHERE key = ?',
      key,
    );
    return row ? (JSON.parse(row.value) as Value) : null;
  },
  set: (sql: Sql, value: Value | null) =>
    value === null
      ? sql('DELETE FROM named_values WHERE key = ?', key)
      : sql('REPLACE INTO named_values VALUES (?, ?)', key, json(value)),
});
