import type {AddressInfo} from 'node:net';
import {SECOND} from '@click-collect/core/rules/durations';
import type {Context} from '../utils/context';
import {invalid} from '../utils/refusal';
import {fail} from './failure';

const SHUTDOWN_GRACE_MS = 8 * SECOND;

/** Serves until SIGINT or SIGTERM. Gives the port, which is the system's choice with PORT=0. */
export async function listen(context: Context): Promise<number> {
    // Loaded here, so that the other commands start quickly.
    const {buildServer} = await import('../routes/server');
    const app = await buildServer(context);
    const {HOST: host, PORT} = context.settings;
    await app.listen({host, port: PORT, listenTextResolver: () => 'ready'}).catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'EADDRINUSE'
            ? invalid(`Port ${PORT} is already in use. Choose another with PORT=…`)
            : error;
    });

    let stopping: Promise<void> | undefined;
    const stop = async (): Promise<void> => {
        setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
        // A connection that is busy now would otherwise be kept alive after its reply.
        setInterval(() => app.server.closeIdleConnections(), SECOND / 10).unref();
        await app.close();
        await context.db.destroy();
    };
    for (const signal of ['SIGINT', 'SIGTERM']) {
        // Under npm, one Ctrl+C arrives twice.
        process.on(signal, () => void (stopping ??= stop().catch(fail)));
    }
    return (app.server.address() as AddressInfo).port;
}

export function httpAddress(host: string, port: number): string {
    return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
