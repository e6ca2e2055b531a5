import { SAMPLE_INSTRUMENTS } from '../../dev/market/sample/instruments';
import { savedDevice } from '../../dev/tour/savedDevice';
import { prepareFor } from '../../dev/tour/stops';
import { TOURS } from '../../dev/tour/tours';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const LONGEST_NAME = 'Semiconductors and software worth a look';
const lists = { [LONGEST_NAME]: [...SAMPLE_INSTRUMENTS.values()].slice(0, 20) };

test.use({ viewport: { width: 320, height: 568 } });

for (const [tour, { stops, device }] of Object.entries(TOURS)) {
  test.describe(tour, () => {
    test.use({ storageState: savedDevice({ lists, ...device }) });

    test('on a small phone, every screen can be reached and passes axe', async ({
      page,
    }) => {
      test.slow();
      await page.goto('/');
      for (const stop of stops) {
        await test.step(stop.name, async () => {
          await prepareFor(page, stop);
          await stop.target(page).tap();
          await expect(
            page.locator(stop.shows).filter({ visible: true }).first(),
          ).toBeVisible();
          if (!/^(Back|Close|Cancel|[16])$/.test(stop.name)) {
            await expectAccessible(page);
          }
        });
      }
    });
  });
}
