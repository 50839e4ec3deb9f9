import {DateTime} from 'luxon';

// An instant carries its restaurant's offset, which is all that is needed to show it whatever the device's zone.
function asSent(instant: string): DateTime {
    return DateTime.fromISO(instant, {setZone: true, locale: 'en-US'});
}

/** "12:30" */
export function formatTime(instant: string): string {
    return instant.slice(11, 16);
}

/** "Tue 12 Jan 2027, 12:30" */
export function formatDateTime(instant: string): string {
    return asSent(instant).toFormat('ccc d LLL yyyy, HH:mm');
}

export interface LabelledSlot {
    instant: string;
    time: string;
    /** What sets the slot apart from another at the same time, or from today's. */
    note: string | null;
}

export function labelSlots(slots: readonly string[], now: string): LabelledSlot[] {
    const offsets = new Set([now, ...slots].map(instant => asSent(instant).offset));
    const summerOffset = Math.max(...offsets);
    const readings = slots.map(slot => slot.slice(0, 16));
    return slots.map(instant => {
        const reading = instant.slice(0, 16);
        const repeated = readings.indexOf(reading) !== readings.lastIndexOf(reading);
        const season = asSent(instant).offset === summerOffset ? 'summer time' : 'winter time';
        const day = instant.slice(0, 10) === now.slice(0, 10) ? null : 'tomorrow';
        return {instant, time: formatTime(instant), note: repeated ? season : day};
    });
}
