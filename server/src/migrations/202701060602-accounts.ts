export default (): string[] => [
    `create table profiles (
        id text primary key,
        email text not null unique,
        display_name text not null,
        role text not null check (role in ('customer', 'staff', 'admin')),
        restaurant_id text references restaurants,
        password_hash text,
        email_proven integer not null,
        created_at bigint not null,
        check ((role = 'staff') = (restaurant_id is not null))
    )`,
    `create table sessions (
        token_hash text primary key,
        user_id text not null references profiles on delete cascade,
        push_token text,
        created_at bigint not null
    )`,
    `create index sessions_of_user on sessions (user_id)`,
    `create table magic_links (
        token_hash text primary key,
        user_id text not null references profiles on delete cascade,
        expires_at bigint not null
    )`,
    `create table attempts (
        key_hash text primary key,
        used integer not null,
        expires_at bigint not null
    )`,
    `create index attempts_by_expiry on attempts (expires_at)`,
    `create table favourites (
        user_id text not null references profiles on delete cascade,
        restaurant_id text not null references restaurants,
        created_at bigint not null,
        primary key (user_id, restaurant_id)
    )`,
];
