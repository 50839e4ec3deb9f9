import type {MenuCategory, MenuItem} from '@click-collect/core/entities/menu';
import type {Restaurant} from '@click-collect/core/entities/restaurant';
import {DAY} from '@click-collect/core/rules/durations';
import {isOpenNow} from '@click-collect/core/rules/slots';
import {formatInstant} from '@click-collect/core/rules/zones';
import type {Selectable} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {Context} from '../../utils/context';
import type {Database, Tables} from '../../utils/database/tables';

const NEW_FOR_MS = 30 * DAY;

/** A restaurant, less what depends on the time. */
export type StoredRestaurant = Omit<Restaurant, 'open_now' | 'is_new'>;

/** A restaurant and its whole menu, sold-out items included, at one revision. */
export interface Catalogue {
    revision: number;
    restaurant: StoredRestaurant;
    categories: MenuCategory[];
    itemsById: ReadonlyMap<string, MenuItem>;
}

export function restaurantFromRow(row: Selectable<Tables['restaurants']>): StoredRestaurant {
    const {ref, revision, phone, ...shown} = row;
    return {
        ...shown,
        cuisine_tags: JSON.parse(row.cuisine_tags),
        hours: JSON.parse(row.hours),
        phone_visible: row.phone_visible === 1,
        ...(row.phone_visible === 1 && phone ? {phone} : {}),
        paused: row.paused === 1,
        active: row.active === 1,
        created_at: formatInstant(row.timezone, row.created_at),
    };
}

export function restaurantAt(restaurant: StoredRestaurant, now: number): Restaurant {
    const is_new = now - Date.parse(restaurant.created_at) <= NEW_FOR_MS;
    return {...restaurant, open_now: isOpenNow(restaurant, now), is_new};
}

/** One statement, so that it sees one state of the menu. */
export async function readCategories(db: Database, restaurant_id: string): Promise<MenuCategory[]> {
    const rows = await db
        .selectFrom('menu_categories as c')
        .leftJoin('menu_items as i', join => join.onRef('i.category_id', '=', 'c.id').on('i.archived', '=', 0))
        .leftJoin('item_options as o', 'o.item_id', 'i.id')
        .select(['c.id as category_id', 'c.name as category', 'c.position', 'i.id as item_id', 'i.name'])
        .select(['description', 'price_cents', 'photo_url', 'available', 'o.id as option_id', 'label', 'extra_cents'])
        .where('c.restaurant_id', '=', restaurant_id)
        .where('c.archived', '=', 0)
        .orderBy('c.position')
        .orderBy('c.id')
        .orderBy('i.position')
        .orderBy('i.id')
        .orderBy('o.position')
        .execute();
    const categories: MenuCategory[] = [];
    for (const {category_id, category, position, item_id, option_id, ...row} of rows) {
        if (categories.at(-1)?.id !== category_id) {
            categories.push({id: category_id, restaurant_id, name: category, position, items: []});
        }
        const {items} = categories.at(-1)!;
        if (item_id && items.at(-1)?.id !== item_id) {
            items.push({
                id: item_id,
                category_id,
                name: row.name!,
                description: row.description!,
                price_cents: row.price_cents!,
                photo_url: row.photo_url,
                available: row.available === 1,
                options: [],
            });
        }
        if (item_id && option_id) {
            items.at(-1)!.options.push({id: option_id, item_id, label: row.label!, extra_cents: row.extra_cents!});
        }
    }
    return categories;
}

const catalogues = new LRUCache<string, Catalogue>({max: 1000});

/**
 * The catalogue as of a revision that the caller has just read from the database, which keeps every process's cache
 * exact. Not for use inside a transaction that changes the catalogue: a rollback would leave its work cached.
 */
export async function catalogueAt({db}: Context, restaurantId: string, revision: number): Promise<Catalogue> {
    const cached = catalogues.get(restaurantId);
    if (cached?.revision === revision) {
        return cached;
    }
    const row = await db.selectFrom('restaurants').selectAll().where('id', '=', restaurantId).executeTakeFirstOrThrow();
    const categories = await readCategories(db, restaurantId);
    const itemsById = new Map(categories.flatMap(({items}) => items.map(item => [item.id, item])));
    const catalogue = {revision: row.revision, restaurant: restaurantFromRow(row), categories, itemsById};
    catalogues.set(restaurantId, catalogue);
    return catalogue;
}
