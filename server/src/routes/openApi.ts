import {errorReply} from '@click-collect/core/entities/error';
import swagger from '@fastify/swagger';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {version} from '../../../package.json';

const AUDIENCE = {public: 'anyone', customer: 'customers', staff: "the restaurant's staff"};

/** Describes the routes that are added after it, from their schemas. */
export async function publishOpenApi(app: FastifyInstance): Promise<void> {
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: {title: 'Click Collect', version},
            components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
        },
        transform: ({schema, ...rest}) => {
            const access = rest.route.config?.access;
            const described = {
                ...schema,
                description: `For ${access ? AUDIENCE[access] : 'anyone signed in'}`,
                security: access === 'public' ? [] : [{bearer: []}],
                response: {...(schema?.response as object), default: errorReply},
            };
            return jsonSchemaTransform({schema: described, ...rest});
        },
    });
    app.get('/openapi.json', {config: {access: 'public'}, schema: {hide: true}}, () => app.swagger());
}
