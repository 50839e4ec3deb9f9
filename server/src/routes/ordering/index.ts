import {startSweeper} from '../../services/orders/sweeper';
import {openFeed} from '../../utils/live/open';
import {openProvider, recordMoneyKind} from '../../utils/payments/open';
import {invalid} from '../../utils/refusal';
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
    const context = {
        ...options.context,
        payments: await openProvider(options.context, settings.PAYMENTS),
        feed: openFeed(options.context),
        warn: (message: string) => app.log.warn(message),
    };
    await recordMoneyKind(db, settings.PAYMENTS);

    let stopSweeper: (() => Promise<void>) | undefined;
    app.addHook('onReady', async () => {
        await context.feed.listen();
        stopSweeper = startSweeper(context);
    });
    app.addHook('preClose', async () => stopSweeper?.());
    app.addHook('onClose', () => context.feed.close());

    for (const routes of [orderRoutes, walletRoutes, liveRoutes]) {
        await app.register(routes, {context});
    }
};
