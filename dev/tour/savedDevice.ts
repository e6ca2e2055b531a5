import type { BrowserContextOptions } from '@playwright/test';
import {
  isNote,
  listKey,
  noteKey,
  type Content,
} from '../../src/domain/sync/content';
import { newList, withListings } from '../../src/domain/sync/listEdits';
import { afterEdit } from '../../src/domain/sync/localDocument';
import { urlOf } from '../addresses';
import type { Instrument } from '../market/source';

export type DeviceContents = {
  lists?: Record<string, Instrument[]>;
  notes?: Record<string, string>;
  /** What each note beat in a conflict. */
  lostText?: string;
  free?: boolean;
};

/** A browser's storage, as a guest with these contents would leave it. */
export function savedDevice({
  lists = {},
  notes = {},
  lostText,
  free,
}: DeviceContents): BrowserContextOptions['storageState'] {
  const documents: (readonly [string, Content])[] = [
    ...Object.entries(lists).map(([name, instruments], position) => {
      const list = newList(
        { id: `list-${position}`, name, tagColor: '#2A9CFF', position },
        1,
      );
      const listings = instruments.map(one => ({
        ...one,
        sector: one.sector ?? null,
      }));
      return [listKey(list.id), withListings(list, listings, 2)] as const;
    }),
    ...Object.entries(notes).map(
      ([symbol, body]) =>
        [noteKey(symbol), { symbol, body, updatedAt: 1 }] as const,
    ),
  ];
  const records = [
    [
      'purchase',
      { receipt: null, check: free ? null : { verdict: 'paid', userId: null } },
    ],
    ...documents.map(([key, content]) => [
      `guest/${key}`,
      {
        ...afterEdit(undefined, content),
        lostTexts: lostText && isNote(content) ? [lostText] : undefined,
      },
    ]),
  ].map(([key, data]) => ({
    key,
    value: JSON.stringify({ version: 1, data }),
  }));
  const stores = [
    { name: 'entries', autoIncrement: false, indexes: [], records },
  ];
  const site = {
    origin: urlOf('app'),
    localStorage: [],
    indexedDB: [{ name: 'user', version: 1, stores }],
  };
  return { cookies: [], origins: [site] };
}
