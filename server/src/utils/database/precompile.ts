import type {Compilable, CompiledQuery, DialectAdapter} from 'kysely';
import type {Database} from './tables';

class Placeholder {
    constructor(readonly argument: string) {}
}

const placeholders = new Proxy({}, {get: (_, argument: string) => new Placeholder(argument)});

/** By their SQL, the names under which PostgreSQL keeps the plans of precompiled queries. */
export const statementNames = new Map<string, string>();

/**
 * Builds a busy query once for each store, since building and planning it cost more than running it.
 * `build` gets placeholders: it may pass them on as values, but not compute with them.
 */
export function precompile<Args extends object, Row>(
    build: (db: Database, args: Args) => Compilable<Row>,
): (db: Database, args: Args) => Promise<Row[]> {
    const queries = new WeakMap<DialectAdapter, CompiledQuery<Row>>();
    return async (db, args) => {
        const {adapter} = db.getExecutor();
        let query = queries.get(adapter);
        if (!query) {
            query = build(db, placeholders as Args).compile();
            queries.set(adapter, query);
            statementNames.set(query.sql, statementNames.get(query.sql) ?? `statement_${statementNames.size}`);
        }
        const parameters = query.parameters.map(value =>
            value instanceof Placeholder ? args[value.argument as keyof Args] : value,
        );
        return (await db.executeQuery<Row>({...query, parameters})).rows;
    };
}
