import {openingRange} from '@click-collect/core/entities/restaurant';
import fc from 'fast-check';
import {parseDate, parseDayHours, parseOptions, parseTags} from '../../src/services/catalogue/imports/parsers';

fc.configureGlobal({seed: 20270106, numRuns: 500});

const two = (value: number) => String(value).padStart(2, '0');

const TIME_STYLES = [
    (h, m) => `${two(h)}:${two(m)}`,
    (h, m) => `${h}.${two(m)}`,
    (h, m) => `${h}h${m ? two(m) : ''}`,
    (h, m) => `${h} H ${two(m)}`,
    (h, m) => `${h % 12 || 12}${m ? `:${two(m)}` : ''}${h < 12 ? 'am' : ' PM'}`,
];

const time = fc
    .tuple(fc.nat(23), fc.oneof(fc.constant(0), fc.nat(59)), fc.constantFrom(...TIME_STYLES))
    .map(([h, m, style]) => ({value: `${two(h)}:${two(m)}`, typed: style(h, m)}));

test('hours mean the same however they are typed', () => {
    const ranges = fc.array(fc.tuple(time, time), {maxLength: 3});
    const dashes = fc.constantFrom('-', ' – ', ' à ', ' to ');
    const gaps = fc.constantFrom(' ', ', ', ' / ', '\n', ' et ', ';', '\u00a0');
    fc.assert(
        fc.property(ranges, dashes, gaps, (pairs, dash, gap) => {
            const typed = pairs.map(([open, close]) => open.typed + dash + close.typed).join(gap);
            expect(parseDayHours(typed)).toEqual(
                pairs.map(([open, close]) => ({open: open.value, close: close.value})),
            );
        }),
    );
});

test('whatever is read as hours is valid hours', () => {
    const piece = fc.oneof(fc.nat(70).map(String), fc.constantFrom(':', 'h', 'h-', '-', ' ', 'pm', '00'));
    fc.assert(
        fc.property(fc.array(piece, {maxLength: 8}), pieces =>
            (parseDayHours(pieces.join('')) ?? []).every(
                range => openingRange.safeParse({weekday: 0, ...range}).success,
            ),
        ),
        {numRuns: 20_000},
    );
});

test.each([
    ['Fermé', []],
    ['24/24', [{open: '00:00', close: '00:00'}]],
    ['18:00-24:00', [{open: '18:00', close: '00:00'}]],
    ...['9-5', '11-2pm', '11:30', '25:00-26:00', '11:60-12:00', '13pm-2pm', '11:30-14:30 soir'].map(text => [
        text,
        null,
    ]),
])('the day "%s" reads as %j', (typed: string, ranges) => {
    expect(parseDayHours(typed)).toEqual(ranges);
});

test('options mean the same however their prices are typed', () => {
    const styles = [c => (c / 100).toFixed(2), c => ` +${String(c / 100).replace('.', ',')} € `, c => `€${c / 100}`];
    const option = fc.record({label: fc.stringMatching(/^[A-Zé][a-z ,'&-]{0,12}[a-z]$/), extra_cents: fc.nat(99_999)});
    fc.assert(
        fc.property(fc.array(option, {maxLength: 5}), fc.constantFrom(...styles), (options, style) => {
            const typed = options.map(({label, extra_cents}) => `${label} =${style(extra_cents)}`).join('| ');
            expect(parseOptions(typed)).toEqual(options);
        }),
    );
});

test.each(['Cheese', '150', 'Cheese=', 'Cheese=-1', 'Cheese=1,234', 'Cheese=1;Bacon=2', 'Cheese=1.50, Bacon=2'])(
    'the options "%s" are refused',
    typed => expect(parseOptions(typed)).toBeNull(),
);

test('tags are read in any case, once each', () => {
    expect(parseTags('Pizza | Fast  Food, pizza|')).toEqual(['pizza', 'fast food']);
});

test.each([
    ['2026-11-25', Date.parse('2026-11-25T00:00+01:00')],
    ['2026-11-25 10:00:00Z', Date.parse('2026-11-25T10:00Z')],
    ['25/11/2026', Date.parse('2026-11-25T00:00+01:00')],
    ['11/25/2026', Date.parse('2026-11-25T00:00+01:00')],
    ['01/02/2026', null],
    ['2026-02-30', null],
    ['4635', null],
])('the date %s reads as %s', (typed, instant) => {
    expect(parseDate(typed, 'Europe/Paris')).toBe(instant);
});
