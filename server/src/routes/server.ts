import Fastify, {type FastifyInstance, LogController} from 'fastify';
import {validatorCompiler} from 'fastify-type-provider-zod';
import type {Context} from '../utils/context';
import {notFound} from '../utils/refusal';
import {guardAccess} from './access';
import {accountRoutes} from './accounts';
import {catalogueRoutes} from './catalogue';
import {answerError} from './errors';
import {orderingRoutes} from './ordering';
import {placeRoutes} from './places';

export async function buildServer(context: Context): Promise<FastifyInstance> {
    const app = Fastify({
        logger: {level: context.settings.LOG_LEVEL},
        // Fastify's own lines hold the query string, and with it positions and typed addresses.
        logController: new LogController({disableRequestLogging: true}),
        frameworkErrors: answerError,
        bodyLimit: 256 * 1024,
        routerOptions: {maxParamLength: 800},
    });
    app.setValidatorCompiler(validatorCompiler);
    // Replies are typed by their schemas, and parsed by them in the app and the tests; parsing here too would be slow.
    app.setSerializerCompiler(() => reply => JSON.stringify(reply));
    app.setErrorHandler(answerError);
    app.setNotFoundHandler(() => {
        throw notFound('route');
    });
    guardAccess(app, context);

    app.get('/health', {config: {access: 'public'}}, () => ({status: 'ok'}));
    for (const routes of [accountRoutes, placeRoutes, catalogueRoutes, orderingRoutes]) {
        await app.register(routes, {context});
    }
    return app;
}
