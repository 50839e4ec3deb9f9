import type {Database} from '../../../utils/database/tables';

export interface ImportOptions {
    /** Do all the work, then undo it. */
    dryRun?: boolean;
}

export interface ImportCounts {
    added: number;
    updated: number;
}

/** All or nothing. */
export async function runImport(
    db: Database,
    {dryRun}: ImportOptions,
    write: (transaction: Database, counts: ImportCounts) => Promise<void>,
): Promise<ImportCounts> {
    const counts = {added: 0, updated: 0};
    const transaction = await db.startTransaction().execute();
    try {
        await write(transaction, counts);
    } catch (error) {
        await transaction.rollback().execute();
        throw error;
    }
    await (dryRun ? transaction.rollback() : transaction.commit()).execute();
    return counts;
}

/** Gives a check that names the earlier line when a key comes again. */
export function repeatFinder(): (key: string, line: number) => string | undefined {
    const lines = new Map<string, number>();
    return (key, line) => {
        const earlier = lines.get(key);
        lines.set(key, earlier ?? line);
        return earlier === undefined ? undefined : `Already on line ${earlier}`;
    };
}
