import type {Entry, Gazetteer} from './gazetteer';
import {Form, soundKey, spellingKey, withoutLinks} from './names';
import {type Hit, lookUpByEdits, lookUpByPrefix, lookUpExactly} from './search';
import type {Span} from './spans';
import {STREET_TYPES} from './vocabulary';
import {SPELLING_COST} from './weights';

/** A name that a span's words resemble. */
export interface Match {
    entry: Entry;
    form: Form;
    /** Of the spelling: 0 when it is exact. */
    cost: number;
}

/** Anything shorter resembles too many names. */
const LETTERS_FOR = {unfinishedOutside: 3, oneEdit: 4, twoEdits: 6, nameWithTwoEdits: 7, sound: 3, editedSound: 6};

export function exactMatches({shelves}: Gazetteer, {words, literal}: Span): Match[] {
    const significant = withoutLinks(words);
    // The linking words may be the wrong ones: "Saint-Médard-de-Jalles".
    const mayRelink =
        significant.length > 1 && significant.length < words.length && significant.at(-1) === words.at(-1);
    return shelves.flatMap(({entries, names}) => {
        const relinked = mayRelink ? lookUpExactly(names.bySpelling, spellingKey(significant)) : [];
        return [
            ...lookUpExactly(names.bySpelling, spellingKey(words)),
            ...relinked.map(hit => ({...hit, form: hit.form === Form.full ? Form.loose : hit.form})),
        ]
            .filter(({form}) => !literal || form <= Form.withTown)
            .map(({place, form}) => ({entry: entries[place]!, form, cost: 0}));
    });
}

function misspelt(entry: Entry, form: Form, cost: number): Match {
    return {entry, form, cost: cost + (form >= Form.former ? SPELLING_COST.ofPartialName : 0)};
}

/** Names that are unfinished, spelt by ear or one edit away. */
export function closeMatches({shelves}: Gazetteer, {words, attached}: Span): Match[] {
    const [spelling, sound] = [spellingKey(words), soundKey(words)];
    return shelves.flatMap(({entries, names}) => {
        const heard = sound.length >= LETTERS_FOR.sound ? lookUpExactly(names.bySound, sound) : [];
        const edited = spelling.length >= LETTERS_FOR.oneEdit ? lookUpByEdits(names.bySpelling, spelling, 1) : [];
        const begun = attached ? [] : lookUpByPrefix(names.bySpelling, spelling);
        const mayBeUnfinished = ({place, form}: Hit): boolean =>
            form <= Form.loose && (entries[place]!.covered || spelling.length >= LETTERS_FOR.unfinishedOutside);
        const editCost = (place: number): number =>
            heard.some(hit => hit.place === place) ? SPELLING_COST.slip : SPELLING_COST.edit;
        return [
            ...heard.map(({place, form}) => misspelt(entries[place]!, form, SPELLING_COST.byEar)),
            ...edited.map(({place, form}) => misspelt(entries[place]!, form, editCost(place))),
            ...begun
                .filter(mayBeUnfinished)
                .map(({place, form}) => misspelt(entries[place]!, form, SPELLING_COST.unfinished)),
        ];
    });
}

/** Names that are two edits away, or one edit away by ear. These take the longest to find. */
export function distantMatches({shelves}: Gazetteer, {words}: Span): Match[] {
    if (STREET_TYPES.has(words[0]!)) {
        return [];
    }
    const [spelling, sound] = [spellingKey(words), soundKey(words)];
    return shelves.flatMap(({entries, names}) => {
        const heard = sound.length >= LETTERS_FOR.editedSound ? lookUpByEdits(names.bySound, sound, 1) : [];
        const edited = spelling.length >= LETTERS_FOR.twoEdits ? lookUpByEdits(names.bySpelling, spelling, 2) : [];
        return [
            ...heard.map(({place, form}) => misspelt(entries[place]!, form, SPELLING_COST.byEar + SPELLING_COST.edit)),
            ...edited.map(({place, form}) => misspelt(entries[place]!, form, 2 * SPELLING_COST.edit)),
        ].filter(({entry}) => (entry.district ?? entry.town.name).length >= LETTERS_FOR.nameWithTwoEdits);
    });
}
