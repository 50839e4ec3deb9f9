import type {CardDetails} from '@click-collect/core/entities/card';
import {SECOND} from '@click-collect/core/rules/durations';
import type {Context} from '../context';
import type {Tables} from '../database/tables';
import type {CardToken, Charge, ChargedCard, Movement, Outcome, PaymentProvider, Transfer} from './provider';

type Entry = Tables['test_provider_books'];

/** Any other card is declined. A null wait is never over. */
const GOOD_CARDS = [
    {number: '4242424242424242', wait: 0},
    {number: '5555555555554444', wait: 0},
    {number: '4000000000000259', wait: 20 * SECOND},
    {number: '4000000000000341', wait: null},
];

const BRANDS: Record<string, string> = {'4': 'Visa', '5': 'Mastercard'};

/** A token holds the last four digits and the expiry, which is enough to tell the good cards apart. */
function detailsOf(card: ChargedCard): Omit<CardDetails, 'cvc'> {
    if ('number' in card) {
        return card;
    }
    const [, last4, month, year] = card.token.split('-');
    const number = GOOD_CARDS.find(good => good.number.slice(-4) === last4)?.number ?? '';
    return {number, exp_month: Number(month), exp_year: Number(year)};
}

/** Moves no money. It writes its books outside the server's transactions, as a real provider would. */
export class TestProvider implements PaymentProvider {
    constructor(private readonly context: Context) {}

    async saveCard(card: CardDetails): Promise<CardToken | null> {
        const {declined, brand, last4} = this.judge(card);
        const {exp_month, exp_year} = card;
        return declined ? null : {token: `test-${last4}-${exp_month}-${exp_year}`, brand, last4, exp_month, exp_year};
    }

    async charge({card, ...transfer}: Transfer & {card: ChargedCard}): Promise<Charge> {
        return this.asCharge(await this.enter({kind: 'charge', ...transfer, ...this.judge(card)}));
    }

    async findCharge(key: string): Promise<Charge | null> {
        const entry = await this.find('charge', key);
        return entry ? this.asCharge(entry) : null;
    }

    async refund({key, amount_cents}: Transfer): Promise<Outcome> {
        const charge = await this.find('charge', key);
        if (!charge || this.outcomeOf(charge) !== 'confirmed' || amount_cents > charge.amount_cents) {
            return 'declined';
        }
        await this.enter({...charge, kind: 'refund', amount_cents, answer_at: 0});
        return 'confirmed';
    }

    async payOut({token, ...transfer}: Transfer & {token: string}): Promise<Outcome> {
        return this.outcomeOf(await this.enter({kind: 'payout', ...transfer, ...this.judge({token})}));
    }

    async verifyPurchase(ref: string): Promise<number | null> {
        const cents = /^local-([1-9]\d{0,8})-./s.exec(ref)?.[1];
        return cents ? Number(cents) : null;
    }

    async listMovements(): Promise<Movement[]> {
        const entries = await this.context.db.selectFrom('test_provider_books').selectAll().execute();
        return entries.filter(entry => this.outcomeOf(entry) === 'confirmed');
    }

    private judge(card: ChargedCard): Omit<Entry, keyof Movement> {
        const {number, exp_month, exp_year} = detailsOf(card);
        const now = this.context.clock.now();
        const good = now < Date.UTC(exp_year, exp_month) && GOOD_CARDS.find(known => known.number === number);
        const wait = good ? good.wait : 0;
        return {
            brand: BRANDS[number.charAt(0)] ?? 'Card',
            last4: number.slice(-4),
            declined: good ? 0 : 1,
            answer_at: wait && now + wait,
        };
    }

    private outcomeOf({declined, answer_at}: Entry): Outcome {
        if (answer_at === null || answer_at > this.context.clock.now()) {
            return 'pending';
        }
        return declined ? 'declined' : 'confirmed';
    }

    private asCharge(entry: Entry): Charge {
        return {
            outcome: this.outcomeOf(entry),
            ref: `test-${entry.key}`,
            card: {brand: entry.brand, last4: entry.last4},
        };
    }

    /** An answer once given stands, also in a process whose clock is behind. */
    private async find(kind: Entry['kind'], key: string): Promise<Entry | undefined> {
        const {db} = this.context;
        const entry = await db
            .selectFrom('test_provider_books')
            .selectAll()
            .where(eb => eb.and({kind, key}))
            .executeTakeFirst();
        if (entry?.answer_at && this.outcomeOf(entry) !== 'pending') {
            await db
                .updateTable('test_provider_books')
                .set({answer_at: 0})
                .where(eb => eb.and({kind, key}))
                .execute();
        }
        return entry;
    }

    /** Gives the first entry made under the key. */
    private async enter(entry: Entry): Promise<Entry> {
        const entered = await this.context.db
            .insertInto('test_provider_books')
            .values(entry)
            .onConflict(conflict => conflict.doNothing())
            .returningAll()
            .executeTakeFirst();
        return entered ?? (await this.find(entry.kind, entry.key))!;
    }
}
