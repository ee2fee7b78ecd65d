import type {CreateTableBuilder} from 'kysely';
import type {Db} from '../../db/tables';

// Browsing reads these tables alone, and never a practice's records.
export interface PoolTables {
  /** A contributing client. */
  poolClients: {clientId: string; accountId: string; eventAges: string};
  poolItems: {
    /** Random, and the order of the pool. */
    id: string;
    accountId: string;
    clientId: string;
    imageId: string;
    /** Where the copy lies in the file store. Until it is made, nobody sees the item. */
    path: string | null;
    /** A `Palm`, as JSON. */
    palm: string;
  };
  /** One row for each filter that an item passes, so that any page is one index range. */
  poolListings: {filter: string; itemId: string};
}

export async function createPoolTables(db: Db) {
  const table = (name: string, ...columns: string[]) =>
    columns.reduce(
      (built, column) => built.addColumn(column, 'text', own => own.notNull()),
      db.schema.createTable<string>(name) as CreateTableBuilder<string, string>,
    );
  const index = (on: string, column: string) =>
    db.schema.createIndex(`${on}_${column}`).on(on).column(column);
  const steps = [
    table(
      'poolClients',
      'clientId',
      'accountId',
      'eventAges',
    ).addPrimaryKeyConstraint('poolClients_key', ['clientId']),
    index('poolClients', 'accountId'),
    table('poolItems', 'id', 'accountId', 'clientId', 'imageId', 'palm')
      .addColumn('path', 'text')
      .addPrimaryKeyConstraint('poolItems_key', ['id']),
    index('poolItems', 'accountId'),
    index('poolItems', 'clientId'),
    index('poolItems', 'imageId').unique(),
    table('poolListings', 'filter')
      .addColumn('itemId', 'text', column =>
        column.notNull().references('poolItems.id').onDelete('cascade'),
      )
      .addPrimaryKeyConstraint('poolListings_key', ['filter', 'itemId']),
    index('poolListings', 'itemId'),
  ];
  for (const step of steps) {
    await step.execute();
  }
}
