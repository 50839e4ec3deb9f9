import {MINUTE} from '@click-collect/core/rules/durations';
import type {Context} from '../../utils/context';
import {USUAL_RATE_LIMIT} from '../../utils/settings';
import type {Limit} from '../throttle';

const WINDOW_MS = 10 * MINUTE;

function limit({settings}: Context, key: string, usualMax: number): Limit {
    return {key, max: Math.floor(usualMax * Math.max(1, settings.RATE_LIMIT / USUAL_RATE_LIMIT)), windowMs: WINDOW_MS};
}

/** The tightest is for one account from one network, so that a stranger's few guesses do not lock its owner out. */
export function wrongPasswordLimits(context: Context, email: string, network: string): Limit[] {
    return [
        limit(context, `password ${email} from ${network}`, 10),
        limit(context, `password ${email}`, 30),
        limit(context, `password from ${network}`, 60),
    ];
}

export function signUpLimit(context: Context, network: string): Limit {
    return limit(context, `sign-up from ${network}`, 60);
}

export function magicLinkLimits(context: Context, email: string, network: string): Limit[] {
    return [limit(context, `magic-link ${email}`, 5), limit(context, `magic-link from ${network}`, 30)];
}

export function wrongLinkLimit(context: Context, network: string): Limit {
    return limit(context, `redeem from ${network}`, 30);
}
