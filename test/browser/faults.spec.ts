import { FUNCTIONS_URL } from '../../dev/addresses';
import { emailField } from './support/accounts';
import { button, openTab, part, text } from './support/app';
import { level, searchField } from './support/chart';
import { createList, goBack, submitSymbols } from './support/lists';
import { expect, test } from './support/test';

const reply =
  (status, body, contentType = 'application/json') =>
  route =>
    route.fulfill({
      status,
      body,
      contentType,
      headers: { 'access-control-allow-origin': '*' },
    });

const FAULTS = {
  'a time-out': () => {},
  'a 429': reply(429, 'Rate exceeded.', 'text/plain'),
  'a 500': reply(500, '{}'),
  'an HTML body': reply(200, '<h1>Join our Wi-Fi</h1>', 'text/html'),
  'a cut-off body': reply(200, '{"quotes":[{"symbol":"RUNG","price":1'),
  'an empty body': reply(200, ''),
};

for (const [name, fault] of Object.entries(FAULTS)) {
  test(`after ${name}, each screen says what failed and no price passes for live`, async ({
    page,
  }) => {
    const expectSoon = words =>
      expect(async () => {
        await page.clock.fastForward(16_000);
        await expect(text(page, words)).toBeVisible({ timeout: 1000 });
      }).toPass({ intervals: [0], timeout: 30_000 });

    await page.clock.install();
    await page.goto('/chart/RUNG');
    await expect(part(page, 'quote-header')).toContainText('Regular hours');
    await expect(level(page, 0.618)).toBeVisible();
    await page.route(`${FUNCTIONS_URL}/**`, fault);

    await expectSoon('Prices are not updating');
    await expect(part(page, 'quote-header')).toContainText(/^170\.00.*As of/);
    await openTab(page, 'MAX');
    await expectSoon('The chart did not load');
    await goBack(page);

    await searchField(page).fill('MS');
    await expectSoon('The search failed');
    await button(page, 'Sign in').tap();
    await emailField(page).fill('nobody@example.com');
    await button(page, 'Send code').tap();
    await expectSoon(/^The server/);
    await expect(emailField(page)).toHaveValue('nobody@example.com');
    await goBack(page);

    await openTab(page, 'Feed');
    await expectSoon('The posts did not load');
    await createList(page, 'Tech');
    await Promise.all([
      submitSymbols(page, 'MSFT'),
      expectSoon(/could not check/i),
    ]);
    await page.unroute(`${FUNCTIONS_URL}/**`);
    await button(page, 'Check again').tap();
    await expect(text(page, '1 added')).toBeVisible();
  });
}
