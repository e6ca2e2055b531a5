import { Router, type Response } from 'express';

const FAULTS = {
  'time-out': () => {},
  '429': response =>
    response
      .writeHead(429, {
        'Content-Type': 'application/json',
        'X-RateLimit-Reset': new Date(Date.now() + 150_000).toISOString(),
      })
      .end('{"error":"Too many requests"}'),
  '500': response =>
    response.status(500).type('json').end('{"error":"Something broke"}'),
  'HTML 500': response =>
    response.status(500).type('html').end('<h1>We are sorry</h1>'),
  'HTML 200': response => response.type('html').end('<h1>Maintenance</h1>'),
  'cut-off body': response =>
    response.type('json').write('[{"id":"1', () => response.destroy()),
  'empty body': response => response.type('json').end(),
} satisfies Record<string, (response: Response) => unknown>;

export const FAULT_NAMES = Object.keys(FAULTS);

type Order = {
  fault?: keyof typeof FAULTS;
  /** Whether the request is carried out before its answer is spoilt. */
  afterActing?: boolean;
};

/**
 * `PUT /stand-in/faults` with `{ match, fault }` spoils every request whose path
 * or body holds `match`. The same without a fault ends it.
 */
export function createFaults(): Router {
  const orders = new Map<string, Order>();
  return Router()
    .put('/stand-in/faults', ({ body }, response) => {
      orders.set(body.match, body);
      response.json({});
    })
    .use((request, response, next) => {
      const summary = `${request.url} ${JSON.stringify(request.body)}`;
      for (const [match, { fault, afterActing }] of orders) {
        if (fault && summary.includes(match)) {
          if (!afterActing) {
            return FAULTS[fault](response);
          }
          response.json = () => {
            FAULTS[fault](response);
            return response;
          };
        }
      }
      next();
    });
}
