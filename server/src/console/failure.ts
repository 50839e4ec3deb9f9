import {printable} from '../utils/terminal';

function describe(error: unknown): string {
    if (!(error instanceof Error)) {
        return String(error);
    }
    // A connection that fails on each of a host's addresses gives an AggregateError with no message of its own.
    const causes: unknown[] = error instanceof AggregateError ? error.errors : [error.cause].filter(Boolean);
    return [error.message, causes.map(describe).join('; ')].filter(Boolean).join(': ');
}

/** Names the cause on standard error, and ends the program once that is written. */
export function fail(error: unknown): void {
    process.stderr.write(`${describe(error).split('\n').map(printable).join('\n')}\n`, () => process.exit(1));
}
