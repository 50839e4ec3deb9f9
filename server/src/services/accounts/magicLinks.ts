import type {SignedIn} from '@click-collect/core/entities/account';
import {MINUTE} from '@click-collect/core/rules/durations';
import type {Context} from '../../utils/context';
import {inTransaction} from '../../utils/database/transactions';
import type {Mail} from '../../utils/mail';
import {Refusal} from '../../utils/refusal';
import {countAttempt, forgiveAttempt} from '../throttle';
import {signOutEverywhere} from './devices';
import {magicLinkLimits, wrongLinkLimit} from './limits';
import {findAccount, signInAs} from './profiles';
import {hashToken, newToken} from './sessions';

const VALID_MINUTES = 10;

// The mail holds no display name: anyone can sign up with another's address and choose that text.
function linkMail(to: string, token: string, publicUrl: string | undefined): Mail {
    const paragraphs = [
        'Open a link below to sign in to Click & Collect.',
        publicUrl && `In a browser:\n${publicUrl.replace(/\/+$/, '')}/#magic-link=${token}`,
        `In the phone app:\nclickcollect://magic-link/${token}`,
        `It works once, for ${VALID_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
    ];
    return {to, subject: 'Sign in to Click & Collect', text: `${paragraphs.filter(Boolean).join('\n\n')}\n`};
}

/** Gives the mail to send, or nothing for an unknown address. */
export async function issueMagicLink(context: Context, email: string, network: string): Promise<Mail | undefined> {
    const {db, clock, settings} = context;
    await countAttempt(context, ...magicLinkLimits(context, email, network));
    await db.deleteFrom('magic_links').where('expires_at', '<=', clock.now()).execute();
    const account = await findAccount(context, email);
    if (!account) {
        return undefined;
    }
    const token = newToken();
    await db
        .insertInto('magic_links')
        .values({token_hash: hashToken(token), user_id: account.id, expires_at: clock.now() + VALID_MINUTES * MINUTE})
        .execute();
    return linkMail(email, token, settings.PUBLIC_URL);
}

export async function redeemMagicLink(context: Context, token: string, network: string): Promise<SignedIn> {
    const limit = wrongLinkLimit(context, network);
    await countAttempt(context, limit);
    const signedIn = await inTransaction(context, async inside => {
        const {db} = inside;
        const {user_id} = await db
            .deleteFrom('magic_links')
            .where('token_hash', '=', hashToken(token))
            .where('expires_at', '>', context.clock.now())
            .returning('user_id')
            .executeTakeFirstOrThrow(
                () =>
                    new Refusal('invalid_credentials', 'This link has expired or was already used. Ask for a new one'),
            );
        // Whoever signed up with this address may not be its owner, and loses the way in.
        const {numUpdatedRows} = await db
            .updateTable('profiles')
            .set({email_proven: 1, password_hash: null})
            .where('id', '=', user_id)
            .where('email_proven', '=', 0)
            .executeTakeFirstOrThrow();
        if (numUpdatedRows > 0) {
            await signOutEverywhere(db, user_id);
        }
        const account = await db.selectFrom('profiles').selectAll().where('id', '=', user_id).executeTakeFirstOrThrow();
        return signInAs(inside, account);
    });
    await forgiveAttempt(context, limit);
    return signedIn;
}
