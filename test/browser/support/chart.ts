import { button, part } from './app';
import { expect } from './test';

export const level = (page, ratio, price = '') =>
  page.getByRole('group', { name: `Level ${ratio}, ${price}` });

export const levelRows = page => page.getByRole('group', { name: /^Level / });

/** The prices of the levels' card, by ratio. */
export async function readLevels(page) {
  await expect(level(page, 0.618)).toBeVisible();
  const labels = await levelRows(page).evaluateAll(rows =>
    rows.map(row => row.ariaLabel),
  );
  return Object.fromEntries(
    labels.map(label => label.replace('Level ', '').split(', ')),
  );
}

export async function openChart(page, target) {
  await page.goto(`/chart/${target}`);
  await expect(part(page, 'price-chart')).toBeVisible();
}

export const searchField = page =>
  page.getByRole('textbox', { name: 'Search symbol or company' });

/** In an open sheet of indicators. */
export async function pickIndicator(page, typed, name) {
  await page.getByRole('textbox', { name: 'Search indicators' }).fill(typed);
  await button(page.getByRole('dialog'), name).first().tap();
}

export const closeSheet = page =>
  button(page.getByRole('dialog'), 'Close').tap();

/** Returns how to ask how often a price path has changed since. */
export async function watchPricePaths(page) {
  const changes = await part(page, 'price-paths').evaluateHandle(paths => {
    const seen = [];
    new MutationObserver(records => seen.push(...records)).observe(paths, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    return () => (paths.isConnected ? seen.length : Infinity);
  });
  return () => changes.evaluate(count => count());
}

/** Keeps live ticks from redrawing a chart under test. */
export async function holdQuotes(page) {
  await expect(part(page, 'quote-header')).toContainText('Regular hours');
  await page.route('**/market/quotes?*', () => {});
}
