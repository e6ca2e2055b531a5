import type { Page } from '@playwright/test';

export async function setInBackground(
  page: Page,
  hidden: boolean,
): Promise<void> {
  await page.evaluate(`
    Object.defineProperty(document, 'visibilityState', {
      value: '${hidden ? 'hidden' : 'visible'}',
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  `);
}

export async function leaveAndReturn(page: Page): Promise<void> {
  await setInBackground(page, true);
  await setInBackground(page, false);
}
