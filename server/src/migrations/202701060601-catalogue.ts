export default (): string[] => [
    `create table restaurants (
        id text primary key,
        ref text not null unique,
        name text not null,
        cuisine_tags text not null,
        address text not null,
        town text not null,
        lat double precision not null,
        lng double precision not null,
        phone text,
        phone_visible integer not null,
        timezone text not null,
        hours text not null,
        lead_time_min integer not null check (lead_time_min between 5 and 90),
        paused integer not null default 0,
        active integer not null default 1,
        revision integer not null default 1,
        created_at bigint not null
    )`,
    `create table menu_categories (
        id text primary key,
        restaurant_id text not null references restaurants,
        name text not null,
        position integer not null,
        archived integer not null default 0
    )`,
    `create index menu_categories_of_restaurant on menu_categories (restaurant_id)`,
    `create table menu_items (
        id text primary key,
        category_id text not null references menu_categories,
        name text not null,
        description text not null,
        price_cents integer not null check (price_cents >= 0),
        photo_url text,
        available integer not null default 1,
        position integer not null,
        archived integer not null default 0
    )`,
    `create index menu_items_of_category on menu_items (category_id)`,
    `create table item_options (
        id text primary key,
        item_id text not null references menu_items,
        label text not null,
        extra_cents integer not null check (extra_cents >= 0),
        position integer not null
    )`,
    `create index item_options_of_item on item_options (item_id)`,
];
