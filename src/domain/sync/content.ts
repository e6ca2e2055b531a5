import { z } from 'zod';
import {
  noteSchema,
  settingsSchema,
  tombstoneSchema,
  watchListSchema,
  type Note,
  type Settings,
  type Tombstone,
  type WatchList,
} from '../../../contracts/userData';

/** What one synced document holds. */
export type Content = WatchList | Note | Settings | Tombstone;

export type CloudCopy = {
  key: string;
  content: Content;
  /** Rises with every write to the document. */
  revision: number;
  /** The device that wrote it. */
  deviceId: string;
};

export const COLLECTIONS = ['watchLists', 'notes'] as const;
export type Collection = (typeof COLLECTIONS)[number];

/** The server time up to which each collection has been received. */
export type Cursors = Record<Collection, number>;

// A key names a document, on the device and under its user in the cloud.
export const SETTINGS_KEY = 'settings';
export const listKey = (id: string): string => `watchLists/${id}`;
export const noteKey = (symbol: string): string => `notes/${symbol}`;
export const idIn = (key: string): string => key.split('/')[1];

const SCHEMAS: Record<string, z.ZodType<Content>> = {
  watchLists: z.union([watchListSchema, tombstoneSchema]),
  notes: z.union([noteSchema, tombstoneSchema]),
  [SETTINGS_KEY]: settingsSchema,
};

export const contentSchemaOf = (key: string): z.ZodType<Content> =>
  SCHEMAS[key.split('/')[0]];

export const isList = (content?: Content): content is WatchList =>
  content !== undefined && 'watchItems' in content;

export const isNote = (content?: Content): content is Note =>
  content !== undefined && 'body' in content;

export const isSettings = (content?: Content): content is Settings =>
  content !== undefined && 'decimals' in content;

export const isTombstone = (content?: Content): content is Tombstone =>
  content !== undefined && 'deleted' in content;
