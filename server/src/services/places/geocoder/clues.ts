import type {Entry, Gazetteer} from './gazetteer';
import type {Word} from './words';

/** Words that tell where a town is, rather than name it: a postcode, a department, a region or a country. */
export interface Clue {
    start: number;
    end: number;
    /** A `number` is a department's or an arrondissement's, if it is not a house's. */
    kind: 'postcode' | 'number' | 'territory' | 'country';
    text: string;
    departments: string[];
    /** The towns of a postcode. A CEDEX code has none. */
    towns: Entry[];
}

const MAX_CLUE_WORDS = 6;

function departmentsOf(code: string): string[] {
    return code.startsWith('20')
        ? ['2A', '2B']
        : [
              code
                  .slice(0, /^9[78]/.test(code) ? 3 : 2)
                  .toUpperCase()
                  .padStart(2, '0'),
          ];
}

function isHouseNumber(words: Word[], end: number): boolean {
    return words.slice(end).find(word => word.kind !== 'mark' && word.kind !== 'filler')?.kind === 'streetType';
}

function clueOf(gazetteer: Gazetteer, words: Word[], start: number, end: number): Clue | undefined {
    const text = words.slice(start, end).reduce((joined, word) => joined + word.text, '');
    const clue = {start, end, text, towns: gazetteer.byPostcode.get(text) ?? []};
    const isOneWord = end - start === 1;
    if ((isOneWord && /^\d{5}$/.test(text)) || (clue.towns.length > 0 && !isHouseNumber(words, end))) {
        return {...clue, kind: 'postcode', departments: /^\d{5}$/.test(text) ? departmentsOf(text) : []};
    }
    if (/^2[ab]$/.test(text) || (isOneWord && /^(\d\d?|9[78]\d)$/.test(text))) {
        return isHouseNumber(words, end) ? undefined : {...clue, kind: 'number', departments: departmentsOf(text)};
    }
    const departments = gazetteer.territories.get(text);
    return departments && {...clue, kind: departments.length ? 'territory' : 'country', departments};
}

/** From left to right, the longest first. */
export function cluesIn(gazetteer: Gazetteer, words: Word[]): Clue[] {
    const clues: Clue[] = [];
    for (let start = 0; start < words.length;) {
        let clue: Clue | undefined;
        for (let end = Math.min(words.length, start + MAX_CLUE_WORDS); end > start && !clue; end--) {
            clue = clueOf(gazetteer, words, start, end);
        }
        clues.push(...(clue ? [clue] : []));
        start = clue?.end ?? start + 1;
    }
    return clues;
}

export type Fit = 'agrees' | 'neutral' | 'otherTown' | 'otherDepartment' | 'otherCountry';

export function fitOf(clue: Clue, {town}: Entry): Fit {
    if (clue.towns.some(entry => entry.town.code === town.code)) {
        return 'agrees';
    }
    // Of the operator's own towns, nothing is known but their postcodes.
    if (!town.department) {
        return clue.towns.length > 0 ? 'otherTown' : 'neutral';
    }
    if (clue.kind === 'country') {
        return 'otherCountry';
    }
    if (clue.departments.includes(town.department)) {
        return clue.towns.length > 0 ? 'otherTown' : 'agrees';
    }
    const isArrondissement =
        clue.kind === 'number' && town.postcodes.includes(town.department + clue.text.padStart(3, '0'));
    return isArrondissement ? 'agrees' : 'otherDepartment';
}
