import {normalizeIP} from '@fastify/rate-limit';
import type {FastifyRequest} from 'fastify';

/** Where a request comes from, for limits. An IPv6 subscriber has a whole /64 of addresses. */
export function networkOf(request: FastifyRequest): string {
    return normalizeIP(request.ip);
}
