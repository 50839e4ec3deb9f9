import type {Restaurant} from '../entities/restaurant';
import {DAY, HOUR, MINUTE} from './durations';
import {fromWallClock, toWallClock} from './zones';

export type Schedule = Pick<Restaurant, 'hours' | 'timezone' | 'lead_time_min' | 'paused'>;

const SLOT_MS = 15 * MINUTE;
const CARRY_OVER_MS = 2 * HOUR;

interface Span {
    start: number;
    end: number;
}

function sinceMidnight(time: string): number {
    return Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) * MINUTE;
}

/** The ranges that open a number of days from today. */
function spansOfDay({hours, timezone}: Schedule, now: number, daysAhead: number): Span[] {
    const midnight = (Math.floor(toWallClock(timezone, now) / DAY) + daysAhead) * DAY;
    const weekday = new Date(midnight).getUTCDay();
    return hours
        .filter(range => range.weekday === weekday)
        .map(({open, close}) => ({
            start: fromWallClock(timezone, midnight + sinceMidnight(open)),
            end: fromWallClock(timezone, midnight + sinceMidnight(close) + (close <= open ? DAY : 0)),
        }));
}

function currentSpans(schedule: Schedule, now: number): Span[] {
    return [...spansOfDay(schedule, now, -1), ...spansOfDay(schedule, now, 0)].filter(({end}) => end > now);
}

/** From the first to the last instant at which a slot may fall. */
function slotWindows(schedule: Schedule, now: number): Span[] {
    if (schedule.paused) {
        return [];
    }
    const current = currentSpans(schedule, now);
    const carriedOver = spansOfDay(schedule, now, 1)
        .filter(({start}) => current.some(({end}) => end === start))
        .map(({start, end}) => ({start, end: Math.min(end, start + CARRY_OVER_MS)}));
    const earliest = now + schedule.lead_time_min * MINUTE;
    return [...current, ...carriedOver].map(({start, end}) => ({start: Math.max(start, earliest), end: end - SLOT_MS}));
}

export function isOpenNow(schedule: Schedule, now: number): boolean {
    return !schedule.paused && currentSpans(schedule, now).some(({start}) => start <= now);
}

// Every zone's offset is a whole number of quarter-hours, so local quarter-hours are those of UTC.
export function offeredSlots(schedule: Schedule, now: number): number[] {
    const slots = new Set<number>();
    for (const {start, end} of slotWindows(schedule, now)) {
        for (let slot = Math.ceil(start / SLOT_MS) * SLOT_MS; slot <= end; slot += SLOT_MS) {
            slots.add(slot);
        }
    }
    return [...slots].sort((a, b) => a - b);
}

export function isSlotOffered(schedule: Schedule, now: number, slot: number): boolean {
    return slot % SLOT_MS === 0 && slotWindows(schedule, now).some(({start, end}) => start <= slot && slot <= end);
}
