import type {Routes} from '../plugin';
import {profileRoutes} from './profile';
import {signInRoutes} from './signIn';

export const accountRoutes: Routes = async (app, {context}) => {
    await app.register(signInRoutes, {context});
    await app.register(profileRoutes, {context});
};
