import { Linking } from 'react-native';
import { LINK_REDIRECT } from '../../contracts/social';

export type SystemBrowser = {
  open: (url: string) => Promise<void>;
  /** Reports each sign-in that returns to the app, and one that launched it. Returns how to stop. */
  watchRedirects: (listener: (url: string) => void) => () => void;
};

export const systemBrowser: SystemBrowser = {
  async open(url) {
    await Linking.openURL(url).catch(() => {
      throw new Error('The phone’s browser could not be opened.');
    });
  },
  watchRedirects(listener) {
    function pass(url: string | null | undefined): void {
      if (url?.startsWith(LINK_REDIRECT)) {
        listener(url);
      }
    }
    Linking.getInitialURL().then(pass);
    const links = Linking.addEventListener('url', ({ url }) => pass(url));
    return () => links.remove();
  },
};
