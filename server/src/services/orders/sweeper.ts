import {setTimeout as delay} from 'node:timers/promises';
import {SECOND} from '@click-collect/core/rules/durations';
import type {MoneyContext} from '../payments/context';
import {type Sweep, SWEEPS} from './sweeps';

const INTERVAL_MS = 2 * SECOND;
const ROUNDS_PER_FULL_SWEEP = 30;

async function repeat(context: MoneyContext, sweep: Sweep, signal: AbortSignal): Promise<void> {
    for (let round = 0; !signal.aborted; round++) {
        const recentOnly = round % ROUNDS_PER_FULL_SWEEP !== 0;
        await sweep(context, {recentOnly, signal}).catch(error => context.warn(`A sweep failed: ${error}`));
        await delay(INTERVAL_MS, undefined, {signal, ref: false}).catch(() => undefined);
    }
}

/** Each sweep has its own loop, so that a slow provider delays no other. Gives the way to stop them. */
export function startSweeper(context: MoneyContext): () => Promise<void> {
    const stopper = new AbortController();
    const loops = SWEEPS.map(sweep => repeat(context, sweep, stopper.signal));
    return async () => {
        stopper.abort();
        await Promise.all(loops);
    };
}
