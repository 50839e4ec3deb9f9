import {
    magicLinkRequest,
    redeemRequest,
    signedIn,
    signInRequest,
    signUpRequest,
} from '@click-collect/core/entities/account';
import {signIn, signUp} from '../../services/accounts/credentials';
import {signOut} from '../../services/accounts/devices';
import {issueMagicLink, redeemMagicLink} from '../../services/accounts/magicLinks';
import {invalid} from '../../utils/refusal';
import {networkOf} from '../network';
import {noBody, type Routes} from '../plugin';

const config = {access: 'public'} as const;

export const signInRoutes: Routes = async (app, {context}) => {
    app.post(
        '/auth/signup',
        {
            config,
            schema: {summary: 'Make a customer account and sign in', body: signUpRequest, response: {200: signedIn}},
        },
        request => signUp(context, request.body, networkOf(request)),
    );

    app.post(
        '/auth/login',
        {config, schema: {summary: 'Sign in with a password', body: signInRequest, response: {200: signedIn}}},
        request => signIn(context, request.body, networkOf(request)),
    );

    app.post(
        '/auth/magic-link',
        {
            config,
            schema: {
                summary: 'Mail a sign-in link, if the address has an account',
                body: magicLinkRequest,
                response: {202: noBody},
            },
        },
        async (request, reply) => {
            if (!context.sendMail) {
                throw invalid('This server sends no mail. Sign in with your password');
            }
            const mail = await issueMagicLink(context, request.body.email, networkOf(request));
            if (mail) {
                // Not awaited: a slow or failed delivery would tell that the address is known.
                context.sendMail(mail).catch(({code, responseCode}) => {
                    request.log.error({code, responseCode}, 'a magic link could not be sent');
                });
            }
            return reply.code(202).send();
        },
    );

    app.post(
        '/auth/magic-link/redeem',
        {config, schema: {summary: 'Sign in with a mailed token', body: redeemRequest, response: {200: signedIn}}},
        request => redeemMagicLink(context, request.body.token, networkOf(request)),
    );

    app.post(
        '/auth/logout',
        {schema: {summary: 'Revoke the token of this device', response: {204: noBody}}},
        async (request, reply) => {
            await signOut(context, request.caller);
            return reply.code(204).send();
        },
    );
};
