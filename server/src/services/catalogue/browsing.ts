import type {Menu, MenuCategory} from '@click-collect/core/entities/menu';
import type {Point} from '@click-collect/core/entities/place';
import type {SlotsReply} from '@click-collect/core/entities/restaurant';
import {nearestFirst} from '@click-collect/core/rules/distance';
import {SECOND} from '@click-collect/core/rules/durations';
import {offeredSlots} from '@click-collect/core/rules/slots';
import {formatInstant} from '@click-collect/core/rules/zones';
import type {Context} from '../../utils/context';
import {notFound} from '../../utils/refusal';
import type {Caller} from '../accounts/sessions';
import {isCovered} from '../places/coverage';
import {currentDirectory} from './directory';
import {type Catalogue, catalogueAt, restaurantAt, type StoredRestaurant} from './reading';

/** What is said of the time, open or new, changes only on whole seconds. A changed record is a new key. */
function keptForASecond<Key extends object>(make: (key: Key, now: number) => Buffer): typeof make {
    const kept = new WeakMap<Key, {second: number; json: Buffer}>();
    return (key, now) => {
        const second = Math.floor(now / SECOND);
        if (kept.get(key)?.second !== second) {
            kept.set(key, {second, json: make(key, now)});
        }
        return kept.get(key)!.json;
    };
}

const restaurantJson = keptForASecond((restaurant: StoredRestaurant, now) =>
    Buffer.from(JSON.stringify(restaurantAt(restaurant, now))),
);

const COMMA = Buffer.from(',');

/** A `NearbyReply`, already serialised. */
export async function nearbyJson(context: Context, from: Point, radiusKm: number): Promise<Buffer> {
    const covered = await isCovered(context, from);
    const nearby = covered ? nearestFirst(from, (await currentDirectory(context)).active, radiusKm) : [];
    const now = context.clock.now();
    const listed = nearby.flatMap(({item}) => [COMMA, restaurantJson(item, now)]).slice(1);
    return Buffer.concat([Buffer.from(`{"covered":${covered},"restaurants":[`), ...listed, Buffer.from(']}')]);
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

const customerMenuJson = keptForASecond((catalogue: Catalogue, now) => {
    const onSale = catalogue.categories
        .map(category => ({...category, items: category.items.filter(({available}) => available)}))
        .filter(({items}) => items.length > 0);
    return serialise(catalogue, onSale, now);
});

/** The menu, already serialised. Its own staff see sold-out items and empty categories too. */
export async function menuJson(context: Context, caller: Caller, restaurantId: string): Promise<Buffer> {
    const catalogue = await visibleCatalogue(context, caller, restaurantId);
    const now = context.clock.now();
    return caller.restaurant_id === restaurantId
        ? serialise(catalogue, catalogue.categories, now)
        : customerMenuJson(catalogue, now);
}
