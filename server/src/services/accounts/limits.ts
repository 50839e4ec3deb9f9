import type {Context} from '../../utils/context';
import {type Limit, scaledLimit} from '../throttle';

/** The tightest is for one account from one network, so that a stranger's few guesses do not lock its owner out. */
export function wrongPasswordLimits(context: Context, email: string, network: string): Limit[] {
    return [
        scaledLimit(context, `password ${email} from ${network}`, 10),
        scaledLimit(context, `password ${email}`, 30),
        scaledLimit(context, `password from ${network}`, 60),
    ];
}

/** Generous, since a campus or a mobile carrier is one network. */
export function signUpLimit(context: Context, network: string): Limit {
    return scaledLimit(context, `sign-up from ${network}`, 300);
}

export function magicLinkLimits(context: Context, email: string, network: string): Limit[] {
    return [scaledLimit(context, `magic-link ${email}`, 5), scaledLimit(context, `magic-link from ${network}`, 30)];
}

export function wrongLinkLimit(context: Context, network: string): Limit {
    return scaledLimit(context, `redeem from ${network}`, 30);
}
