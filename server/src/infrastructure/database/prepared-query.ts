import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './database.js';
import { preparedSqlTexts } from './prepared-statements.js';

/** Returns the placeholder for the value called `name`, to use wherever a query takes a value. */
export type Bind<Values> = <Name extends keyof Values & string>(
  name: Name,
) => RawBuilder<Values[Name]>;

class Placeholder {
  constructor(readonly name: string) {}
}

/**
 * For the queries of the busiest routes. Kysely compiles the query once per process and MySQL
 * parses it once per connection. `build` runs once, so whatever varies must come from `bind`.
 */
export function prepareQuery<Values extends Record<string, unknown>, Row>(
  build: (database: Database, bind: Bind<Values>) => Compilable<Row> | RawBuilder<Row>,
) {
  let query: CompiledQuery<Row> | undefined;

  return function executeQuery(database: Database, values: Values) {
    if (!query) {
      query = build(database, (name) => sql`${new Placeholder(name)}`).compile(database);
      preparedSqlTexts.add(query.sql);
    }
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name] : parameter,
    );
    return database.executeQuery<Row>({ ...query, parameters });
  };
}
