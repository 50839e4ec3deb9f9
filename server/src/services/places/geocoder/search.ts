import type {KeyTable} from '../../../utils/townList';
import type {Form} from './names';

export interface Hit {
    place: number;
    form: Form;
    edits: number;
}

/** The first position in [from, to) that fails `isBefore`, which must hold for a leading run of the keys only. */
function bisect(keys: string[], from: number, to: number, isBefore: (key: string) => boolean): number {
    while (from < to) {
        const middle = (from + to) >>> 1;
        if (isBefore(keys[middle]!)) {
            from = middle + 1;
        } else {
            to = middle;
        }
    }
    return from;
}

function hitAt({places, forms}: KeyTable, at: number, edits: number): Hit {
    return {place: places[at]!, form: forms[at] as Form, edits};
}

function hitsFrom(table: KeyTable, typed: string, accepts: (key: string) => boolean): Hit[] {
    const {keys} = table;
    const hits: Hit[] = [];
    for (let at = bisect(keys, 0, keys.length, key => key < typed); at < keys.length && accepts(keys[at]!); at++) {
        hits.push(hitAt(table, at, 0));
    }
    return hits;
}

export function lookUpExactly(table: KeyTable, typed: string): Hit[] {
    return hitsFrom(table, typed, key => key === typed);
}

export function lookUpByPrefix(table: KeyTable, typed: string): Hit[] {
    return hitsFrom(table, typed, key => key.startsWith(typed));
}

/**
 * The keys within `maxEdits` of the typed one; an edit adds, drops or changes a letter, or swaps two.
 *
 * Keys that share a prefix are a range of the sorted list, so the list is walked as a trie, with one row of the
 * edit-distance matrix for each depth. A range is left as soon as its prefix is too far from the typed key.
 */
export function lookUpByEdits(table: KeyTable, typed: string, maxEdits: number): Hit[] {
    const {keys} = table;
    const hits: Hit[] = [];
    const width = typed.length + 1;
    const matrix = new Uint8Array(width * (width + maxEdits + 1)).fill(maxEdits + 1);
    for (let column = 0; column <= Math.min(maxEdits, typed.length); column++) {
        matrix[column] = column;
        matrix[column * width] = column;
    }

    /** Fills the cells near the diagonal for the first `depth` letters of `key`, and gives their minimum. */
    function fillRow(key: string, depth: number): number {
        const letter = key.charCodeAt(depth - 1);
        const last = Math.min(typed.length, depth + maxEdits);
        let least = matrix[depth * width]!;
        for (let column = Math.max(1, depth - maxEdits); column <= last; column++) {
            const at = depth * width + column;
            const typedLetter = typed.charCodeAt(column - 1);
            let edits = Math.min(
                matrix[at - 1]! + 1,
                matrix[at - width]! + 1,
                matrix[at - width - 1]! + Number(letter !== typedLetter),
            );
            if (
                depth > 1 &&
                column > 1 &&
                letter === typed.charCodeAt(column - 2) &&
                typedLetter === key.charCodeAt(depth - 2)
            ) {
                edits = Math.min(edits, matrix[at - 2 * width - 2]! + 1);
            }
            matrix[at] = edits;
            least = Math.min(least, edits);
        }
        return least;
    }

    function walk(from: number, to: number, depth: number): void {
        const edits = matrix[depth * width + typed.length]!;
        for (; from < to && keys[from]!.length === depth; from++) {
            if (edits <= maxEdits) {
                hits.push(hitAt(table, from, edits));
            }
        }
        while (from < to) {
            const first = keys[from]!;
            const letter = first.charCodeAt(depth);
            const end = bisect(keys, from + 1, to, key => key.charCodeAt(depth) === letter);
            if (fillRow(first, depth + 1) <= maxEdits) {
                walk(from, end, depth + 1);
            }
            from = end;
        }
    }

    walk(0, keys.length, 0);
    return hits;
}
