import {randomInt} from 'node:crypto';
import type {OrderLine, OrderRequest} from '@click-collect/core/entities/order';
import {CODE_ALPHABET, CODE_LENGTH} from '@click-collect/core/rules/pickupCode';
import {sql} from 'kysely';
import {v7 as timeOrderedId} from 'uuid';
import type {Context} from '../../utils/context';
import {precompile} from '../../utils/database/precompile';
import {IS_OPEN, type StoredOrder} from './records';

type Draft = Omit<StoredOrder, 'seq' | 'number'>;

/** The order takes the first of three random numbers that is free, so that no counter makes orders queue. */
const insertDraft = precompile((db, draft: Draft & {short: number; longer: number; longest: number}) => {
    const {id, user_id, idempotency_key, restaurant_id, status, pickup_at, pickup_code, lines, total_cents} = draft;
    const {payment_method, charge_unknown, open, version, created_at, updated_at, short, longer, longest} = draft;
    const isFree = (number: number) =>
        sql`not exists (select 1 from orders where number = ${number} and restaurant_id = ${restaurant_id} and ${IS_OPEN})`;
    return db
        .insertInto('orders')
        .values({
            ...{id, user_id, idempotency_key, restaurant_id, status, pickup_at, pickup_code, lines, total_cents},
            ...{payment_method, charge_unknown, open, version, created_at, updated_at},
            number: sql`case when ${isFree(short)} then ${short} when ${isFree(longer)} then ${longer}
                else cast(${longest} as integer) end`,
        })
        .onConflict(conflict => conflict.doNothing())
        .returning(['seq', 'number']);
});

function randomCode(): string {
    return Array.from({length: CODE_LENGTH}, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

function randomNumber(digits: number): number {
    return randomInt(10 ** (digits - 1), 10 ** digits);
}

/** Undefined when the key, the code or the number turns out to be taken. */
export async function insertOrder(
    {db, clock}: Context,
    owner: {user_id: string; idempotency_key: string},
    request: OrderRequest,
    lines: OrderLine[],
): Promise<StoredOrder | undefined> {
    const now = clock.now();
    const byCard = request.payment.method === 'card';
    const draft: Draft = {
        id: timeOrderedId(),
        user_id: owner.user_id,
        idempotency_key: owner.idempotency_key,
        restaurant_id: request.restaurant_id,
        status: byCard ? 'pending_payment' : 'paid',
        open: 1,
        cancel_reason: null,
        pickup_at: Date.parse(request.pickup_at),
        pickup_code: randomCode(),
        lines: JSON.stringify(lines),
        total_cents: request.expected_total_cents,
        payment_method: request.payment.method,
        payment_ref: null,
        card_brand: null,
        card_last4: null,
        charge_unknown: Number(byCard),
        refund_status: null,
        version: 1,
        created_at: now,
        updated_at: now,
    };
    const numbers = {short: randomNumber(3), longer: randomNumber(4), longest: randomNumber(7)};
    const [inserted] = await insertDraft(db, {...draft, ...numbers});
    return inserted && {...draft, ...inserted};
}
