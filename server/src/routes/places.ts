import type {Routes} from './plugin';

export const placeRoutes: Routes = async () => {};
