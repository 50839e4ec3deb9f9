import {z} from 'zod';

export const serverConfig = z.object({test_payments: z.boolean(), magic_link: z.boolean()});
export type ServerConfig = z.infer<typeof serverConfig>;
