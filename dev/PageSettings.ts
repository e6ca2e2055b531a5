/** What the dev server tells the page. */
export type PageSettings = {
  projectId: string;
  functionsUrl: string;
  authUrl: string;
  firestore: { host: string; port: number };
  storesUrl: string;
  socialUrl: string;
  marketClockOffsetMs: number;
  /** Shown above the app whenever its prices are not live ones. */
  dataLabel: string | null;
};
