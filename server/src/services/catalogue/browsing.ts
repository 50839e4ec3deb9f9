import type {Menu, MenuCategory} from '@click-collect/core/entities/menu';
import type {Point} from '@click-collect/core/entities/place';
import type {NearbyReply, SlotsReply} from '@click-collect/core/entities/restaurant';
import {nearestFirst} from '@click-collect/core/rules/distance';
import {SECOND} from '@click-collect/core/rules/durations';
import {offeredSlots} from '@click-collect/core/rules/slots';
import {formatInstant} from '@click-collect/core/rules/zones';
import type {Context} from '../../utils/context';
import {notFound} from '../../utils/refusal';
import type {Caller} from '../accounts/sessions';
import {isCovered} from '../places/coverage';
import {currentDirectory} from './directory';
import {type Catalogue, catalogueAt, restaurantAt} from './reading';

export async function nearbyRestaurants(context: Context, from: Point, radiusKm: number): Promise<NearbyReply> {
    const covered = await isCovered(context, from);
    const nearby = covered ? nearestFirst(from, (await currentDirectory(context)).active, radiusKm) : [];
    const now = context.clock.now();
    return {covered, restaurants: nearby.map(({item}) => restaurantAt(item, now))};
}

/** An inactive restaurant exists only for its own staff. */
export async function visibleCatalogue(context: Context, caller: Caller, restaurantId: string): Promise<Catalogue> {
    const revision = (await currentDirectory(context)).revisions.get(restaurantId);
    const catalogue = revision && (await catalogueAt(context, restaurantId, revision));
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

function serialise({restaurant}: Catalogue, categories: MenuCategory[], now: number): Buffer {
    return Buffer.from(JSON.stringify({restaurant: restaurantAt(restaurant, now), categories} satisfies Menu));
}

// What a menu says of the time, open or new, changes only on whole seconds.
const customerMenus = new WeakMap<Catalogue, {second: number; json: Buffer}>();

/** The menu, already serialised. Its own staff see sold-out items and empty categories too. */
export async function menuJson(context: Context, caller: Caller, restaurantId: string): Promise<Buffer> {
    const catalogue = await visibleCatalogue(context, caller, restaurantId);
    const now = context.clock.now();
    if (caller.restaurant_id === restaurantId) {
        return serialise(catalogue, catalogue.categories, now);
    }
    const second = Math.floor(now / SECOND);
    let cached = customerMenus.get(catalogue);
    if (cached?.second !== second) {
        const onSale = catalogue.categories
            .map(category => ({...category, items: category.items.filter(({available}) => available)}))
            .filter(({items}) => items.length > 0);
        cached = {second, json: serialise(catalogue, onSale, now)};
        customerMenus.set(catalogue, cached);
    }
    return cached.json;
}
