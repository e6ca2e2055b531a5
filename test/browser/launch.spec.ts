import { button, openTab, part, text } from './support/app';
import { level } from './support/chart';
import { createList, listRow } from './support/lists';
import { expectHome, turnLockOn, typePasscode } from './support/lock';
import { expect, test } from './support/test';

/** Only the reading of lists and notes begins by asking for every key. */
function disturbKeyListing(fault) {
  const { getAllKeys } = IDBObjectStore.prototype;
  const held = [];
  IDBObjectStore.prototype.getAllKeys = function (span) {
    if (!span && fault === 'fails') {
      throw new Error('The disk is busy');
    }
    const request = getAllKeys.call(this, span);
    const hold = event => {
      event.stopImmediatePropagation();
      held.push(request);
    };
    if (!span) {
      request.addEventListener('success', hold, { once: true });
    }
    return request;
  };
  window.mend = () => {
    Object.assign(IDBObjectStore.prototype, { getAllKeys });
    held.forEach(request => request.dispatchEvent(new Event('success')));
  };
}

async function restartWith(page, fault, path = '/') {
  await page.addInitScript(disturbKeyListing, fault);
  await page.goto(path);
}

const waiting = page =>
  page.getByRole('progressbar', { name: 'Opening your lists and notes' });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createList(page, 'Kept');
  await page.goto('/');
});

test('Home shows before the lists are read, and nothing can edit or erase them meanwhile', async ({
  page,
}) => {
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: '4' }).tap();
  await turnLockOn(page);
  await restartWith(page, 'stalls');

  await button(page, /^Forgot passcode/).tap();
  await expect(waiting(page)).toBeVisible();
  await expect(button(page, 'Erase and unlock')).toBeHidden();
  await button(page, 'Back').tap();
  await typePasscode(page, '1618');
  await expect(part(page, 'market-SPY')).toContainText(/\d\.\d{4}/);

  await openTab(page, 'Watch-lists');
  await expect(waiting(page)).toBeVisible();
  await expect(text(page, 'No watch-lists yet')).toBeHidden();
  await page.evaluate(() => window.mend());
  await expect(listRow(page, 'Kept')).toBeVisible();
});

test('a linked chart shows its levels first, and its list and note buttons once those are read', async ({
  page,
}) => {
  await restartWith(page, 'stalls', '/chart/RUNG');
  const editors = button(page, /watch-list|note|Plan a trade/i);
  await expect(level(page, 0.618, '138.20')).toBeVisible();
  await expect(editors).toHaveCount(0);
  await page.evaluate(() => window.mend());
  await button(page, 'Add to watch-list').tap();
  await expect(page.getByRole('dialog')).toContainText('Kept');
});

test('when the lists cannot be read, the app says so, and another try finds them whole', async ({
  page,
  expectedErrors,
}) => {
  expectedErrors.push(/The disk is busy/);
  await restartWith(page, 'fails');
  await expect(text(page, 'Your data could not be opened')).toBeVisible();
  await page.evaluate(() => window.mend());
  await button(page, 'Try again').tap();
  await expectHome(page);
  await openTab(page, 'Watch-lists');
  await expect(listRow(page, 'Kept')).toBeVisible();
});
