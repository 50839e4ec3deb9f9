import type {Point} from '../entities/place';

export const NEARBY_RADIUS_KM = 15;

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

/** Haversine. */
export function distanceKm(from: Point, to: Point): number {
    const haversine =
        Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
        Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export interface AtDistance<T> {
    item: T;
    km: number;
}

/** The radius is inclusive and unrounded. */
export function nearestFirst<T extends Point>(from: Point, items: readonly T[], radiusKm = Infinity): AtDistance<T>[] {
    return items
        .map(item => ({item, km: distanceKm(from, item)}))
        .filter(({km}) => km <= radiusKm)
        .sort((a, b) => a.km - b.km);
}

export function formatDistance(km: number): string {
    const metres = Math.round(km * 100) * 10;
    return metres < 1000 ? `${metres} m` : `${km.toFixed(km < 100 ? 1 : 0)} km`;
}
