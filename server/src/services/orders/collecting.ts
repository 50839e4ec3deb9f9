import {HOUR, MINUTE} from '@click-collect/core/rules/durations';
import {CODE_ALPHABET} from '@click-collect/core/rules/pickupCode';
import {wasPaid} from '@click-collect/core/rules/orderStates';
import type {Context} from '../../utils/context';
import {Refusal} from '../../utils/refusal';
import type {Caller} from '../accounts/sessions';
import type {MoneyContext} from '../payments/context';
import {countAttempt, forgiveAttempt, scaledLimit} from '../throttle';
import {applyAction, cannotApply} from './actions';
import {IS_CLOSED, IS_OPEN, type OrderRow, readOrderAs, selectOrders} from './records';

const WRONG_CODES_A_MINUTE = 20;

/** After this, the code of a closed order is only a wrong code. */
const CODE_MEMORY_MS = 24 * HOUR;

async function findByCode({db, clock}: Context, staff: Caller, code: string): Promise<OrderRow | undefined> {
    if ([...code].some(character => !CODE_ALPHABET.includes(character))) {
        return undefined;
    }
    const withCode = selectOrders(db)
        .where('pickup_code', '=', code)
        .where('orders.restaurant_id', '=', staff.restaurant_id);
    const lately = withCode.where(IS_CLOSED).where('updated_at', '>', clock.now() - CODE_MEMORY_MS);
    const order =
        (await withCode.where(IS_OPEN).executeTakeFirst()) ??
        (await lately.orderBy('updated_at', 'desc').executeTakeFirst());
    return order && wasPaid(order) ? order : undefined;
}

/** Without an id, the code alone finds the order. */
export async function collectOrder(context: MoneyContext, staff: Caller, code: string, id?: string): Promise<OrderRow> {
    const order = await (id ? readOrderAs(context, staff, id) : findByCode(context, staff, code));
    const limit = scaledLimit(context, `pickup-code ${staff.id}`, WRONG_CODES_A_MINUTE, MINUTE);
    await countAttempt(context, limit);
    if (order?.pickup_code !== code) {
        throw new Refusal('code_mismatch', 'Code does not match');
    }
    await forgiveAttempt(context, limit);
    return applyAction(context, order, 'collect', staff);
}

/** For a customer whose phone is dead. The order's trail records who asked. */
export async function revealCode(context: Context, staff: Caller, orderId: string): Promise<string> {
    const {status, pickup_code} = await readOrderAs(context, staff, orderId);
    if (status !== 'ready') {
        throw cannotApply('collect', status);
    }
    await context.db
        .insertInto('order_events')
        .values({order_id: orderId, action: 'code_revealed', staff_id: staff.id, created_at: context.clock.now()})
        .execute();
    return pickup_code;
}
