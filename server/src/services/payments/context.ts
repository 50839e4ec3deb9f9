import {SECOND} from '@click-collect/core/rules/durations';
import type {Context} from '../../utils/context';
import type {Feed} from '../../utils/live/feed';
import {openFeed} from '../../utils/live/open';
import {openProvider} from '../../utils/payments/open';
import type {PaymentProvider} from '../../utils/payments/provider';

/** Short enough for a payment to be answered within 5 seconds. */
const PATIENCE_MS = 4 * SECOND;

/** What the services that move money work with. */
export interface MoneyContext extends Context {
    payments: PaymentProvider;
    feed: Feed;
    warn(message: string): void;
}

export async function openMoneyContext(
    context: Context,
    provider: string,
    warn: MoneyContext['warn'],
): Promise<MoneyContext> {
    return {...context, payments: await openProvider(context, provider), feed: openFeed(context), warn};
}

/** Undefined when the provider fails or is slow: the call may or may not have had its effect. Never in a transaction. */
export async function askProvider<T>(
    {payments, warn}: MoneyContext,
    call: (provider: PaymentProvider) => Promise<T>,
): Promise<T | undefined> {
    let timer: NodeJS.Timeout | undefined;
    const timeout = new Promise<never>((_, reject) => {
        timer = setTimeout(() => reject(new Error('no answer in time')), PATIENCE_MS);
    });
    try {
        return await Promise.race([call(payments), timeout]);
    } catch (error) {
        // A provider's error may quote the card.
        warn(`The payment provider failed: ${String(error).replace(/\d/g, '#')}`);
        return undefined;
    } finally {
        clearTimeout(timer);
    }
}
