import type { Ref } from 'react';

export type PagePlace = {
  url: string;
  canGoBack: boolean;
  canGoForward: boolean;
};

export type WebPageHandle = {
  open: (url: string) => void;
  goBack: () => void;
  goForward: () => void;
  /** After a failure, tries the address that failed. */
  reload: () => void;
};

/** A view of the web that opens only http and https, and gives pages no way into the app. */
export type WebPageProps = {
  ref: Ref<WebPageHandle>;
  firstUrl: string;
  onMove: (place: PagePlace) => void;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
  /** Why the page did not load, or null once that no longer holds. */
  onFailure: (reason: string | null) => void;
  onBlocked: () => void;
};
