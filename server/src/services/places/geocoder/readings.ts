import {type Clue, cluesIn, fitOf} from './clues';
import type {Entry, Gazetteer} from './gazetteer';
import {closeMatches, distantMatches, exactMatches, type Match} from './matches';
import {Form, spellingKey} from './names';
import {type Span, spansOf} from './spans';
import {surroundingsOf} from './surroundings';
import {
    CONTEXT_COST,
    FIT_COST,
    formCost,
    PROMINENCE,
    prominenceOf,
    SPELLING_COST,
    SURE_COST_PER_LETTER,
    SURE_LEAD,
    TOLERANCE,
    TOLERANCE_WHEN_CLUE_AGREES,
} from './weights';
import {type Range, type Word, wordsOf} from './words';

/** One way to understand the text: these words mean that place. */
export interface Reading {
    entry: Entry;
    span: Range;
    /** Of the name that was matched; null for a postcode. */
    form: Form | null;
    exact: boolean;
    /** Too little speaks for it, whatever the other readings are. */
    guessed: boolean;
    /** A postcode or a department in the text is not the town's. */
    contradicted: boolean;
    score: number;
}

const LETTERS_FOR_SURE_IF_INEXACT = 4;

const LOOSEST_FORM: Record<Span['setting'], Form> = {
    clear: Form.tail,
    afterStreet: Form.short,
    inPhrase: Form.short,
    streetLike: Form.withTown,
};

/** `maxSpans` bounds the work that a long text can cause. */
const INEXACT_PASSES = [
    {find: closeMatches, leastCost: SPELLING_COST.slip, maxSpans: 16},
    {find: distantMatches, leastCost: 2 * SPELLING_COST.edit, maxSpans: 7},
];

function believedReadings(span: Span, matches: Match[]): Reading[] {
    const letters = spellingKey(span.words).length;
    const {base, perLetter} = TOLERANCE[span.setting];
    return matches.flatMap(({entry, form, cost}) => {
        const exact = cost === 0;
        const nameCost = cost + formCost(form, entry) - prominenceOf(entry);
        const fits = span.clues.map(clue => fitOf(clue, entry));
        const fitCost = fits.reduce((sum, fit) => sum + FIT_COST[fit], 0);
        const isBacked = fits.includes('agrees') && (exact || span.setting !== 'streetLike');
        const tolerance = base + perLetter * letters + (isBacked ? TOLERANCE_WHEN_CLUE_AGREES : 0);
        if (nameCost > tolerance || fitCost === Infinity || (form > LOOSEST_FORM[span.setting] && !isBacked)) {
            return [];
        }
        const isLoose = !exact && (letters < LETTERS_FOR_SURE_IF_INEXACT || nameCost > SURE_COST_PER_LETTER * letters);
        const guessed = !isBacked && (isLoose || span.attached || form === Form.tail);
        return {entry, span, form, exact, guessed, contradicted: fitCost > 0, score: nameCost + fitCost + span.cost};
    });
}

function postcodeReadings(words: Word[], clues: Clue[], postcode: Clue): Reading[] {
    const {attached, cost, clues: others} = surroundingsOf(words, clues, postcode);
    const reading = {span: postcode, form: null, exact: true, guessed: attached, contradicted: false};
    return postcode.towns
        .filter(entry => others.every(clue => fitOf(clue, entry) !== 'otherCountry'))
        .map(entry => ({...reading, entry, score: cost + CONTEXT_COST.noName}));
}

/** Every believable reading. Misspellings are looked for only where they could rival what is already found. */
export function readingsIn(gazetteer: Gazetteer, text: string): Reading[] {
    const words = wordsOf(text);
    const clues = cluesIn(gazetteer, words);
    const spans = spansOf(gazetteer, words, clues);
    let readings = [
        ...clues.flatMap(clue => postcodeReadings(words, clues, clue)),
        ...spans.flatMap(span => believedReadings(span, exactMatches(gazetteer, span))),
    ];
    const likeliest = spans.filter(({literal}) => !literal);
    for (const {find, leastCost, maxSpans} of INEXACT_PASSES) {
        for (const span of likeliest.slice(0, maxSpans)) {
            const bestPossible = span.cost + leastCost - PROMINENCE.covered;
            if (readings.every(({score}) => bestPossible - score < SURE_LEAD.overLikelyPlace)) {
                readings = readings.concat(believedReadings(span, find(gazetteer, span)));
            }
        }
    }
    return readings;
}
