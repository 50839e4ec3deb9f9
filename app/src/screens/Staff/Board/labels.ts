import type {Order} from '@click-collect/core/entities/order';
import {MINUTE} from '@click-collect/core/rules/durations';
import type {Tone} from '../../../styles/tones';

/** "5 min", "1 h 20 min" */
export function formatSpan(ms: number): string {
    const minutes = Math.floor(Math.abs(ms) / MINUTE);
    return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Once an order is ready it is the customer, not the kitchen, who is late. */
export function timing({status, pickup_at}: Order, now: number): {title: string; tone: Tone} {
    const overdueMs = now - Date.parse(pickup_at);
    const span = formatSpan(overdueMs);
    if (Math.abs(overdueMs) < MINUTE) {
        return {title: 'Due now', tone: 'warning'};
    }
    if (overdueMs < 0) {
        return {title: `In ${span}`, tone: 'neutral'};
    }
    return status === 'ready' ? {title: `Waiting ${span}`, tone: 'neutral'} : {title: `Late by ${span}`, tone: 'error'};
}
