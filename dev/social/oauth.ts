import { Router, type Request } from 'express';
import { createHash, randomUUID } from 'node:crypto';
import { htmlPage } from './htmlPage';
import { Rejection } from './wire';

type Client = { secret: string; redirectUri: string };
type Grant = { handle: string; scope: string; challenge: string };

const SIGN_IN_PAGE = htmlPage(
  'Sample social server',
  `<p>Goldrung would like to read, post, block and report for you. Any handle will do here, with no password.</p>
<form method="post">
  <label>Handle <input name="handle" value="sample_you" pattern="\\w{1,30}" required></label>
  <button name="allow" value="yes">Authorise</button>
  <button formnovalidate>Deny</button>
</form>`,
);

const BACK_TO_APP_PAGE = htmlPage(
  'Back to Goldrung',
  `<script>opener.postMessage({ redirect: location.href }, '*'); close();</script>`,
);

export type OAuth = {
  routes: Router;
  /** The handle behind a request's token, if it has one. */
  readerOf: (request: Request, scope: string) => string | undefined;
};

export function createOAuth(): OAuth {
  const clients = new Map<string, Client>();
  const codes = new Map<string, Grant>();
  const tokens = new Map<string, Grant>();

  function checkClient({ body }: Request): void {
    const client = clients.get(body.client_id);
    if (!client || client.secret !== body.client_secret) {
      throw new Rejection(401, 'invalid_client');
    }
  }

  function spendCode({ body }: Request): Grant {
    const grant = codes.get(body.code);
    codes.delete(body.code);
    const challenge = createHash('sha256')
      .update(body.code_verifier ?? '')
      .digest('base64url');
    if (grant?.challenge !== challenge) {
      throw new Rejection(400, 'invalid_grant');
    }
    return grant;
  }

  const routes = Router()
    .post('/api/v1/apps', ({ body }, response) => {
      const [id, secret] = [randomUUID(), randomUUID()];
      clients.set(id, { secret, redirectUri: body.redirect_uris });
      response.json({ client_id: id, client_secret: secret });
    })
    .get('/oauth/authorize', (_request, response) =>
      response.send(SIGN_IN_PAGE),
    )
    .post('/oauth/authorize', ({ query, body }, response) => {
      const client = clients.get(String(query.client_id));
      if (!client || client.redirectUri !== query.redirect_uri) {
        throw new Rejection(400, 'invalid_client');
      }
      const redirect = new URL(client.redirectUri);
      redirect.searchParams.set('state', String(query.state));
      if (body.allow) {
        const code = randomUUID();
        codes.set(code, {
          handle: body.handle,
          scope: String(query.scope),
          challenge: String(query.code_challenge),
        });
        redirect.searchParams.set('code', code);
      } else {
        redirect.searchParams.set('error', 'access_denied');
      }
      response.redirect(redirect.href);
    })
    .post('/oauth/token', (request, response) => {
      checkClient(request);
      const token = randomUUID();
      if (request.body.grant_type !== 'client_credentials') {
        tokens.set(token, spendCode(request));
      }
      response.json({ access_token: token, token_type: 'Bearer' });
    })
    .post('/oauth/revoke', (request, response) => {
      checkClient(request);
      tokens.delete(request.body.token);
      response.json({});
    })
    .get('/back-to-app', (_request, response) =>
      response.send(BACK_TO_APP_PAGE),
    )
    // Stands for the user revoking the app in the server's own settings.
    .delete('/stand-in/tokens/:handle', ({ params }, response) => {
      const own = [...tokens].filter(
        ([, grant]) => grant.handle === params.handle,
      );
      own.forEach(([token]) => tokens.delete(token));
      response.json({ revoked: own.length });
    });

  return {
    routes,
    readerOf(request, scope) {
      const token = request.get('authorization')?.replace('Bearer ', '');
      if (token === undefined) {
        return undefined;
      }
      const grant = tokens.get(token);
      if (!grant) {
        throw new Rejection(401, 'The access token was revoked');
      }
      if (!grant.scope.split(' ').includes(scope)) {
        throw new Rejection(
          403,
          'This action is outside the authorized scopes',
        );
      }
      return grant.handle;
    },
  };
}
