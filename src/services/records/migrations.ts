/** Each entry takes the database to the next format. Never change one that has shipped. */
export const migrations: string[][] = [
  [
    // `fields` is the server's last word; `shown` is set while unsent work lies on top of it.
    `CREATE TABLE records (
      id TEXT NOT NULL,
      kind TEXT NOT NULL,
      seq INTEGER NOT NULL,
      former_seq INTEGER,
      deleted INTEGER NOT NULL,
      visible INTEGER NOT NULL,
      parent_id TEXT,
      added_at INTEGER,
      conflicts TEXT NOT NULL,
      fields TEXT,
      shown TEXT
    )`,
    'CREATE UNIQUE INDEX records_by_id ON records (id, kind)',
    `CREATE INDEX records_by_parent ON records (parent_id, kind, added_at)
      WHERE parent_id IS NOT NULL`,

    `CREATE TABLE client_list (
      id TEXT PRIMARY KEY,
      last_visit INTEGER NOT NULL,
      search_key TEXT NOT NULL,
      national_number TEXT NOT NULL
    ) WITHOUT ROWID`,
    'CREATE INDEX client_list_in_order ON client_list (last_visit, id, search_key)',
    'CREATE INDEX client_list_by_number ON client_list (national_number)',

    `CREATE TABLE outbox (
      position INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      type TEXT NOT NULL,
      lane TEXT NOT NULL,
      record_id TEXT NOT NULL,
      parent_id TEXT,
      client_id TEXT,
      creates INTEGER NOT NULL,
      replaces TEXT,
      file_key TEXT,
      failure TEXT,
      operation TEXT NOT NULL
    )`,
    'CREATE INDEX outbox_by_record ON outbox (record_id)',
    'CREATE INDEX outbox_by_client ON outbox (client_id)',
    'CREATE INDEX outbox_by_replaced ON outbox (replaces)',
    'CREATE INDEX outbox_by_type ON outbox (type)',
    'CREATE INDEX outbox_by_lane ON outbox (lane)',

    `CREATE TABLE recovered (
      position INTEGER PRIMARY KEY,
      client_id TEXT NOT NULL,
      file_key TEXT,
      operation TEXT NOT NULL
    )`,
    'CREATE TABLE unused_files (key TEXT PRIMARY KEY) WITHOUT ROWID',
    'CREATE TABLE wanted_thumbnails (key TEXT NOT NULL)',
    'CREATE TABLE named_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  ],
];
