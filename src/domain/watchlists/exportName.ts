// eslint-disable-next-line no-control-regex
const UNSAFE_IN_FILE_NAMES = /[\s\x00-\x1f./\\:*?"<>|%#]+/g;

export function exportNameOf(listName: string): string {
  const stem = listName.replace(UNSAFE_IN_FILE_NAMES, ' ').trim();
  return `${stem || 'Watch-list'}.csv`;
}
