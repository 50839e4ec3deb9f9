import {type Clock, clockRunningFrom} from './clock';
import {openDatabase} from './database/open';
import type {Database} from './database/tables';
import type {Settings} from './settings';

/** What every service works with. Inside a transaction, pass `{...context, db: transaction}`. */
export interface Context {
    db: Database;
    clock: Clock;
    settings: Settings;
}

export async function openContext(settings: Settings): Promise<Context> {
    return {db: await openDatabase(settings.DATABASE_URL), clock: clockRunningFrom(settings.CLOCK), settings};
}
