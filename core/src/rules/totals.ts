import type {MenuItem} from '../entities/menu';
import type {OrderLine, RequestedLine} from '../entities/order';

export const MINIMUM_ORDER_CENTS = 100;

export function lineTotal({unit_cents, options, qty}: OrderLine): number {
    return options.reduce((sum, option) => sum + option.extra_cents, unit_cents) * qty;
}

export function orderTotal(lines: readonly OrderLine[]): number {
    return lines.reduce((sum, line) => sum + lineTotal(line), 0);
}

/** Prices a line from the item as it now stands. Null when the item, or a chosen option, is no longer offered. */
export function priceLine({qty, option_ids}: RequestedLine, item: MenuItem | undefined): OrderLine | null {
    if (!item?.available) {
        return null;
    }
    const options = item.options
        .filter(option => option_ids.includes(option.id))
        .map(({id, label, extra_cents}) => ({id, label, extra_cents}));
    if (options.length !== option_ids.length) {
        return null;
    }
    return {
        item_id: item.id,
        name_snapshot: item.name,
        unit_cents: item.price_cents,
        qty,
        option_ids: options.map(option => option.id),
        options,
    };
}
