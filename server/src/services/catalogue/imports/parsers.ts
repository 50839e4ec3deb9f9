import type {OptionDraft} from '@click-collect/core/entities/menu';
import type {OpeningRange} from '@click-collect/core/entities/restaurant';
import {parseEuros} from '@click-collect/core/rules/money';
import {DateTime} from 'luxon';
import {nameKey} from '../names';

// Each parser reads a cell as people type it, and gives null for one that it would have to guess at.

export type DayRange = Omit<OpeningRange, 'weekday'>;

const CLOSED = /^(|[-–—]|closed|ferm[eé]e?)$/;
const ALL_DAY = /^(24 ?h|24h?\/(24h?|7)|all day)$/;
const TIME = String.raw`(\d{1,2})(?:[:.](\d\d)|( ?h)(?: ?(\d\d))?)?(?: ?([ap])\.?m\.?)?`;
const RANGE = new RegExp(
    String.raw`(?:de |from )?${TIME} ?(?:[-–—−]|à|to) ?${TIME}(?:$|(?: et | and | ?[,;|/&+] ?| ))`,
    'gy',
);

function parseTime([hours, minutes, frenchMark, frenchMinutes, half]: (string | undefined)[]): string | null {
    const [hour, minute] = [Number(hours), minutes ?? frenchMinutes ?? '00'];
    // A bare "9-5" could end in the afternoon or in the night.
    const isPlain = half ? hour >= 1 && hour <= 12 : (minutes ?? frenchMark) && hour * 60 + Number(minute) <= 24 * 60;
    const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour % 24;
    return isPlain && minute < '60' ? `${String(hourOfDay).padStart(2, '0')}:${minute}` : null;
}

/** "11:30-14:30 18:30-01:00", "11h30 à 14h, 19h-22h", "9am-5pm", "closed". */
export function parseDayHours(typed: string): DayRange[] | null {
    const text = nameKey(typed);
    if (CLOSED.test(text)) {
        return [];
    }
    if (ALL_DAY.test(text)) {
        return [{open: '00:00', close: '00:00'}];
    }
    const matches = [...text.matchAll(RANGE)];
    const ranges = matches.map(match => ({open: parseTime(match.slice(1, 6)), close: parseTime(match.slice(6))}));
    const isWhole = matches.map(([matched]) => matched).join('') === text;
    return isWhole && ranges.every((range): range is DayRange => Boolean(range.open && range.close)) ? ranges : null;
}

// "Cheese=1, Bacon=2" would otherwise be one option named "Cheese=1, Bacon".
const HOLDS_ANOTHER_OPTION = /= ?[+€]?\d+([.,]\d+)?[€\s;,/]/;

/** "Extra cheese=1.50|No onions=0". */
export function parseOptions(typed: string): OptionDraft[] | null {
    const options: OptionDraft[] = [];
    for (const part of typed.split(/[|\n]/).filter(text => text.trim())) {
        const equals = part.lastIndexOf('=');
        const label = part.slice(0, equals).trim();
        const extra_cents = parseEuros(part.slice(equals + 1).replace(/^\s*\+/, ''));
        if (equals < 0 || extra_cents === null || HOLDS_ANOTHER_OPTION.test(label)) {
            return null;
        }
        options.push({label, extra_cents});
    }
    return options;
}

export function parseTags(typed: string): string[] {
    return [...new Set(typed.split(/[|,;/\n]/).map(nameKey))].filter(Boolean);
}

/** ISO 8601, or a date with slashes whose day cannot be its month. A time without an offset is in `zone`. */
export function parseDate(typed: string, zone: string): number | null {
    const withSlashes = typed.replace(/[.-]/g, '/');
    const readings = [
        /^\d{4}-\d\d-\d\d/.test(typed) && DateTime.fromISO(typed.replace(' ', 'T'), {zone}),
        ...['d/M/yyyy', 'M/d/yyyy', 'yyyy/M/d'].map(format => DateTime.fromFormat(withSlashes, format, {zone})),
    ];
    const [instant, other] = new Set(readings.flatMap(date => (date && date.isValid ? date.toMillis() : [])));
    return other === undefined ? (instant ?? null) : null;
}
