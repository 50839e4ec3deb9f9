import type {Command} from 'commander';
import {buildServer} from '../routes/server';
import {openContext} from '../utils/context';
import {readSettings} from '../utils/settings';

export function addServeCommand(program: Command): void {
    program
        .command('serve')
        .description("serve the operator's own data")
        .action(async () => {
            const context = await openContext(readSettings(process.env));
            const app = await buildServer(context);
            console.log(`Listening on ${await app.listen({port: context.settings.PORT, host: context.settings.HOST})}`);
        });
}
