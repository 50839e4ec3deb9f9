import type {Routes} from '../plugin';

export const orderingRoutes: Routes = async () => {};
