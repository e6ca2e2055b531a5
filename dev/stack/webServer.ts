import express from 'express';
import Metro from 'metro';
import { readFile } from 'node:fs/promises';
import { PORTS } from '../addresses';
import { listen, type LocalServer } from '../listen';
import type { PageSettings } from '../PageSettings';

export function bundlePath(entry: string, production: boolean): string {
  return `/${entry}.bundle?platform=web&dev=${!production}&minify=${production}`;
}

/** Metro, with the app's page at every other path. Resolves once the app is bundled. */
export async function startWebServer(
  settings: PageSettings,
  production: boolean,
): Promise<LocalServer> {
  const config = await Metro.loadConfig({ config: 'dev/metro.config.js' });
  const metro = await Metro.createConnectMiddleware(
    { ...config, reporter: { update: () => {} } },
    { watch: true },
  );
  const bundle = bundlePath('dev/browser/index', production);
  const page = (await readFile('dev/browser/index.html', 'utf8'))
    .replace('"{{settings}}"', JSON.stringify(settings))
    .replace('{{bundle}}', bundle);

  const server = await listen(
    express()
      .get(/\.(bundle|map)$|^\/assets\//, metro.middleware)
      .use((_request, response) => response.send(page)),
    PORTS.app,
  );
  const close = (): Promise<void> => server.close().then(metro.end);

  const built = await fetch(server.url + bundle);
  const output = await built.text();
  if (!built.ok) {
    await close();
    throw new Error(`The app did not bundle: ${JSON.parse(output).message}`);
  }
  return { url: server.url, close };
}
