import {idParams} from '@click-collect/core/entities/fields';
import {menu} from '@click-collect/core/entities/menu';
import {nearbyQuery, nearbyReply, restaurantList, slotsReply} from '@click-collect/core/entities/restaurant';
import {menuJson, nearbyRestaurants, slotsOf} from '../../services/catalogue/browsing';
import {addFavourite, favouritesOf, removeFavourite} from '../../services/catalogue/favourites';
import {noBody, type Routes} from '../plugin';

export const browsingRoutes: Routes = async (app, {context}) => {
    app.get('/restaurants', {schema: {querystring: nearbyQuery, response: {200: nearbyReply}}}, ({query}) =>
        nearbyRestaurants(context, query, query.radius),
    );

    app.get('/restaurants/:id/menu', {schema: {params: idParams, response: {200: menu}}}, async (request, reply) => {
        const json = await menuJson(context, request.caller, request.params.id);
        // Fastify sends bytes as they are, which the route's type cannot express.
        return reply.type('application/json; charset=utf-8').send(json as never);
    });

    app.get('/restaurants/:id/slots', {schema: {params: idParams, response: {200: slotsReply}}}, ({caller, params}) =>
        slotsOf(context, caller, params.id),
    );

    const config = {access: 'customer'} as const;

    app.get('/favourites', {config, schema: {response: {200: restaurantList}}}, async ({caller}) => ({
        restaurants: await favouritesOf(context, caller),
    }));

    const favourite = {config, schema: {params: idParams, response: {204: noBody}}};

    app.put('/favourites/:id', favourite, async ({caller, params}, reply) => {
        await addFavourite(context, caller, params.id);
        return reply.code(204).send();
    });

    app.delete('/favourites/:id', favourite, async ({caller, params}, reply) => {
        await removeFavourite(context, caller, params.id);
        return reply.code(204).send();
    });
};
