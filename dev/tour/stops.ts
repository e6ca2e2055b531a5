import type { Locator, Page } from '@playwright/test';

/** One tap, and what it brings into view. `shows` is a CSS selector. */
export type Stop = {
  name: string;
  target: (page: Page) => Locator;
  shows: string;
  /** A field's label, and what to type there first. */
  typed?: [string, string];
};

type Role = Parameters<Page['getByRole']>[0];

export const withId = (id: string): string => `[data-testid^="${id}"]`;
const labelled = (label: string): string => `[aria-label^="${label}"]`;

export const CHART = withId('price-chart');
const SHEET = '[role="dialog"]';
const HOME = labelled('Search symbol');

export function tapOn(role: Role, label: string, shows: string): Stop {
  return {
    name: label.replace('$', ''),
    target: page =>
      page.getByRole(role, { name: new RegExp(`^${label}`) }).last(),
    shows,
  };
}

export function tapRow(id: string, shows: string): Stop {
  return {
    name: `A ${id.replace(/-$/, '')} row`,
    target: page => page.locator(withId(id)).filter({ visible: true }).first(),
    shows,
  };
}

const button = (label: string, shows = SHEET): Stop =>
  tapOn('button', label, shows);

const CHART_STOPS: Stop[] = [
  { ...tapRow('result-', CHART), typed: ['Search symbol', 'ADBE'] },
  tapOn('tab', '5D', withId('extended-hours')),
  tapOn('tab', 'MAX', CHART),
  tapOn('tab', '6M', CHART),
  tapOn('radio', 'Downtrend', CHART),
  tapOn('radio', 'Custom', withId('handle-low')),
  button('Move swing high one bar later', CHART),
  button('Chart type'),
  tapOn('radio', 'OHLC', CHART),
  button('Indicators'),
  {
    ...button('Relative Strength Index', labelled('Change RSI')),
    typed: ['Search indicators', 'rsi'],
  },
  button('Change RSI'),
  button('Save'),
  button('Close', withId('legend')),
  button('Options'),
  tapOn('switch', 'Extension targets', SHEET),
  button('Close', CHART),
  button('Plan a trade', labelled('Target at')),
  button('Entry at 0.618'),
  button('Stop at 0.786'),
  button('Target at 0.236'),
  { ...button('Save plan', CHART), typed: ['Amount to risk', '500'] },
  button('Add to note', withId('toast')),
  button('Open full screen', `${withId('full-screen')} ${CHART}`),
  button('Zoom in', CHART),
  button('Close', CHART),
  button('Pick dates', labelled('2 Mar 2026')),
  button('2 Mar 2026', labelled('2 Mar 2026')),
  button('March 2026'),
  button('Close', labelled('2 Mar 2026')),
  button('Back', CHART),
  button('Add to watch-list'),
  button('Close', CHART),
  button('Note$', 'textarea'),
  button('Back', CHART),
  button('Back', HOME),
];

const LIST_STOPS: Stop[] = [
  tapOn('tab', 'Watch-lists', withId('watch-list')),
  button('New watch-list'),
  button('Close', withId('watch-list')),
  tapRow('watch-list', withId('price')),
  button('Details of MSFT', labelled('Note on')),
  button('Sort'),
  tapOn('radio', 'Change %', withId('price')),
  button('Reorder', withId('drag-handle')),
  button('Done', withId('price')),
  tapOn('tab', 'Sectors', withId('quote-list')),
  button('Technology', withId('price')),
  tapOn('tab', 'Charts', CHART),
  tapOn('tab', 'Levels', `${withId('scan')} ${withId('level-')}`),
  tapOn('radio', 'Near a level', withId('level-')),
  tapRow('level-', CHART),
  button('Next', CHART),
  button('Back', withId('scan')),
  button('Add symbols', 'textarea'),
  {
    ...button('Add$', withId('symbol-report')),
    typed: ['Symbols', 'VOD.L, XYZQQ, MSFT'],
  },
  button('Back', withId('scan')),
  button('List options'),
  button('Import symbols', 'textarea'),
  {
    ...button('Preview', withId('symbol-report')),
    typed: ['Or paste', 'Symbol\nSPY\nQQQ\nXYZQQ'],
  },
  button('Back', withId('scan')),
  button('Back', withId('watch-list')),
];

const OTHER_STOPS: Stop[] = [
  button('Support', labelled('Back')),
  button('Back', HOME),
  button('Sign in', labelled('E-mail')),
  button('Back', HOME),
  tapOn('tab', 'Feed', '[data-testid="post"]'),
  {
    ...button('1 reply', labelled('Back')),
    target: page => page.getByRole('button', { name: '1 reply' }).first(),
  },
  button('Back', labelled('Keyword')),
  tapOn('tab', 'Browser', withId('market-')),
  tapOn('tab', 'Settings', labelled('Decimal places')),
  tapOn('radio', '4', labelled('Decimal places')),
  button('Quote refresh'),
  button('Close', labelled('Decimal places')),
  button('Homepage'),
  button('Close', labelled('Decimal places')),
  button('Market bar', withId('drag-handle')),
  button('Back', labelled('Decimal places')),
  tapOn('switch', 'Lock with a passcode', labelled('Back')),
  button('Back', labelled('Decimal places')),
  tapOn('tab', 'Home', HOME),
];

/** Walks through what a guest with one list can reach. Each starts on Home. */
export const TOURS = {
  chart: CHART_STOPS,
  lists: LIST_STOPS,
  others: OTHER_STOPS,
};

export async function typeFor(page: Page, { typed }: Stop): Promise<void> {
  if (typed) {
    await page.getByRole('textbox', { name: typed[0] }).fill(typed[1]);
  }
}
