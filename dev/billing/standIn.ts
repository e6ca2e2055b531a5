import express from 'express';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import {
  appleNotificationEndpoint,
  FULL_VERSION_PRODUCT,
  receiptSchema,
} from '../../contracts/billing';
import { FUNCTIONS_URL } from '../addresses';
import { listen, type LocalServer } from '../listen';
import { notificationPayload, transactionPayload } from './applePayloads';
import { createAppleSigner } from './appleSigner';
import { googlePlayApi, ORDER_PREFIX } from './googlePlayApi';
import type { Order } from './Order';
import { ordersPage } from './ordersPage';

const newOrderSchema = z.object({
  store: receiptSchema.shape.store,
  state: z.enum(['paid', 'pending']).default('paid'),
  productId: z.string().default(FULL_VERSION_PRODUCT),
});

type Options = { port?: number; billingUrl?: string };

/** Both app stores: it sells, answers the function's questions and tells it of refunds. */
export function startStoresStandIn({
  port,
  billingUrl = `${FUNCTIONS_URL}/billing`,
}: Options): Promise<LocalServer> {
  const { sign } = createAppleSigner();
  const orders = new Map<string, Order>();

  function move(order: Order, state: Order['state']): Order {
    const { store, id } = order;
    // Google hands out a token before the money arrives. Apple says nothing until then.
    const hasReceipt =
      state === 'paid' || (state === 'pending' && store === 'google');
    const token = store === 'apple' ? sign(transactionPayload(order)) : id;
    const moved = {
      ...order,
      state,
      receipt: hasReceipt ? { store, token } : null,
    };
    orders.set(id, moved);
    return moved;
  }

  function announceRefund(order: Order): Promise<Response> {
    if (order.store === 'google') {
      return fetch(`${billingUrl}/poll-google-play`, { method: 'POST' });
    }
    const revoked = {
      ...transactionPayload(order),
      revocationDate: Date.now(),
    };
    return fetch(`${billingUrl}${appleNotificationEndpoint.path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        signedPayload: sign(notificationPayload('REFUND', sign(revoked))),
      }),
    });
  }

  const app = express()
    .use(googlePlayApi(orders))
    .use((_request, response, next) => {
      response.set('Access-Control-Allow-Origin', '*');
      next();
    })
    .param('id', (_request, response, next, id) => {
      response.locals.order = orders.get(id);
      next(orders.has(id) ? undefined : 'route');
    })
    .get('/', (_request, response) => {
      response.send(ordersPage([...orders.values()]));
    })
    .get('/price', (_request, response) => {
      response.json('$14.99');
    })
    .post('/orders', (request, response) => {
      const order = {
        ...newOrderSchema.parse(request.query),
        id: `${ORDER_PREFIX}${randomUUID()}`,
        placedAt: Date.now(),
        acknowledged: false,
        receipt: null,
      };
      response.json(move(order, order.state));
    })
    .get('/orders/:wanted', (request, response) => {
      response.json(orders.get(request.params.wanted) ?? null);
    })
    .post('/orders/:id/approve', (_request, response) => {
      move(response.locals.order, 'paid');
      response.redirect(303, '/');
    })
    .post('/orders/:id/refund', async (_request, response) => {
      const reply = await announceRefund(
        move(response.locals.order, 'refunded'),
      );
      if (!reply.ok) {
        throw new Error(`The billing function answered ${reply.status}.`);
      }
      response.redirect(303, '/');
    });
  return listen(app, port);
}
