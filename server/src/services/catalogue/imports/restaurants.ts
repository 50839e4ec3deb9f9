import {randomUUID} from 'node:crypto';
import {requiredText} from '@click-collect/core/entities/fields';
import {latitude, longitude} from '@click-collect/core/entities/place';
import {leadTime} from '@click-collect/core/entities/restaurant';
import {IANAZone} from 'luxon';
import {z} from 'zod';
import type {Context} from '../../../utils/context';
import {numberCell, parsedCell} from '../../../utils/csv/cells';
import {readCsv} from '../../../utils/csv/read';
import {nameKey} from '../names';
import {type RestaurantRow, restaurantsByRef, revise} from '../restaurants';
import {parseDate, parseDayHours, parseTags} from './parsers';
import {positionCheck} from './position';
import {type ImportCounts, type ImportOptions, repeatFinder, runImport} from './run';

const DEFAULT_ZONE = 'Europe/Paris';
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

const day = parsedCell(parseDayHours, 'hours such as 11:30-14:30 18:30-01:00, or nothing').refine(
    ranges => ranges.length <= 10,
    'Use at most 10 ranges a day',
);

const restaurantRow = z.object({
    name: requiredText(120),
    cuisine_tags: requiredText(200).transform(parseTags),
    address: requiredText(300),
    town: requiredText(120),
    lat: numberCell(latitude),
    lng: numberCell(longitude),
    lead_time_min: z
        .string()
        .transform(text => text.replace(/\s?(mn|min(ute)?s?)$/i, ''))
        .pipe(numberCell(leadTime)),
    mon: day,
    tue: day,
    wed: day,
    thu: day,
    fri: day,
    sat: day,
    sun: day,
    ref: requiredText(120).optional(),
    phone: requiredText(40).optional(),
    timezone: z
        .string()
        .refine(zone => /^[a-z]/i.test(zone) && IANAZone.isValidZone(zone), `Expected a zone such as ${DEFAULT_ZONE}`)
        .optional(),
    created_at: z
        .string()
        .refine(text => parseDate(text, 'UTC') !== null, 'Expected a date with the year first, such as 2027-01-02')
        .optional(),
});
type Row = z.output<typeof restaurantRow>;

type ImportedColumns = Omit<RestaurantRow, 'id' | 'paused' | 'active' | 'revision'>;

/** A column that the file lacks keeps its stored value. */
function columnsOf(row: Row, stored: RestaurantRow | undefined, now: number): ImportedColumns {
    const {name, address, town, lat, lng, lead_time_min} = row;
    const phone = ('phone' in row ? row.phone : stored?.phone) ?? null;
    const timezone = row.timezone ?? stored?.timezone ?? DEFAULT_ZONE;
    return {
        ref: row.ref ?? name,
        name,
        address,
        town,
        lat,
        lng,
        lead_time_min,
        phone,
        timezone,
        phone_visible: Number(phone !== null),
        cuisine_tags: JSON.stringify(row.cuisine_tags),
        hours: JSON.stringify(WEEKDAYS.flatMap((column, weekday) => row[column].map(range => ({weekday, ...range})))),
        created_at: row.created_at ? parseDate(row.created_at, timezone)! : (stored?.created_at ?? now),
    };
}

export async function importRestaurants(
    context: Context,
    file: string,
    options: ImportOptions = {},
): Promise<ImportCounts> {
    const keyOf = (row: Row): string => nameKey(row.ref ?? row.name);
    const misplaced = await positionCheck(context);
    const repeated = repeatFinder();
    const rows = await readCsv(file, restaurantRow, (row, line) => {
        const repeat = repeated(keyOf(row), line);
        return repeat
            ? {column: row.ref ? 'ref' : 'name', message: `${repeat}; give each its own ref`}
            : misplaced(row);
    });
    return runImport(context.db, options, async (db, counts) => {
        const known = await restaurantsByRef(db);
        for (const row of rows) {
            const stored = known.get(keyOf(row));
            const columns = columnsOf(row, stored, context.clock.now());
            if (stored) {
                await revise(db, stored.id, columns);
            } else {
                await db
                    .insertInto('restaurants')
                    .values({id: randomUUID(), ...columns})
                    .execute();
            }
            counts[stored ? 'updated' : 'added']++;
        }
    });
}
