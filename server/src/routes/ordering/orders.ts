import {idempotencyHeaders, idParams} from '@click-collect/core/entities/fields';
import {
    collectRequest,
    keyParams,
    order,
    orderPage,
    orderRequest,
    ordersQuery,
    revealedCode,
    statusChange,
} from '@click-collect/core/entities/order';
import {cancelOrder, setStatus} from '../../services/orders/actions';
import {collectOrder, revealCode} from '../../services/orders/collecting';
import {placeOrder} from '../../services/orders/placing';
import {listOrders, presentOrder, readOrderAs, readOrderByKey} from '../../services/orders/records';
import type {MoneyContext} from '../../services/payments/context';
import type {Routes} from '../plugin';

const customer = {access: 'customer'} as const;
const staff = {access: 'staff'} as const;
const response = {200: order};
const params = idParams;

export const orderRoutes: Routes<MoneyContext> = async (app, {context}) => {
    app.post(
        '/orders',
        {
            config: customer,
            schema: {
                summary: "Place and pay an order: 200 on a replay, 202 while the card's outcome is unknown",
                headers: idempotencyHeaders,
                body: orderRequest,
                response: {200: order, 201: order, 202: order},
            },
        },
        async ({caller, headers, body}, reply) => {
            const placed = await placeOrder(context, caller, headers['idempotency-key'], body);
            void reply.code(placed.order.status === 'pending_payment' ? 202 : placed.replayed ? 200 : 201);
            return presentOrder(context, placed.order, caller);
        },
    );

    app.get(
        '/orders',
        {
            schema: {
                summary: "A customer's own orders, or the board of the staff's restaurant, newest first",
                querystring: ordersQuery,
                response: {200: orderPage},
            },
        },
        ({caller, query}) => listOrders(context, caller, query),
    );

    app.get('/orders/:id', {schema: {summary: 'An order', params, response}}, async ({caller, params: {id}}) =>
        presentOrder(context, await readOrderAs(context, caller, id), caller),
    );

    app.get(
        '/orders/by-key/:key',
        {config: customer, schema: {summary: 'The order placed with an Idempotency-Key', params: keyParams, response}},
        async ({caller, params: {key}}) => presentOrder(context, await readOrderByKey(context, caller, key), caller),
    );

    app.post(
        '/orders/:id/cancel',
        {schema: {summary: 'Cancel a paid order or, as staff, mark a ready one as not collected', params, response}},
        async ({caller, params: {id}}) => presentOrder(context, await cancelOrder(context, caller, id), caller),
    );

    app.patch(
        '/orders/:id/status',
        {config: staff, schema: {summary: 'Move an order on, or reject it', params, body: statusChange, response}},
        async ({caller, params: {id}, body}) =>
            presentOrder(context, await setStatus(context, caller, id, body.status), caller),
    );

    app.post(
        '/orders/:id/collect',
        {
            config: staff,
            schema: {summary: 'Hand over an order against its code', params, body: collectRequest, response},
        },
        async ({caller, params: {id}, body}) =>
            presentOrder(context, await collectOrder(context, caller, body.code, id), caller),
    );

    app.post(
        '/orders/collect',
        {config: staff, schema: {summary: 'Hand over the order that has a code', body: collectRequest, response}},
        async ({caller, body}) => presentOrder(context, await collectOrder(context, caller, body.code), caller),
    );

    app.post(
        '/orders/:id/reveal-code',
        {
            config: staff,
            schema: {summary: "Reveal a ready order's code, on the record", params, response: {200: revealedCode}},
        },
        async ({caller, params: {id}}) => ({pickup_code: await revealCode(context, caller, id)}),
    );
};
