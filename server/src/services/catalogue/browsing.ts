import type {Menu} from '@click-collect/core/entities/menu';
import type {Point} from '@click-collect/core/entities/place';
import type {NearbyReply, SlotsReply} from '@click-collect/core/entities/restaurant';
import {nearestFirst} from '@click-collect/core/rules/distance';
import {offeredSlots} from '@click-collect/core/rules/slots';
import {formatInstant} from '@click-collect/core/rules/zones';
import type {Context} from '../../utils/context';
import {notFound} from '../../utils/refusal';
import type {Caller} from '../accounts/sessions';
import {isCovered} from '../places/coverage';
import {type Catalogue, findCatalogue, restaurantAt, restaurantFromRow} from './reading';

export async function nearbyRestaurants(context: Context, from: Point, radiusKm: number): Promise<NearbyReply> {
    if (!(await isCovered(context, from))) {
        return {covered: false, restaurants: []};
    }
    const rows = await context.db
        .selectFrom('restaurants')
        .selectAll()
        .where('active', '=', 1)
        .orderBy('ref')
        .execute();
    const now = context.clock.now();
    const restaurants = nearestFirst(from, rows, radiusKm).map(({item}) => restaurantAt(restaurantFromRow(item), now));
    return {covered: true, restaurants};
}

/** An inactive restaurant exists only for its own staff. */
export async function visibleCatalogue(context: Context, caller: Caller, restaurantId: string): Promise<Catalogue> {
    const catalogue = await findCatalogue(context, restaurantId);
    if (!catalogue || !(catalogue.restaurant.active || caller.restaurant_id === restaurantId)) {
        throw notFound('restaurant');
    }
    return catalogue;
}

export async function slotsOf(context: Context, caller: Caller, restaurantId: string): Promise<SlotsReply> {
    const {restaurant} = await visibleCatalogue(context, caller, restaurantId);
    const now = context.clock.now();
    const local = (instant: number): string => formatInstant(restaurant.timezone, instant);
    return {slots: offeredSlots(restaurant, now).map(local), paused: restaurant.paused, now: local(now)};
}

const customerMenus = new WeakMap<Catalogue, {open_now: boolean; is_new: boolean; json: Buffer}>();

function asJson(menu: Menu): Buffer {
    return Buffer.from(JSON.stringify(menu));
}

/** The menu, already serialised. Its own staff see sold-out items and empty categories too. */
export async function menuJson(context: Context, caller: Caller, restaurantId: string): Promise<Buffer> {
    const catalogue = await visibleCatalogue(context, caller, restaurantId);
    const restaurant = restaurantAt(catalogue.restaurant, context.clock.now());
    if (caller.restaurant_id === restaurantId) {
        return asJson({restaurant, categories: catalogue.categories});
    }
    const {open_now, is_new} = restaurant;
    const cached = customerMenus.get(catalogue);
    if (cached?.open_now === open_now && cached.is_new === is_new) {
        return cached.json;
    }
    const categories = catalogue.categories
        .map(category => ({...category, items: category.items.filter(({available}) => available)}))
        .filter(({items}) => items.length > 0);
    const json = asJson({restaurant, categories});
    customerMenus.set(catalogue, {open_now, is_new, json});
    return json;
}
