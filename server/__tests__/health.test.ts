import {existsSync} from 'node:fs';
import {packageFile} from '../src/utils/packageFile';
import {startServer} from './support/server';

test('a server on an empty database is healthy, and names an unknown route', async () => {
    const server = await startServer();
    expect((await server.as().get('/health')).status).toBe(200);
    expect((await server.as().get('/nowhere')).body).toEqual({error: {code: 'not_found', message: 'No such route'}});
    await server.stop();
});

test('the program finds its own files', () => {
    expect(existsSync(packageFile('server/src/main.ts'))).toBe(true);
});
