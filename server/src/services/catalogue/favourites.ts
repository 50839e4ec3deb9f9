import type {Restaurant} from '@click-collect/core/entities/restaurant';
import type {Context} from '../../utils/context';
import type {Caller} from '../accounts/sessions';
import {visibleCatalogue} from './browsing';
import {restaurantAt, restaurantFromRow} from './reading';

export async function favouritesOf({db, clock}: Context, caller: Caller): Promise<Restaurant[]> {
    const rows = await db
        .selectFrom('favourites')
        .innerJoin('restaurants', 'restaurants.id', 'favourites.restaurant_id')
        .selectAll('restaurants')
        .where('user_id', '=', caller.id)
        .where('active', '=', 1)
        .orderBy('favourites.created_at', 'desc')
        .execute();
    return rows.map(row => restaurantAt(restaurantFromRow(row), clock.now()));
}

export async function addFavourite(context: Context, caller: Caller, restaurant_id: string): Promise<void> {
    await visibleCatalogue(context, caller, restaurant_id);
    await context.db
        .insertInto('favourites')
        .values({user_id: caller.id, restaurant_id, created_at: context.clock.now()})
        .onConflict(conflict => conflict.doNothing())
        .execute();
}

export async function removeFavourite({db}: Context, caller: Caller, restaurantId: string): Promise<void> {
    await db
        .deleteFrom('favourites')
        .where('user_id', '=', caller.id)
        .where('restaurant_id', '=', restaurantId)
        .execute();
}
