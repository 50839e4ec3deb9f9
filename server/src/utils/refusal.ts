import type {ErrorCode, ErrorDetails} from '@click-collect/core/entities/error';
import {MINUTE} from '@click-collect/core/rules/durations';

/** An expected "no", with a message fit to show: an error reply over HTTP, a line on standard error in the console. */
export class Refusal extends Error {
    constructor(
        readonly code: ErrorCode,
        message: string,
        readonly details?: ErrorDetails,
    ) {
        super(message);
    }
}

export class RateLimited extends Refusal {
    constructor(readonly waitMs: number) {
        const minutes = Math.ceil(waitMs / MINUTE);
        super('rate_limited', `Too many attempts. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}`);
    }
}

/** Also the answer for somebody else's record. */
export function notFound(what: string): Refusal {
    return new Refusal('not_found', `No such ${what}`);
}

export function invalid(message: string): Refusal {
    return new Refusal('invalid_request', message);
}
