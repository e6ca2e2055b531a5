import AxeBuilder from '@axe-core/playwright';
import { expect } from './test';

/** Fails on any serious or critical fault that axe finds in what is showing. */
export async function expectAccessible(page) {
  // What is hidden behind a sheet or another tab is checked when it is in front.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('[aria-hidden="true"]')
    .exclude('iframe')
    .analyze();
  const serious = violations.filter(({ impact }) =>
    ['serious', 'critical'].includes(impact),
  );
  expect(
    serious.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}`),
    ),
  ).toEqual([]);
}
