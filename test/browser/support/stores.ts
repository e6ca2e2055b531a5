import { urlOf } from '../../../dev/addresses';
import { button } from './app';

export const buyButton = page => button(page, 'Buy for $14.99');

/** On the Paywall. `choice` is a button of the stand-in store's dialog. */
export async function checkOut(page, choice, store = 'App Store') {
  await buyButton(page).tap();
  const dialog = page.getByRole('dialog', { name: 'Stand-in store' });
  await dialog.getByRole('combobox').selectOption({ label: store });
  await button(dialog, choice).tap();
}

/** Returns what the store's back office can do with the order. */
export async function placeOrder(page, choice, store?) {
  const placed = page.waitForResponse(/\/orders\?/);
  await checkOut(page, choice, store);
  const { id } = await (await placed).json();
  const step = name => () =>
    fetch(`${urlOf('stores')}/orders/${id}/${name}`, { method: 'POST' });
  return { approve: step('approve'), refund: step('refund') };
}

/** Erases the app's data. The store account stays, as on a phone. */
export async function reinstall(page) {
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: urlOf('app'),
    storageTypes: 'indexeddb',
  });
  await page.goto('/');
}
