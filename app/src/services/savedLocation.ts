import type {Point} from '@click-collect/core/entities/place';
import {createAccountStore} from '../utils/accountStore';

export interface SavedLocation extends Point {
    label: string;
}

export const locationStore = createAccountStore<{location: SavedLocation | null}>('location', {location: null});
