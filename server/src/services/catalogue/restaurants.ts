import type {Restaurant, RestaurantChange} from '@click-collect/core/entities/restaurant';
import {type Selectable, sql, type Updateable} from 'kysely';
import type {Context} from '../../utils/context';
import type {Database, Tables} from '../../utils/database/tables';
import {notFound} from '../../utils/refusal';
import type {Caller} from '../accounts/sessions';
import {nameKey} from './names';
import {restaurantAt, restaurantFromRow} from './reading';

export type RestaurantRow = Selectable<Tables['restaurants']>;

/** Every change to a restaurant or its menu starts here: it outdates the caches, and makes other editors wait. */
export function revise(
    db: Database,
    restaurantId: string,
    change: Updateable<Tables['restaurants']> = {},
): Promise<RestaurantRow> {
    return db
        .updateTable('restaurants')
        .set({...change, revision: sql`revision + 1`})
        .where('id', '=', restaurantId)
        .returningAll()
        .executeTakeFirstOrThrow();
}

export function requireOwnRestaurant(caller: Caller, restaurantId: string): void {
    if (caller.restaurant_id !== restaurantId) {
        throw notFound('restaurant');
    }
}

export async function changeRestaurant(
    {db, clock}: Context,
    caller: Caller,
    restaurantId: string,
    {paused, hours, lead_time_min}: RestaurantChange,
): Promise<Restaurant> {
    requireOwnRestaurant(caller, restaurantId);
    const row = await revise(db, restaurantId, {
        lead_time_min,
        paused: paused === undefined ? undefined : Number(paused),
        hours: hours && JSON.stringify(hours),
    });
    return restaurantAt(restaurantFromRow(row), clock.now());
}

/** Keyed by `nameKey` of the operator's ref. */
export async function restaurantsByRef(db: Database): Promise<Map<string, RestaurantRow>> {
    const rows = await db.selectFrom('restaurants').selectAll().orderBy('ref').execute();
    return new Map(rows.map(row => [nameKey(row.ref), row]));
}

export async function restaurantWithRef(db: Database, ref: string): Promise<RestaurantRow> {
    const row = (await restaurantsByRef(db)).get(nameKey(ref));
    if (!row) {
        throw notFound(`restaurant: ${ref}. "restaurant list" shows their refs`);
    }
    return row;
}
