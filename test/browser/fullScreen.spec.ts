import { button, part } from './support/app';
import {
  holdQuotes,
  openChart,
  readLevels,
  watchPricePaths,
} from './support/chart';
import { expect, test } from './support/test';
import { drag, touch } from './support/touch';

test.use({ viewport: { width: 844, height: 390 } });

const at = x => ({ x, y: 220 });

async function openFullScreen(page) {
  await holdQuotes(page);
  await button(page, 'Open full screen').tap();
  await expect(part(page, 'readout')).toBeVisible();
  await expect(part(page, 'price-paths')).toBeVisible();
}

const shownDate = async page =>
  Date.parse((await part(page, 'readout').innerText()).split('\n')[0]);

async function dateUnder(page, x) {
  const finger = await touch(page, at(x));
  await page.waitForTimeout(400);
  await finger.moveTo({ x, y: 230 });
  await finger.lift();
  await expect(page.getByTestId('crosshair')).toBeAttached();
  return shownDate(page);
}

test('the crosshair reads each bar, and redraws no price path', async ({
  page,
}) => {
  await openChart(page, 'RUNG');
  await openFullScreen(page);
  const pathChanges = await watchPricePaths(page);

  const finger = await touch(page, at(60));
  await finger.moveTo(at(300));
  await expect(part(page, 'readout')).toHaveText(
    '9 Mar 2026O 150.00H 150.00L 150.00C 150.00Vol 1.00K',
  );
  await finger.moveTo(at(500));
  await expect(part(page, 'readout')).toContainText('10 Mar 2026O 200.00');
  await finger.lift();
  expect(await pathChanges()).toBe(0);
});

test('a pinch zooms about the fingers, a drag pans, and a double tap resets', async ({
  page,
}) => {
  const WEEK = 7 * 86_400_000;
  await openChart(page, 'MSFT?range=1Y');
  const levels = await readLevels(page);
  await openFullScreen(page);
  const whole = await part(page, 'price-paths').innerHTML();
  const today = await shownDate(page);
  const focus = await dateUnder(page, 300);

  const fingers = await touch(page, at(260), at(340));
  await fingers.moveTo(at(60), at(540));
  await fingers.lift();
  await expect.poll(() => shownDate(page)).toBeLessThan(today - 12 * WEEK);
  expect(Math.abs((await dateUnder(page, 300)) - focus)).toBeLessThan(WEEK);

  await drag(page, at(300), at(700));
  expect(Math.abs((await dateUnder(page, 700)) - focus)).toBeLessThan(2 * WEEK);

  await page.touchscreen.tap(400, 220);
  await page.touchscreen.tap(400, 220);
  await expect.poll(() => part(page, 'price-paths').innerHTML()).toBe(whole);

  await button(page, 'Close').tap();
  expect(await readLevels(page)).toEqual(levels);
});
