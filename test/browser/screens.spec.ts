import { SAMPLE_INSTRUMENTS } from '../../dev/market/sample/instruments';
import { savedDevice } from '../../dev/tour/savedDevice';
import { TOURS, typeFor } from '../../dev/tour/stops';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const LONGEST_NAME = 'Semiconductors and software worth a look';

test.use({
  viewport: { width: 320, height: 568 },
  storageState: savedDevice({
    lists: { [LONGEST_NAME]: [...SAMPLE_INSTRUMENTS.values()].slice(0, 20) },
  }),
});

// Screens behind a sign-in, a limit or the lock are checked in their own tests.
for (const [tour, stops] of Object.entries(TOURS)) {
  test(`on a small phone, every screen can be reached and passes axe: ${tour}`, async ({
    page,
  }) => {
    test.slow();
    await page.goto('/');
    for (const stop of stops) {
      await test.step(stop.name, async () => {
        await typeFor(page, stop);
        await stop.target(page).tap();
        await expect(
          page.locator(stop.shows).filter({ visible: true }).first(),
        ).toBeVisible();
        if (!/^(Back|Close)$/.test(stop.name)) {
          await expectAccessible(page);
        }
      });
    }
  });
}
