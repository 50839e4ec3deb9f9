import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import type {Context} from '../utils/context';

/** A group of routes, as a Fastify plugin. */
export type Routes<C extends Context = Context> = FastifyPluginAsyncZod<{context: C}>;
