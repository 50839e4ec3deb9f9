import catalogue from './202701060601-catalogue';
import accounts from './202701060602-accounts';
import places from './202701060603-places';
import money from './202701060604-money';
import type {Statements} from './statements';

/** Imported statically, so that they are in the bundle. A released migration is never edited: add another. */
export const migrations: Record<string, Statements> = {
    '202701060601-catalogue': catalogue,
    '202701060602-accounts': accounts,
    '202701060603-places': places,
    '202701060604-money': money,
};
