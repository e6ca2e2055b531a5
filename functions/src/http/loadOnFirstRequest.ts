import type { Express, Request, Response } from 'express';

/** All functions share one entry file. This way each loads only its own libraries. */
export function loadOnFirstRequest(
  load: () => Promise<Express>,
): (request: Request, response: Response) => Promise<void> {
  let app: Promise<Express> | undefined;
  return async (request, response) => {
    app ??= load();
    (await app)(request, response);
  };
}
