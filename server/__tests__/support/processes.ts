import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {packageFile} from '../../src/utils/packageFile';

export const FROM_SOURCE = ['--import', 'tsx', packageFile('server/src/main.ts')];

type Environment = Record<string, string>;

const optionsFor = (environment: Environment) => ({
    cwd: packageFile('.'),
    env: {PATH: process.env.PATH, ...environment},
});

/** Runs a console command to its end. */
export function runProgram(args: string[], environment: Environment, program = FROM_SOURCE) {
    return new Promise<{code: unknown; stdout: string; stderr: string}>(resolve =>
        execFile(process.execPath, [...program, ...args], optionsFor(environment), (error, stdout, stderr) =>
            resolve({code: error?.code ?? 0, stdout, stderr}),
        ),
    );
}

/** `serve` in a process of its own, with test payments and no rate limit unless told otherwise. */
export async function spawnServer(environment: Environment, program = FROM_SOURCE) {
    const child = spawn(process.execPath, [...program, 'serve'], {
        ...optionsFor({PORT: '0', PAYMENTS: 'test', LOG_LEVEL: 'error', RATE_LIMIT: '100000000', ...environment}),
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit');
    const output: string[] = [];
    const url = await new Promise<string>((resolve, reject) => {
        createInterface(child.stdout).on('line', line => {
            output.push(line);
            const address = /^Listening on (\S+)/.exec(line)?.[1];
            return address && resolve(address);
        });
        void exited.then(() => reject(new Error('The server ended before it was ready')));
    });
    return {
        url,
        output,
        async stop(signal: NodeJS.Signals = 'SIGTERM') {
            child.kill(signal);
            await exited;
        },
    };
}
