import type {CardDetails, CardSummary} from '@click-collect/core/entities/card';

export type Outcome = 'confirmed' | 'declined' | 'pending';

export interface CardToken extends CardSummary {
    token: string;
    exp_month: number;
    exp_year: number;
}

export type ChargedCard = CardDetails | {token: string};

export interface Charge {
    outcome: Outcome;
    /** The provider's own reference. */
    ref: string;
    card: CardSummary | null;
}

/** However often a key is sent, money moves once, and the answer tells where that first request stands. */
export interface Transfer {
    key: string;
    amount_cents: number;
}

/** Money that has moved. A charge and its refund share a key. */
export interface Movement extends Transfer {
    kind: 'charge' | 'refund' | 'payout';
}

/** The server's only way to money. A call that throws or hangs has an unknown outcome, and is asked about again. */
export interface PaymentProvider {
    /** Null when the card is refused. */
    saveCard(card: CardDetails): Promise<CardToken | null>;
    charge(request: Transfer & {card: ChargedCard}): Promise<Charge>;
    /** Null when no charge has come with this key. */
    findCharge(key: string): Promise<Charge | null>;
    refund(request: Transfer & {charge_ref: string}): Promise<Outcome>;
    payOut(request: Transfer & {token: string}): Promise<Outcome>;
    /** The cents paid under a `Billing` reference, or null. */
    verifyPurchase(ref: string): Promise<number | null>;
    /** For the audit. */
    listMovements(): Promise<Movement[]>;
}
