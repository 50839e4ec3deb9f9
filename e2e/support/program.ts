import {spawn} from 'node:child_process';
import {once} from 'node:events';

/** Runs a `serve` or `demo` command on a free loopback port, until it prints its address. */
export async function startProgram([command, ...args]: string[], cwd: string, settings: NodeJS.ProcessEnv = {}) {
    // No setting of the developer's own, such as DATABASE_URL, may reach it.
    const env = {PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'error', RATE_LIMIT: '1000000', ...settings};
    const child = spawn(command!, args, {cwd, env, stdio: ['ignore', 'pipe', 'pipe']});
    const closed = once(child, 'close');
    let output = '';
    const url = await new Promise<string>((resolve, reject) => {
        for (const stream of [child.stdout, child.stderr]) {
            stream.on('data', chunk => {
                output += chunk;
                const address = /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(output);
                if (address) {
                    resolve(address[0]);
                }
            });
        }
        closed.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
    });
    return {
        url,
        output: () => output,
        async stop() {
            child.kill('SIGKILL');
            await closed;
        },
    };
}
