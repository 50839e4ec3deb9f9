import {FixedOffsetZone, IANAZone} from 'luxon';
import {DAY, MINUTE} from './durations';

// Asking Intl for an offset costs more than the rest of an order, so it is asked once for each zone and day.
const steadyOffsets = new Map<string, number | null>();

function offsetMs(zone: string, instant: number): number {
    const dayStart = Math.floor(instant / DAY) * DAY;
    const key = `${zone} ${dayStart}`;
    let steady = steadyOffsets.get(key);
    if (steady === undefined) {
        const first = IANAZone.create(zone).offset(dayStart);
        steady = first === IANAZone.create(zone).offset(dayStart + DAY) ? first : null;
        steadyOffsets.set(key, steady);
    }
    return (steady ?? IANAZone.create(zone).offset(instant)) * MINUTE;
}

/** What the zone's clocks read at an instant, counted as if that reading were UTC. */
export function toWallClock(zone: string, instant: number): number {
    return instant + offsetMs(zone, instant);
}

/** A reading that occurs twice is its first occurrence; one that is skipped moves forward with the clocks. */
export function fromWallClock(zone: string, wallClock: number): number {
    const byOldOffset = wallClock - offsetMs(zone, wallClock - DAY);
    const byNewOffset = wallClock - offsetMs(zone, wallClock + DAY);
    return toWallClock(zone, byOldOffset) !== wallClock && toWallClock(zone, byNewOffset) === wallClock
        ? byNewOffset
        : byOldOffset;
}

/** ISO 8601 to the second, with the zone's own offset. */
export function formatInstant(zone: string, instant: number): string {
    const offset = offsetMs(zone, instant);
    const reading = new Date(instant + offset).toISOString().slice(0, 19);
    return reading + FixedOffsetZone.instance(offset / MINUTE).formatOffset(0, 'short');
}
