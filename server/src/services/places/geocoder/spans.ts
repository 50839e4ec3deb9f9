import type {Clue} from './clues';
import {ARTICLES, FILLERS, LOCATIVES, NEARNESS, SAINTS, STREET_NAME_ENDINGS, STREET_NAME_OPENERS} from './vocabulary';
import {CONTEXT_COST, type TOLERANCE} from './weights';
import type {Word} from './words';

/** A run of words that may name a place, with what the rest of the text says about that. */
export interface Span {
    start: number;
    end: number;
    words: string[];
    setting: keyof typeof TOLERANCE;
    /** An unexplained word touches it. */
    attached: boolean;
    /** It is everyday words, such as "rue" or "Gironde", or holds a number: only an exact, whole name will do. */
    literal: boolean;
    clues: Clue[];
    cost: number;
}

type Range = Pick<Span, 'start' | 'end'>;

const MAX_SPAN_WORDS = 10;

export function overlap(a: Range, b: Range): boolean {
    return a.start < b.end && b.start < a.end;
}

function isAbout(words: Word[], clue: Clue, span: Range): boolean {
    if (overlap(clue, span) || clue.kind === 'postcode') {
        return !overlap(clue, span);
    }
    if (clue.end <= span.start) {
        return (
            clue.start === 0 &&
            words.slice(clue.end, span.start).every(({kind}) => kind !== 'plain' && kind !== 'streetType')
        );
    }
    // "Pessac, rue du Nord" and "Pessac, appartement 12" name no department.
    const {street} = words[clue.start]!;
    return clue.kind === 'number' ? clue.start === span.end : !street || street.start < span.start;
}

/** The first word in one direction that is not a link, unless the part of the text ends before it. */
function neighbour(words: Word[], from: number, step: 1 | -1): number | undefined {
    for (let at = from + step; words[at] && !words[step === 1 ? at : at + 1]!.opensPart; at += step) {
        if (words[at]!.kind !== 'link') {
            return at;
        }
    }
    return undefined;
}

/** "Rue de Paris", "avenue de la Porte de Châtillon". */
function namesStreet(words: Word[], start: number): boolean {
    const {street} = words[start]!;
    const before = words[start - 1];
    return street !== null && (!street.named || (before?.kind === 'link' && !LOCATIVES.has(before.text)));
}

/** "Rue Paul Bert" and "rue du Cheval Blanc", but not "rue Saint-Paul Tresses". */
function endsStreetName(words: Word[], {start, end}: Range): boolean {
    const [earlier = '', before = ''] = [words[start - 2]?.text, words[start - 1]?.text];
    const isCalledFor = SAINTS.has(before) || (STREET_NAME_OPENERS.has(before) && !STREET_NAME_OPENERS.has(earlier));
    return end - start === 1 && (isCalledFor || STREET_NAME_ENDINGS.has(words[start]!.text));
}

/** The rest of the text, seen from some of its words. */
export function surroundings(words: Word[], allClues: Clue[], range: Range): Pick<Span, 'clues' | 'attached' | 'cost'> {
    const {start, end} = range;
    const clues = allClues.filter(clue => isAbout(words, clue, range));
    const isLeftOver = (at: number): boolean =>
        (at < start || at >= end) && !clues.some(clue => clue.start <= at && at < clue.end);
    const isPlain = (at: number | undefined): boolean =>
        at !== undefined && words[at]!.kind === 'plain' && isLeftOver(at);
    const [before, after] = [neighbour(words, start, -1), neighbour(words, end - 1, 1)];
    const textAt = (at: number | undefined): string => words[at ?? -1]?.text ?? '';
    const attached =
        (isPlain(before) && !words[before!]!.street) ||
        isPlain(after) ||
        (after === undefined && words[end]?.opensPart === false);

    let cost = attached ? CONTEXT_COST.attachedWord : 0;
    words.forEach(({kind, text}, at) => {
        // "La Chapelle" is a longer name than "Chapelle".
        const isPlainWord = kind === 'plain' || kind === 'streetType' || (at === start - 1 && ARTICLES.has(text));
        if ((isPlainWord || kind === 'filler') && isLeftOver(at)) {
            cost += isPlainWord ? CONTEXT_COST.plainWord : CONTEXT_COST.filler;
        }
    });
    cost += clues.some(({kind}) => kind === 'territory') ? CONTEXT_COST.territory : 0;
    cost +=
        (words[before ?? -1] && NEARNESS.has(textAt(before ?? undefined))) ||
        textAt(start - 2) === 'pres' ||
        textAt(start - 1) === 'pres'
            ? CONTEXT_COST.onlyNearby
            : 0;
    return {clues, attached, cost};
}

function isLiteral(inside: Word[], clues: Clue[], {start, end}: Range): boolean {
    const significant = inside.filter(word => word.kind !== 'link');
    const isEveryday = ({kind, text}: Word): boolean => kind === 'streetType' || kind === 'mark' || FILLERS.has(text);
    return (
        significant.some(word => /\d/.test(word.text)) ||
        (significant.length > 0 && significant.every(isEveryday)) ||
        clues.some(clue => clue.start <= start && end <= clue.end)
    );
}

/** The likeliest first. */
export function spansOf(words: Word[], clues: Clue[]): Span[] {
    const spans: Span[] = [];
    for (let start = 0; start < words.length; start++) {
        const lastEnd = namesStreet(words, start) ? start : Math.min(words.length, start + MAX_SPAN_WORDS);
        for (let end = start + 1; end <= lastEnd; end++) {
            const range = {start, end};
            const inside = words.slice(start, end);
            const around = surroundings(words, clues, range);
            const literal = isLiteral(inside, clues, range);
            const isStreetLike =
                (words[start]!.street !== null && endsStreetName(words, range)) ||
                (inside.every(({kind}) => kind !== 'plain') && literal && around.cost > 0);
            const isCrowded = words[start]!.street !== null || around.attached;
            const setting = isStreetLike ? 'streetLike' : isCrowded ? 'crowded' : 'clear';
            spans.push({start, end, words: inside.map(word => word.text), setting, literal, ...around});
        }
    }
    return spans.sort((a, b) => a.cost - b.cost);
}
