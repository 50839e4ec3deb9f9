import type {Point} from '@click-collect/core/entities/place';
import type {MultiPolygon} from 'geojson';
import type {Context} from '../../utils/context';
import type {Database} from '../../utils/database/tables';
import {type Town, townList} from '../../utils/townList';

export interface AreaTown extends Town {
    centre: Point;
    /** The town's own centre is not known. */
    borrowedCentre: boolean;
    boundary: MultiPolygon | null;
}

export interface District {
    name: string;
    town: AreaTown;
    centre: Point;
}

export interface Area {
    /** By code, in the order of their names. */
    towns: Map<string, AreaTown>;
    districts: District[];
    /** Of any town, covered or not. An imported centre replaces the bundled one. */
    centreOf(town: Town): Point | null;
}

function meanOf(points: (Point | null)[]): Point | undefined {
    const known = points.filter(point => point !== null);
    const mean = (axis: keyof Point): number =>
        Number((known.reduce((sum, point) => sum + point[axis], 0) / known.length).toFixed(5));
    return known.length ? {lat: mean('lat'), lng: mean('lng')} : undefined;
}

export function borrowCentre(town: Town, covered: Town[], centreOf: Area['centreOf']): Point | undefined {
    const department = townList().communes.filter(other => other.department === town.department);
    const sharesPostcode = (other: Town): boolean => other.postcodes.some(code => town.postcodes.includes(code));
    return [covered.filter(sharesPostcode), department.filter(sharesPostcode), covered, department]
        .map(lenders => meanOf(lenders.map(centreOf)))
        .find(Boolean);
}

/** For the two or three islands where no town at all has a known centre, until the operator imports one. */
const NOWHERE: Point = {lat: 0, lng: 0};

export async function readArea(db: Database): Promise<Area> {
    const townRows = await db.selectFrom('area_towns').selectAll().execute();
    const districtRows = await db.selectFrom('area_districts').selectAll().orderBy('folded_name').execute();
    const centreRows = await db.selectFrom('town_centres').selectAll().execute();

    const imported = new Map(centreRows.map(({code, ...centre}) => [code, centre]));
    const centreOf: Area['centreOf'] = town => imported.get(town.code) ?? town.centre;
    const covered = townRows
        .sort((a, b) => a.name.localeCompare(b.name, 'fr'))
        .map(({code, name, postcodes, boundary}) => ({
            ...(townList().byCode.get(code) ?? {department: null, population: 0, centre: null}),
            code,
            name,
            postcodes: JSON.parse(postcodes) as string[],
            boundary: boundary === null ? null : (JSON.parse(boundary) as MultiPolygon),
        }));
    const towns = new Map(
        covered.map((town): [string, AreaTown] => [
            town.code,
            {
                ...town,
                centre: centreOf(town) ?? borrowCentre(town, covered, centreOf) ?? NOWHERE,
                borrowedCentre: !centreOf(town),
            },
        ]),
    );
    const districts = districtRows.flatMap(({town_code, name, lat, lng}) => {
        const town = towns.get(town_code);
        return town ? [{name, town, centre: lat === null || lng === null ? town.centre : {lat, lng}}] : [];
    });
    return {towns, districts, centreOf};
}

const cache = new WeakMap<Database, {revision: number; area: Area}>();

/** The area as it now stands. It is the same object until somebody, in any process, changes the area. */
export async function currentArea({db}: Context): Promise<Area> {
    const {revision} = await db.selectFrom('area_revision').select('revision').executeTakeFirstOrThrow();
    let cached = cache.get(db);
    if (cached?.revision !== revision) {
        cached = {revision, area: await readArea(db)};
        cache.set(db, cached);
    }
    return cached.area;
}

/** Makes `derive` run once for each state of the area. */
export function perArea<T>(derive: (area: Area) => T): (area: Area) => T {
    const derived = new WeakMap<Area, T>();
    return area => {
        if (!derived.has(area)) {
            derived.set(area, derive(area));
        }
        return derived.get(area)!;
    };
}

/** All or nothing. Raising the revision first also makes concurrent changes wait their turn. */
export async function changeArea<T>({db}: Context, change: (db: Database, area: Area) => Promise<T>): Promise<T> {
    const run = async (transaction: Database): Promise<T> => {
        await transaction
            .updateTable('area_revision')
            .set(row => ({revision: row('revision', '+', 1)}))
            .execute();
        return change(transaction, await readArea(transaction));
    };
    return db.isTransaction ? run(db) : db.transaction().execute(run);
}

export async function coverTown(db: Database, {code, name, postcodes}: Town): Promise<void> {
    const row = {name, postcodes: JSON.stringify(postcodes)};
    await db
        .insertInto('area_towns')
        .values({code, ...row})
        .onConflict(conflict => conflict.column('code').doUpdateSet(row))
        .execute();
}
