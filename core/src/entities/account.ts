import {z} from 'zod';
import {id, instant, requiredText} from './fields';

export const email = z
    .string()
    .trim()
    .toLowerCase()
    .max(254, {error: 'Use at most 254 characters', abort: true})
    .regex(z.regexes.html5Email, {error: 'Enter an e-mail address such as name@example.com', abort: true})
    .regex(/@.+\./, 'Enter an e-mail address such as name@example.com');

export const password = z.string().min(8, 'Use at least 8 characters').max(128, 'Use at most 128 characters');

const typedPassword = z.string().min(1, 'Enter your password').max(128, 'Use at most 128 characters');

export const displayName = requiredText(80);

export const role = z.enum(['customer', 'staff', 'admin']);
export type Role = z.infer<typeof role>;

export const profile = z.object({
    id,
    email: z.string(),
    display_name: z.string(),
    role,
    restaurant_id: id.nullable(),
    /** Of the device that asks. */
    push_token: z.string().nullable(),
    has_password: z.boolean(),
    created_at: instant,
});
export type Profile = z.infer<typeof profile>;

export const signedIn = z.object({token: z.string(), profile});
export type SignedIn = z.infer<typeof signedIn>;

export const signUpRequest = z.object({email, password, display_name: displayName});
export type SignUpRequest = z.infer<typeof signUpRequest>;

export const signInRequest = z.object({email, password: typedPassword});
export type SignInRequest = z.infer<typeof signInRequest>;

export const magicLinkRequest = z.object({email});

export const redeemRequest = z.object({token: z.string().min(1).max(200)});

export const pushTokenRequest = z.object({push_token: requiredText(4096).nullable()});

export const profileChange = z.object({display_name: displayName});
export type ProfileChange = z.infer<typeof profileChange>;

/** `current_password` may be left out after a fresh sign-in, which is the way back from a forgotten one. */
export const passwordChange = z.object({password, current_password: typedPassword.optional()});
export type PasswordChange = z.infer<typeof passwordChange>;
