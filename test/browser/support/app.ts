import { FUNCTIONS_URL, urlOf } from '../../../dev/addresses';

const SERVERS = [
  FUNCTIONS_URL,
  urlOf('auth'),
  urlOf('firestore'),
  urlOf('stores'),
];
const isServer = url => SERVERS.some(server => url.href.startsWith(server));

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });

/** Screens lower in the stack stay in the page, hidden. These find only what shows. */
export const text = (scope, words) =>
  scope.getByText(words).filter({ visible: true });
export const part = (scope, testId) =>
  scope.getByTestId(testId).filter({ visible: true });

export const openTab = (page, name) =>
  page.getByRole('tab', { name, exact: true }).tap();

export const choose = (scope, name) => scope.getByRole('radio', { name }).tap();

export { setInBackground } from '../../../dev/tour/background';

function followAirplaneMode() {
  Object.defineProperty(navigator, 'onLine', {
    get: () => sessionStorage.airplaneMode !== 'true',
    configurable: true,
  });
}

/** Unlike `setOffline`, this lets the page reload: a phone carries its own copy of the app. */
export async function setAirplaneMode(page, on) {
  await (on
    ? page.route(isServer, route => route.abort('internetdisconnected'))
    : page.unroute(isServer));
  await page.addInitScript(followAirplaneMode);
  await page.evaluate(followAirplaneMode);
  await page.evaluate(value => {
    sessionStorage.airplaneMode = value;
    navigator.connection.dispatchEvent(new Event('change'));
    window.dispatchEvent(new Event(value ? 'offline' : 'online'));
  }, on);
}
