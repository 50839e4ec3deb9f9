import {serverConfig} from '@click-collect/core/entities/config';
import {z} from 'zod';
import type {Routes} from './plugin';

const config = {access: 'public'} as const;

export const statusRoutes: Routes = async (app, {context}) => {
    app.get(
        '/health',
        {config, schema: {summary: 'Whether the server is ready', response: {200: z.object({status: z.string()})}}},
        () => ({status: 'ok'}),
    );

    app.get('/config', {config, schema: {summary: 'What this server offers', response: {200: serverConfig}}}, () => ({
        test_payments: context.settings.PAYMENTS === 'test',
        magic_link: context.sendMail !== undefined,
    }));
};
