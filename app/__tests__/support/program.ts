import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

export const ROOT = path.resolve(__dirname, '../../..');

export const PROGRAM = [process.execPath, 'dist/click-collect.js'];

/** A Tuesday noon in Paris. */
export const NOON = '2027-01-12T12:00:00+01:00';

export const settingsFor = (folder: string) => ({
    DATABASE_URL: path.join(folder, 'test.sqlite'),
    PAYMENTS: 'test',
    CLOCK: NOON,
});

export async function runConsole(settings: object, args: string[], input = '') {
    const [command, ...start] = PROGRAM;
    const running = promisify(execFile)(command, [...start, ...args], {cwd: ROOT, env: {...settings}});
    running.child.stdin.end(input);
    return (await running).stdout;
}
