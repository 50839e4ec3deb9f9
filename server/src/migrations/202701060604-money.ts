import type {StoreTypes} from './statements';

export default ({serialKey}: StoreTypes): string[] => [
    `create table orders (
        seq ${serialKey},
        id text not null unique,
        number integer not null,
        user_id text references profiles on delete set null,
        payment_key text unique,
        restaurant_id text not null references restaurants,
        status text not null,
        open integer not null,
        cancel_reason text,
        pickup_at bigint not null,
        pickup_code text not null,
        lines text not null,
        total_cents bigint not null,
        payment_method text not null,
        payment_ref text,
        card_brand text,
        card_last4 text,
        charge_unknown integer not null,
        refund_status text,
        version integer not null,
        created_at bigint not null,
        updated_at bigint not null
    )`,
    `create unique index open_order_codes on orders (pickup_code, restaurant_id) where open = 1`,
    `create unique index open_order_numbers on orders (number, restaurant_id) where open = 1`,
    `create index closed_order_codes on orders (pickup_code, restaurant_id) where open = 0`,
    // For `seq + 0`, see utils/database/paging.ts.
    `create index orders_of_user on orders (user_id, (seq + 0))`,
    `create index open_orders_of_user on orders (user_id, (seq + 0)) where open = 1`,
    `create index boards on orders (restaurant_id, (seq + 0)) where open = 1 and status != 'pending_payment'`,
    `create index unaccepted_orders on orders (pickup_at) where status = 'paid'`,
    `create index unknown_charges on orders (created_at) where charge_unknown = 1`,
    `create index pending_refunds on orders (user_id) where refund_status = 'pending'`,
    `create table order_events (
        seq ${serialKey},
        order_id text not null references orders (id),
        action text not null,
        staff_id text references profiles on delete set null,
        created_at bigint not null
    )`,
    `create index events_of_order on order_events (order_id)`,
    `create index events_of_staff on order_events (staff_id) where staff_id is not null`,
    `create table wallets (
        user_id text primary key references profiles on delete cascade,
        balance_cents bigint not null check (balance_cents >= 0)
    )`,
    `create table ledger (
        seq ${serialKey},
        id text not null,
        user_id text references profiles on delete set null,
        kind text not null,
        amount_cents bigint not null,
        order_id text references orders (id),
        ref text,
        created_at bigint not null,
        unique (order_id, kind)
    )`,
    `create unique index ledger_refs on ledger (ref, kind) where ref is not null`,
    `create index ledger_of_user on ledger (user_id, (seq + 0))`,
    `create table withdrawals (
        id text primary key,
        user_id text references profiles on delete set null,
        idempotency_key text not null,
        amount_cents bigint not null,
        card_token text,
        status text not null,
        created_at bigint not null,
        unique (user_id, idempotency_key)
    )`,
    `create index pending_withdrawals on withdrawals (created_at) where status = 'pending'`,
    `create table cards (
        seq ${serialKey},
        id text not null unique,
        user_id text not null references profiles on delete cascade,
        token text not null,
        brand text not null,
        last4 text not null,
        exp_month integer not null,
        exp_year integer not null,
        unique (user_id, brand, last4, exp_month, exp_year)
    )`,
    `create table money_kind (only_row integer primary key check (only_row = 1), kind text not null)`,
    `create table test_provider_books (
        kind text not null,
        key text not null,
        amount_cents bigint not null,
        brand text not null,
        last4 text not null,
        declined integer not null,
        answer_at bigint,
        primary key (kind, key)
    )`,
];
