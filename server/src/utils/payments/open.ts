import {pathToFileURL} from 'node:url';
import type {Context} from '../context';
import type {Database} from '../database/tables';
import {invalid} from '../refusal';
import type {PaymentProvider} from './provider';
import {TestProvider} from './testProvider';

const METHODS: (keyof PaymentProvider)[] = [
    'saveCard',
    'charge',
    'findCharge',
    'refund',
    'payOut',
    'verifyPurchase',
    'listMovements',
];

async function importProvider(file: string): Promise<PaymentProvider> {
    const module = await import(pathToFileURL(file).href).catch((error: Error) => {
        throw invalid(`PAYMENTS: cannot load ${file}: ${error.message}`);
    });
    // A default export that was compiled to CommonJS sits one level deeper.
    const provider = module.default?.default ?? module.default ?? module;
    const missing = METHODS.filter(method => typeof provider[method] !== 'function');
    if (missing.length > 0) {
        throw invalid(`PAYMENTS: ${file} does not export a PaymentProvider: it lacks ${missing.join(', ')}`);
    }
    return provider;
}

/** Undefined until the database has seen a payment or a card. */
export async function moneyHeld(db: Database): Promise<'test' | 'real' | undefined> {
    const row = await db
        .selectFrom('money_kind')
        .select('kind')
        .where(({or, exists, selectFrom}) =>
            or((['orders', 'ledger', 'cards'] as const).map(table => exists(selectFrom(table).select('id')))),
        )
        .executeTakeFirst();
    return row?.kind;
}

/** Test credit is given away, so test money and real money never share a database. */
export async function openProvider(context: Context, name: string): Promise<PaymentProvider> {
    const held = await moneyHeld(context.db);
    if (held && held !== kindOf(name)) {
        throw invalid(`This database has held ${held} money, so it refuses PAYMENTS=${name}. Use another DATABASE_URL`);
    }
    return name === 'test' ? new TestProvider(context) : importProvider(name);
}

/** A server says which money it is about to take. */
export async function recordMoneyKind(db: Database, name: string): Promise<void> {
    const kind = kindOf(name);
    await db
        .insertInto('money_kind')
        .values({only_row: 1, kind})
        .onConflict(conflict => conflict.column('only_row').doUpdateSet({kind}))
        .execute();
}

function kindOf(name: string): 'test' | 'real' {
    return name === 'test' ? 'test' : 'real';
}
