import type {CoveredTown, Point} from '@click-collect/core/entities/place';
import {distanceKm} from '@click-collect/core/rules/distance';
import {foldPlaceText} from '@click-collect/core/rules/placeText';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import type {Context} from '../../utils/context';
import {townList} from '../../utils/townList';
import {type Area, currentArea, perArea} from './areaStore';

/** Without a boundary, a town serves no position further than this from its centre. */
const REACH_KM = 10;
/** A covered centre may be this many times as far as an outside one: turning away a resident is the worse error. */
const LEANING = 2.5;
/** A device may round the point that it was given. */
const SAME_POINT_KM = 0.015;

function nearestKm(from: Point, points: Point[]): number {
    return points.reduce((nearest, point) => Math.min(nearest, distanceKm(from, point)), Infinity);
}

const landmarksOf = perArea(area => {
    const towns = [...area.towns.values()];
    const unbounded = towns.filter(town => !town.boundary).map(town => town.centre);
    return {
        offered: [...towns, ...area.districts].map(place => place.centre),
        boundaries: towns.flatMap(town => town.boundary ?? []),
        unbounded,
        outside: townList()
            .communes.flatMap(town => (area.towns.has(town.code) ? [] : (area.centreOf(town) ?? [])))
            .filter(centre => unbounded.some(covered => distanceKm(centre, covered) <= 2 * REACH_KM)),
    };
});

export function covers(area: Area, point: Point): boolean {
    const {offered, boundaries, unbounded, outside} = landmarksOf(area);
    const km = nearestKm(point, unbounded);
    return (
        (km <= REACH_KM && km <= LEANING * nearestKm(point, outside)) ||
        // A place that the app offers must lead to its list, even if its point is a little off or borrowed.
        nearestKm(point, offered) <= SAME_POINT_KM ||
        boundaries.some(boundary => booleanPointInPolygon([point.lng, point.lat], boundary))
    );
}

export async function isCovered(context: Context, point: Point): Promise<boolean> {
    return covers(await currentArea(context), point);
}

export async function coveredTowns(context: Context): Promise<CoveredTown[]> {
    const {towns} = await currentArea(context);
    const restaurants = await context.db.selectFrom('restaurants').select('town').where('active', '=', 1).execute();
    const counts = new Map<string, number>();
    for (const town of restaurants.map(restaurant => foldPlaceText(restaurant.town))) {
        counts.set(town, (counts.get(town) ?? 0) + 1);
    }
    return [...towns.values()].map(({code, name, postcodes, centre}) => ({
        code,
        name,
        postcodes,
        ...centre,
        restaurant_count: counts.get(foldPlaceText(name)) ?? 0,
    }));
}
