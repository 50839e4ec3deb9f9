const LIGATURES: Record<string, string> = {œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l'};

const ABBREVIATIONS = new Map([
    ['st', 'saint'],
    ['ste', 'sainte'],
    ['sts', 'saints'],
    ['stes', 'saintes'],
    ['mt', 'mont'],
]);

/** A place's name as plain words, the same however it was typed: "St-Médard" and "SAINT MEDARD" give "saint medard". */
export function foldPlaceText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f\u00ad\u200b-\u200d]/g, '')
        .replace(/[œæßøł]/g, letter => LIGATURES[letter] ?? letter)
        .replace(/([ -])s\//g, '$1sur ')
        .split(/[^\p{Lu}\p{Ll}\p{Lo}\d]+/u)
        .filter(Boolean)
        .map(word => ABBREVIATIONS.get(word) ?? word)
        .join(' ');
}
