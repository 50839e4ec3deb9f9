import {type Clock, clockRunningFrom} from './clock';
import {openDatabase} from './database/open';
import type {Database} from './database/tables';
import {type SendMail, smtpSender} from './mail';
import type {Settings} from './settings';

/** What every service works with. Inside a transaction, pass `{...context, db: transaction}`. */
export interface Context {
    db: Database;
    clock: Clock;
    settings: Settings;
    /** Without it, the server offers no magic links. */
    sendMail?: SendMail;
}

export async function openContext(settings: Settings): Promise<Context> {
    const db = await openDatabase(settings.DATABASE_URL).catch((cause: unknown) => {
        throw new Error('Cannot open the database (DATABASE_URL)', {cause});
    });
    return {db, clock: clockRunningFrom(settings.CLOCK), settings, sendMail: smtpSender(settings)};
}
