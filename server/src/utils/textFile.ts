import {readFile, stat} from 'node:fs/promises';
import {analyse} from 'chardet';
import iconv from 'iconv-lite';
import {invalid} from './refusal';

const MAX_FILE_MB = 20;
/** chardet's confidence in UTF-8 for bytes that hold not one whole UTF-8 sequence. */
const NO_EVIDENCE = 10;

/** Reads UTF-8, UTF-16 or Windows-1252, which is what spreadsheets save. */
export async function readTextFile(file: string): Promise<string> {
    const stats = await stat(file).catch(() => undefined);
    if (!stats?.isFile()) {
        throw invalid(`${file}: ${stats ? 'not a regular file' : 'no such file'}`);
    }
    if (stats.size > MAX_FILE_MB * 2 ** 20) {
        throw invalid(`${file}: the file is too large; the limit is ${MAX_FILE_MB} MB`);
    }
    const bytes = await readFile(file);
    // chardet is sure of Unicode only: among the 8-bit encodings, it takes some short French files for Czech.
    const unicode = analyse(bytes).find(({name, confidence}) => name.startsWith('UTF-') && confidence > NO_EVIDENCE);
    return iconv.decode(bytes, unicode?.name ?? 'windows-1252');
}
