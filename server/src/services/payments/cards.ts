import {randomUUID} from 'node:crypto';
import type {CardChoice, CardDetails, SavedCard} from '@click-collect/core/entities/card';
import type {Context} from '../../utils/context';
import type {CardToken, ChargedCard} from '../../utils/payments/provider';
import {notFound, Refusal} from '../../utils/refusal';
import {askProvider, type MoneyContext} from './context';

const SHOWN = ['id', 'brand', 'last4', 'exp_month', 'exp_year'] as const;

export function cardDeclined(consequence = 'Nothing was charged'): Refusal {
    return new Refusal('card_declined', `The card was declined. ${consequence}. Check its details or use another card`);
}

/** Newest first. */
export function listCards({db}: Context, userId: string): Promise<SavedCard[]> {
    return db.selectFrom('cards').select(SHOWN).where('user_id', '=', userId).orderBy('seq', 'desc').execute();
}

/** Null when the card is declined. */
export async function tokenise(context: MoneyContext, details: CardDetails): Promise<CardToken | null> {
    const card = await askProvider(context, provider => provider.saveCard(details));
    if (card === undefined) {
        throw new Refusal('server_error', 'The card could not be checked. Nothing was charged. Try again in a moment');
    }
    return card;
}

export async function saveCard(context: MoneyContext, userId: string, details: CardDetails): Promise<SavedCard> {
    const card = await tokenise(context, details);
    if (!card) {
        throw cardDeclined();
    }
    return storeCard(context, userId, card);
}

/** A card that is saved again keeps its one row. */
export function storeCard({db}: Context, user_id: string, card: CardToken): Promise<SavedCard> {
    const {token, brand, last4, exp_month, exp_year} = card;
    return db
        .insertInto('cards')
        .values({id: randomUUID(), user_id, token, brand, last4, exp_month, exp_year})
        .onConflict(conflict =>
            conflict.columns(['user_id', 'brand', 'last4', 'exp_month', 'exp_year']).doUpdateSet({token}),
        )
        .returning(SHOWN)
        .executeTakeFirstOrThrow();
}

export async function removeCard({db}: Context, userId: string, cardId: string): Promise<void> {
    const {numDeletedRows} = await db
        .deleteFrom('cards')
        .where('id', '=', cardId)
        .where('user_id', '=', userId)
        .executeTakeFirst();
    if (!numDeletedRows) {
        throw notFound('card');
    }
}

/** Undefined for a saved card that is gone, or somebody else's. */
export async function chosenCard({db}: Context, userId: string, choice: CardChoice): Promise<ChargedCard | undefined> {
    return (
        choice.card ??
        db
            .selectFrom('cards')
            .select('token')
            .where('id', '=', choice.card_id ?? '')
            .where('user_id', '=', userId)
            .executeTakeFirst()
    );
}

export function cardGone(): Refusal {
    return new Refusal('not_found', 'That card is no longer saved. Nothing was charged. Choose another card');
}
