import {serverConfig} from '@click-collect/core/entities/config';
import {z} from 'zod';
import type {Routes} from './plugin';

const config = {access: 'public'} as const;

export const statusRoutes: Routes = async (app, {context}) => {
    app.get('/health', {config, schema: {response: {200: z.object({status: z.string()})}}}, () => ({status: 'ok'}));

    app.get('/config', {config, schema: {response: {200: serverConfig}}}, () => ({
        test_payments: context.settings.PAYMENTS === 'test',
        magic_link: context.sendMail !== undefined,
    }));
};
