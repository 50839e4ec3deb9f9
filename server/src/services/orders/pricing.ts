import type {OrderLine, OrderRequest} from '@click-collect/core/entities/order';
import {formatEuros} from '@click-collect/core/rules/money';
import {isSlotOffered} from '@click-collect/core/rules/slots';
import {MINIMUM_ORDER_CENTS, orderTotal, priceLine} from '@click-collect/core/rules/totals';
import {Refusal} from '../../utils/refusal';
import type {Catalogue} from '../catalogue/reading';

/** The lines at today's prices, if the restaurant can take the order exactly as the customer saw it. */
export function priceOrder({restaurant, itemsById}: Catalogue, request: OrderRequest, now: number): OrderLine[] {
    const priced = request.lines.map(line => priceLine(line, itemsById.get(line.item_id)));
    const lines = priced.filter(line => line !== null);
    if (lines.length < priced.length) {
        const item_ids = [...new Set(request.lines.filter((_, index) => !priced[index]).map(line => line.item_id))];
        const message = 'Something in your cart is no longer available. Nothing was charged. Check your cart';
        throw new Refusal('item_unavailable', message, {item_ids});
    }
    const total_cents = orderTotal(lines);
    if (total_cents !== request.expected_total_cents) {
        const message = `The total is now ${formatEuros(total_cents)}. Nothing was charged. Check it and pay again`;
        throw new Refusal('price_changed', message, {total_cents});
    }
    if (total_cents < MINIMUM_ORDER_CENTS) {
        throw new Refusal('below_minimum', `The minimum order is ${formatEuros(MINIMUM_ORDER_CENTS)}`);
    }
    if (!isSlotOffered(restaurant, now, Date.parse(request.pickup_at))) {
        const message = restaurant.paused
            ? 'The restaurant has paused orders. Nothing was charged. Try again later'
            : 'That pickup time is no longer available. Nothing was charged. Pick another';
        throw new Refusal('slot_unavailable', message);
    }
    return lines;
}
