import {startSweeper} from '../../services/orders/sweeper';
import {openMoneyContext} from '../../services/payments/context';
import {isMissingReference} from '../../utils/database/errors';
import {recordMoneyKind} from '../../utils/payments/open';
import {invalid, Refusal} from '../../utils/refusal';
import type {Routes} from '../plugin';
import {liveRoutes} from './live';
import {orderRoutes} from './orders';
import {walletRoutes} from './wallet';

export const orderingRoutes: Routes = async (app, options) => {
    const {db, settings} = options.context;
    if (!settings.PAYMENTS) {
        throw invalid(
            'No payment provider is named. Set PAYMENTS to the path of a module that exports a PaymentProvider, ' +
                'or to "test", which moves no money and gives wallet credit away',
        );
    }
    const context = await openMoneyContext(options.context, settings.PAYMENTS, message => app.log.warn(message));
    await recordMoneyKind(db, settings.PAYMENTS);

    let stopSweeper: (() => Promise<void>) | undefined;
    app.addHook('onReady', async () => {
        await context.feed.listen();
        stopSweeper = startSweeper(context);
    });
    app.addHook('preClose', async () => stopSweeper?.());
    app.addHook('onClose', () => context.feed.close());

    app.setErrorHandler(error => {
        // The only row that can vanish under a payment is the caller's own profile.
        throw isMissingReference(error) ? new Refusal('unauthorized', 'Please sign in') : error;
    });
    for (const routes of [orderRoutes, walletRoutes, liveRoutes]) {
        await app.register(routes, {context});
    }
};
