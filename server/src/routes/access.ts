import {MINUTE} from '@click-collect/core/rules/durations';
import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance} from 'fastify';
import {type Caller, findCaller} from '../services/accounts/sessions';
import type {Context} from '../utils/context';
import {RateLimited, Refusal} from '../utils/refusal';

declare module 'fastify' {
    interface FastifyContextConfig {
        /** Unless a route says otherwise, it is for anyone who is signed in. An admin counts as a customer. */
        access?: 'public' | 'customer' | 'staff';
    }
    interface FastifyRequest {
        /** Set on every route that is not public. */
        caller: Caller;
    }
}

export async function guardAccess(app: FastifyInstance, context: Context): Promise<void> {
    await app.register(rateLimit, {global: false});
    const countRequest = app.createRateLimit({
        max: context.settings.RATE_LIMIT,
        timeWindow: MINUTE,
        keyGenerator: request => request.caller.id,
    });
    app.decorateRequest('caller');
    app.addHook('onRequest', async request => {
        const {access} = request.routeOptions.config;
        if (access === 'public' || request.is404) {
            return;
        }
        const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
        const caller = token && (await findCaller(context, token));
        if (!caller) {
            throw new Refusal('unauthorized', 'Please sign in');
        }
        request.caller = caller;
        const count = await countRequest(request);
        if (!count.isAllowed && count.isExceeded) {
            throw new RateLimited(count.ttl);
        }
        if (access && (access === 'staff') !== (caller.role === 'staff')) {
            throw new Refusal('forbidden', `This is for ${access === 'staff' ? 'restaurant staff' : 'customers'} only`);
        }
    });
}
