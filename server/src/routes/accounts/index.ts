import type {Routes} from '../plugin';

export const accountRoutes: Routes = async () => {};
