import {z} from 'zod';
import {id} from './fields';
import {orderStatus} from './order';

/** The server sends something at least this often, so that a device can tell a dead socket from a quiet one. */
export const LIVE_HEARTBEAT_MS = 25_000;

/** The first message on `/live`: the bearer token, and the push token that this device registered. */
export const liveHello = z.object({token: z.string().max(200), push_token: z.string().max(4096)});
export type LiveHello = z.infer<typeof liveHello>;

/** Messages only hurry a refetch. `resync` follows a good hello, and any gap in which some may have been lost. */
export const liveMessage = z.discriminatedUnion('type', [
    z.object({type: z.literal('resync')}),
    z.object({type: z.literal('heartbeat')}),
    z.object({type: z.literal('order'), order_id: id, status: orderStatus, version: z.int()}),
]);
export type LiveMessage = z.infer<typeof liveMessage>;
