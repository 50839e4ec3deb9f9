import {type Context, openContext} from '../utils/context';
import {readSettings} from '../utils/settings';

/** Runs one command's work on the operator's database. */
export async function withContext(work: (context: Context) => Promise<void>): Promise<void> {
    const context = await openContext(readSettings(process.env));
    try {
        await work(context);
    } finally {
        await context.db.destroy();
    }
}
