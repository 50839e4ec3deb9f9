import {z} from 'zod';
import {NEARBY_RADIUS_KM} from '../rules/distance';
import {id, instant, someOf} from './fields';
import {point, pointQuery, queryNumber} from './place';

const timeOfDay = z
    .string()
    .overwrite(time => (time === '24:00' ? '00:00' : time))
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time such as 11:30');

/** Weekday 0 is Sunday. A close at or before the opening is on the next day. */
export const openingRange = z.object({weekday: z.int().min(0).max(6), open: timeOfDay, close: timeOfDay});
export type OpeningRange = z.infer<typeof openingRange>;

const openingHours = z.array(openingRange).max(70, 'Use at most 70 ranges a week');

const LEAD_TIME_RULE = 'The lead time is 5 to 90 whole minutes';
export const leadTime = z.int(LEAD_TIME_RULE).min(5, LEAD_TIME_RULE).max(90, LEAD_TIME_RULE);

export const restaurant = point.extend({
    id,
    name: z.string(),
    cuisine_tags: z.array(z.string()),
    address: z.string(),
    town: z.string(),
    phone_visible: z.boolean(),
    /** Only when `phone_visible`. */
    phone: z.string().optional(),
    timezone: z.string(),
    lead_time_min: z.int(),
    paused: z.boolean(),
    active: z.boolean(),
    hours: z.array(openingRange),
    /** In hours and not paused. */
    open_now: z.boolean(),
    /** Added in the last 30 days. */
    is_new: z.boolean(),
    created_at: instant,
});
export type Restaurant = z.infer<typeof restaurant>;

export const nearbyQuery = pointQuery.extend({
    radius: queryNumber(z.number('Expected a radius in km').positive().max(100)).default(NEARBY_RADIUS_KM),
});

export const restaurantList = z.object({restaurants: z.array(restaurant)});

export const nearbyReply = restaurantList.extend({covered: z.boolean()});
export type NearbyReply = z.infer<typeof nearbyReply>;

export const slotsReply = z.object({slots: z.array(instant), paused: z.boolean(), now: instant});
export type SlotsReply = z.infer<typeof slotsReply>;

export const restaurantChange = someOf(
    z.object({paused: z.boolean(), lead_time_min: leadTime, hours: openingHours}).partial(),
);
export type RestaurantChange = z.infer<typeof restaurantChange>;
