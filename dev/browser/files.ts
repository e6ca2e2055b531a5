import type { Files } from '../../src/platform/files';

/** The browser's file dialog stands in for the picker, and a download for the share sheet. */
export const files: Files = {
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ?? null);
      input.oncancel = () => resolve(null);
      input.click();
    }),

  async shareCsv(fileName, csv) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(csv)}`;
    link.click();
  },
};
