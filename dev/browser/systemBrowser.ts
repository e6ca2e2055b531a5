import type { SystemBrowser } from '../../src/platform/systemBrowser';
import { pageSettings } from './pageSettings';

/** A popup, whose last page hands the redirect to the page that opened it. */
export const systemBrowser: SystemBrowser = {
  async open(url) {
    if (!window.open(url, 'social-sign-in', 'popup,width=420,height=560')) {
      throw new Error('Allow pop-ups for this page, then try again.');
    }
  },
  watchRedirects(listener) {
    function pass({ origin, data }: MessageEvent): void {
      if (origin === pageSettings.socialUrl && data.redirect) {
        listener(data.redirect);
      }
    }
    window.addEventListener('message', pass);
    return () => window.removeEventListener('message', pass);
  },
};
