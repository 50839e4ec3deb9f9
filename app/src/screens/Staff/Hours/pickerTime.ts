import {DateTime} from 'luxon';

export interface TimePickerProps {
    label: string;
    /** "11:30" */
    time: string;
    onChange(time: string): void;
}

/** The picker wants a date in the device's zone. Any day will do on which the clocks do not change. */
export function toPickerDate(time: string): Date {
    return DateTime.fromISO(`2020-01-15T${time}`).toJSDate();
}

export function fromPickerDate(date: Date): string {
    return DateTime.fromJSDate(date).toFormat('HH:mm', {locale: 'en-US'});
}
