import type {Generated} from 'kysely';

export interface CatalogueTables {
    restaurants: {
        id: string;
        /** The operator's own key. */
        ref: string;
        name: string;
        /** JSON: `string[]`. */
        cuisine_tags: string;
        address: string;
        town: string;
        lat: number;
        lng: number;
        phone: string | null;
        phone_visible: number;
        timezone: string;
        /** JSON: `OpeningRange[]`. */
        hours: string;
        lead_time_min: number;
        paused: Generated<number>;
        active: Generated<number>;
        /** Raised in the same transaction as any change to the restaurant or its menu; caches are checked against it. */
        revision: Generated<number>;
        created_at: number;
    };
    menu_categories: {id: string; restaurant_id: string; name: string; position: number; archived: Generated<number>};
    menu_items: {
        id: string;
        category_id: string;
        name: string;
        description: string;
        price_cents: number;
        photo_url: string | null;
        available: Generated<number>;
        position: number;
        archived: Generated<number>;
    };
    item_options: {id: string; item_id: string; label: string; extra_cents: number; position: number};
    favourites: {user_id: string; restaurant_id: string; created_at: number};
}
