import path from 'node:path';

/** The path of a file that ships with the program, the same from the source and from the bundle. */
export function packageFile(relativePath: string): string {
    return path.join(path.dirname(require.resolve('click-collect/package.json')), relativePath);
}
