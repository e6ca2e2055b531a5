import { Router } from 'express';
import { APP_ID } from '../../contracts/billing';
import type { Order } from './Order';

export const ORDER_PREFIX = 'order-';

const PURCHASES = `/androidpublisher/v3/applications/${APP_ID}/purchases`;
const PURCHASE_STATES = { paid: 0, refunded: 1, pending: 2 };
/** Small, so that paging is used every day. */
const VOIDED_PER_PAGE = 2;

/** The three calls of the Google Play Developer API that the function makes. A token is an order's id. */
export function googlePlayApi(orders: Map<string, Order>): Router {
  return Router()
    .get(
      `${PURCHASES}/products/:product/tokens/:token`,
      (request, response) => {
        const { token } = request.params;
        if (!token.startsWith(ORDER_PREFIX)) {
          const errors = [{ domain: 'global', reason: 'invalid' }];
          response
            .status(400)
            .json({ error: { code: 400, message: 'Invalid Value', errors } });
          return;
        }
        // An order from before this server started counts as paid.
        const order = orders.get(token);
        response.json({
          kind: 'androidpublisher#productPurchase',
          productId: order?.productId,
          purchaseState: PURCHASE_STATES[order?.state ?? 'paid'],
          acknowledgementState: Number(order?.acknowledged ?? true),
          consumptionState: 0,
        });
      },
    )
    .post<{ token: string }>(
      `${PURCHASES}/products/:product/tokens/:token\\:acknowledge`,
      (request, response) => {
        const order = orders.get(request.params.token);
        if (order) {
          order.acknowledged = true;
        }
        response.sendStatus(204);
      },
    )
    .get(`${PURCHASES}/voidedpurchases`, (request, response) => {
      const voided = [...orders.values()]
        .filter(
          ({ store, state }) => store === 'google' && state === 'refunded',
        )
        .map(({ id }) => ({ purchaseToken: id }));
      const start = Number(request.query.token ?? 0);
      const end = start + VOIDED_PER_PAGE;
      response.json({
        ...(start < voided.length && {
          voidedPurchases: voided.slice(start, end),
        }),
        ...(end < voided.length && {
          tokenPagination: { nextPageToken: String(end) },
        }),
      });
    });
}
