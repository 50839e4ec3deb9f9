import type {Routes} from '../plugin';
import {browsingRoutes} from './browsing';
import {editingRoutes} from './editing';

export const catalogueRoutes: Routes = async (app, {context}) => {
    await app.register(browsingRoutes, {context});
    await app.register(editingRoutes, {context});
};
