import {type Clue, cluesIn, fitOf} from './clues';
import type {Entry, Gazetteer, Shelf} from './gazetteer';
import {Form, soundKey, spellingKey, withoutLinks} from './names';
import {type Hit, lookUpByEdits, lookUpByPrefix, lookUpExactly} from './search';
import {type Span, spansOf, surroundings} from './spans';
import {
    CONTEXT_COST,
    COVERED_SHORT_NAME_COST,
    FIT_COST,
    FORM_COST,
    MOST_PROMINENCE,
    prominenceOf,
    SPELLING_COST,
    SURE_LEAD,
    TOLERANCE,
    TOLERANCE_WHEN_CLUE_AGREES,
} from './weights';
import {type Word, wordsOf} from './words';

/** One way to understand the text: these words mean that place. */
export interface Reading {
    entry: Entry;
    span: Pick<Span, 'start' | 'end'>;
    /** Of the name that was matched; null for a postcode. */
    form: Form | null;
    exact: boolean;
    /** Something speaks against it, whatever the other readings are. */
    doubtful: boolean;
    score: number;
}

interface Match extends Omit<Hit, 'edits'> {
    cost: number;
}

/** Bounds the work that a long text can cause. */
const MAX_INEXACT_SPANS = 16;
const LETTERS_FOR = {oneEdit: 4, twoEdits: 6, sound: 3, editedSound: 6, sureIfUnfinished: 4};

function exactMatches({names}: Shelf, {words, literal}: Span): Match[] {
    const significant = withoutLinks(words);
    const hits = lookUpExactly(names.bySpelling, spellingKey(words));
    // Linking words inside the span may be the wrong ones: "Saint-Médard-de-Jalles".
    if (significant.length > 1 && significant.length < words.length && significant.at(-1) === words.at(-1)) {
        const relinked = lookUpExactly(names.bySpelling, spellingKey(significant));
        hits.push(...relinked.map(hit => ({...hit, form: Math.max(hit.form, Form.loose) as Form})));
    }
    return hits.filter(({form}) => !literal || form <= Form.withTown).map(({place, form}) => ({place, form, cost: 0}));
}

function inexactMatches({names}: Shelf, {words, attached}: Span, maxCost: number): Match[] {
    const [spelling, sound] = [spellingKey(words), soundKey(words)];
    const allowedEdits =
        Number(spelling.length >= LETTERS_FOR.oneEdit) + Number(spelling.length >= LETTERS_FOR.twoEdits);
    const maxEdits = Math.min(allowedEdits, Math.max(1, Math.floor(maxCost / SPELLING_COST.edit)));
    const mayEditSound = maxEdits === 2 && sound.length >= LETTERS_FOR.editedSound;
    const heard = sound.length < LETTERS_FOR.sound ? [] : lookUpByEdits(names.bySound, sound, Number(mayEditSound));
    const costing = (hits: Hit[], costOf: (hit: Hit) => number): Match[] =>
        hits.map(hit => ({
            place: hit.place,
            form: hit.form,
            cost: costOf(hit) + (hit.form >= Form.former ? SPELLING_COST.ofPartialName : 0),
        }));
    const soundsRight = ({place}: Hit): boolean => heard.some(hit => hit.place === place && hit.edits === 0);
    return [
        ...costing(heard, ({edits}) => SPELLING_COST.byEar + edits * SPELLING_COST.edit),
        ...costing(
            lookUpByEdits(names.bySpelling, spelling, maxEdits).filter(({edits}) => edits > 0),
            hit => (hit.edits === 1 && soundsRight(hit) ? SPELLING_COST.slip : hit.edits * SPELLING_COST.edit),
        ),
        ...costing(
            attached ? [] : lookUpByPrefix(names.bySpelling, spelling).filter(({form}) => form <= Form.loose),
            () => SPELLING_COST.unfinished,
        ),
    ];
}

function readingsOf(gazetteer: Gazetteer, span: Span, matchesOn: (shelf: Shelf) => Match[]): Reading[] {
    const letters = spellingKey(span.words).length;
    const {base, perLetter} = TOLERANCE[span.setting];
    const readings: Reading[] = [];
    for (const shelf of gazetteer.shelves) {
        for (const {place, form, cost} of matchesOn(shelf)) {
            const entry = shelf.entries[place]!;
            const isCoveredShortName = form === Form.short && entry.covered && !entry.district;
            const nameCost =
                cost + (isCoveredShortName ? COVERED_SHORT_NAME_COST : FORM_COST[form]) - prominenceOf(entry);
            const fits = span.clues.map(clue => fitOf(clue, entry));
            const fitCost = fits.reduce((sum, fit) => sum + FIT_COST[fit], 0);
            const isBacked = fits.includes('agrees') && (span.setting !== 'streetLike' || cost === 0);
            const tolerance = base + perLetter * letters + (isBacked ? TOLERANCE_WHEN_CLUE_AGREES : 0);
            if (nameCost <= tolerance && fitCost < Infinity && (form !== Form.tail || span.setting === 'clear')) {
                const isStub = cost > 0 && letters < LETTERS_FOR.sureIfUnfinished;
                const doubtful = fitCost > 0 || isStub || (span.attached && !isBacked) || form === Form.tail;
                readings.push({entry, span, form, exact: cost === 0, doubtful, score: nameCost + fitCost + span.cost});
            }
        }
    }
    return readings;
}

function postcodeReadings(words: Word[], clues: Clue[], postcode: Clue): Reading[] {
    const {attached, cost, clues: others} = surroundings(words, clues, postcode);
    return postcode.towns
        .filter(entry => others.every(clue => fitOf(clue, entry) !== 'otherCountry'))
        .map(entry => ({
            entry,
            span: postcode,
            form: null,
            exact: true,
            doubtful: attached,
            score: cost + CONTEXT_COST.noName,
        }));
}

/** Every believable reading. Misspellings are looked for only where they could rival what is already found. */
export function readingsIn(gazetteer: Gazetteer, text: string): Reading[] {
    const words = wordsOf(text);
    const clues = cluesIn(gazetteer, words);
    const spans = spansOf(words, clues);
    let readings = [
        ...clues.flatMap(clue => (clue.towns.length > 0 ? postcodeReadings(words, clues, clue) : [])),
        ...spans.flatMap(span => readingsOf(gazetteer, span, shelf => exactMatches(shelf, span))),
    ];
    for (const span of spans.filter(({literal}) => !literal).slice(0, MAX_INEXACT_SPANS)) {
        const best = readings.reduce((least, {score}) => Math.min(least, score), Infinity);
        const maxCost = best + SURE_LEAD.overCoveredTown + MOST_PROMINENCE - span.cost;
        if (maxCost >= SPELLING_COST.slip) {
            readings = readings.concat(readingsOf(gazetteer, span, shelf => inexactMatches(shelf, span, maxCost)));
        }
    }
    return readings;
}
