import {z} from 'zod';

export const latitude = z.number('Expected a latitude').min(-90).max(90);
export const longitude = z.number('Expected a longitude').min(-180).max(180);

export const point = z.object({lat: latitude, lng: longitude});
export type Point = z.infer<typeof point>;

/** A number in a query string. Coercion alone would read an empty value as 0. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, string> {
    return z.string('Expected a number').trim().min(1, 'Expected a number').transform(Number).pipe(schema);
}

export const pointQuery = z.object({lat: queryNumber(latitude), lng: queryNumber(longitude)});

export const MAX_PLACE_TEXT = 200;

export const geocodeQuery = z.object({
    q: z.string().max(MAX_PLACE_TEXT, `Use at most ${MAX_PLACE_TEXT} characters`).default(''),
});

export const place = z.object({
    /** The town's code, also for one of its districts. */
    code: z.string(),
    kind: z.enum(['town', 'district']),
    name: z.string(),
    /** The name with what tells it from its homonyms: "Mérignac (33700)", "Chartrons, Bordeaux". */
    label: z.string(),
    covered: z.boolean(),
    lat: latitude.nullable(),
    lng: longitude.nullable(),
});
export type Place = z.infer<typeof place>;

export const geocodeReply = z.object({match: z.enum(['town', 'choice', 'none']), places: z.array(place)});
export type GeocodeReply = z.infer<typeof geocodeReply>;

export const coveredTown = point.extend({
    code: z.string(),
    name: z.string(),
    postcodes: z.array(z.string()),
    restaurant_count: z.int(),
});
export type CoveredTown = z.infer<typeof coveredTown>;

export const serviceAreaQuery = pointQuery
    .partial()
    .refine(({lat, lng}) => (lat === undefined) === (lng === undefined), 'Send both lat and lng, or neither');

export const serviceArea = z.object({towns: z.array(coveredTown), covered: z.boolean().optional()});
