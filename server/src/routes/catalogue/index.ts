import type {Routes} from '../plugin';

export const catalogueRoutes: Routes = async () => {};
