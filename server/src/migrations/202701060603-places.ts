export default (): string[] => [
    `create table area_towns (
        code text primary key,
        name text not null,
        postcodes text not null,
        boundary text
    )`,
    `create table area_districts (
        town_code text not null references area_towns,
        folded_name text not null,
        name text not null,
        lat double precision,
        lng double precision,
        primary key (town_code, folded_name)
    )`,
    `create table town_centres (
        code text primary key,
        lat double precision not null,
        lng double precision not null
    )`,
    `create table area_revision (revision integer not null)`,
    `insert into area_revision (revision) values (0)`,
];
