import type { PageSettings } from '../PageSettings';

export const pageSettings: PageSettings = JSON.parse(
  document.getElementById('settings')?.textContent ?? '',
);
