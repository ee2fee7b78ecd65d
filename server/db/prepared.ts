import type {CompiledQuery} from 'kysely';
import type {Db} from './tables';

/**
 * A query that is built once and then only given its values, for those that every
 * request runs: building one takes longer than SQLite needs to answer it.
 * `build` gets stand-ins, so it may place the values but not look at them.
 */
export function prepared<Values extends Record<string, unknown>, Row>(
  build: (db: Db, values: Values) => CompiledQuery<Row>,
) {
  const byDatabase = new WeakMap<object, CompiledQuery<Row>>();
  return async (db: Db, values: Values) => {
    const {adapter} = db.getExecutor();
    let query = byDatabase.get(adapter);
    if (!query) {
      const standIns = Object.keys(values).map(name => [name, Symbol(name)]);
      query = build(db, Object.fromEntries(standIns));
      byDatabase.set(adapter, query);
    }
    const parameters = query.parameters.map(each =>
      typeof each === 'symbol' ? values[each.description!] : each,
    );
    return (await db.executeQuery<Row>({...query, parameters})).rows;
  };
}
