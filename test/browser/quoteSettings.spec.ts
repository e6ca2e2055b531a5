import { expectAccessible } from './support/accessibility';
import { button, choose, openTab, part, text } from './support/app';
import { addSymbols, createList, goBack, shownSymbols } from './support/lists';
import { overrideQuotes, stopOverriding } from './support/quotes';
import { expect, test } from './support/test';
import { centreOf, drag, touch } from './support/touch';

test.afterEach(stopOverriding);

test('acceptance 9: prices refresh every 5 s with 4 decimals, and never move a row under a finger', async ({
  page,
}) => {
  const figures = {
    CAT: { price: 712.5, changePct: 2 },
    PEP: { changePct: 1 },
  };
  await overrideQuotes(page, figures);
  await page.clock.install();
  await page.goto('/');
  await openTab(page, 'Settings');
  await button(page, /^Quote refresh/).tap();
  await choose(page, 'Every 5 seconds');
  await choose(page.getByRole('radiogroup', { name: 'Decimal places' }), '4');

  await createList(page, 'Movers');
  await addSymbols(page, 'PEP CAT');
  await button(page, /^Sort/).tap();
  await choose(page, 'Change %');
  const price = part(part(page, 'quote-CAT'), 'price');
  await expect(price).toHaveText('712.5000');
  await expect.poll(() => shownSymbols(page)).toEqual(['CAT', 'PEP']);

  const finger = await touch(
    page,
    await centreOf(button(page, 'Details of CAT')),
  );
  // Five seconds of the page's time are all that pass, however slow the machine is.
  figures.CAT.price = 712.75;
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await expect(price).toHaveText('712.7500');
  figures.CAT = { price: 690.1234, changePct: -1 };
  await page.clock.runFor(5100);
  await expect(price).toHaveText('690.1234');
  expect(await shownSymbols(page)).toEqual(['CAT', 'PEP']);

  await page.clock.resume();
  await finger.lift();
  await expect.poll(() => shownSymbols(page)).toEqual(['PEP', 'CAT']);
});

test('the market bar takes up to ten symbols, in the chosen order', async ({
  page,
}) => {
  await page.goto('/');
  await openTab(page, 'Settings');
  await expect(text(page, /^Version \d+\.\d+/)).toBeVisible();
  await expect(text(page, 'not investment advice')).toBeVisible();
  await button(page, /^Market bar/).tap();
  await button(page, 'Remove QQQ').tap();
  await button(page, 'Move SPY down').tap();
  await expectAccessible(page);

  for (const symbol of ['CAT', 'PEP', 'XOM', 'JPM', 'WMT', 'IBM', 'AMD']) {
    await page.getByRole('textbox', { name: 'Add a symbol' }).fill(symbol);
    await part(page, `result-${symbol}`).tap();
  }
  await expect(part(page, 'toast')).toContainText('The market bar is full');

  await goBack(page);
  await openTab(page, 'Home');
  await expect(part(page, 'market-bar').getByRole('button')).toContainText(
    'AAPL SPY MSFT NVDA CAT PEP XOM JPM WMT IBM'.split(' '),
  );
});

test('a sheet springs back from a short drag, and closes at a long one or a tap outside', async ({
  page,
}) => {
  const sheet = page.getByRole('dialog');
  async function dragDown(distance) {
    const grip = await centreOf(sheet.getByRole('heading'));
    await drag(page, grip, { ...grip, y: grip.y + distance });
    return grip;
  }
  await page.goto('/');
  await openTab(page, 'Settings');
  await button(page, /^Quote refresh/).tap();
  const atRest = await dragDown(50);
  await expect.poll(() => centreOf(sheet.getByRole('heading'))).toEqual(atRest);
  await dragDown(140);
  await expect(sheet).toBeHidden();

  await button(page, /^Quote refresh/).tap();
  await expect(sheet).toBeVisible();
  await page.touchscreen.tap(100, 100);
  await expect(sheet).toBeHidden();
});
