import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { profileSchema } from '../../../contracts/userData';
import {
  COLLECTIONS,
  isTombstone,
  type Content,
} from '../../domain/sync/content';
import { afterEdit, type LocalDocument } from '../../domain/sync/localDocument';

export const accountFactsSchema = z.object({
  profile: profileSchema,
  /** Tells this device's writes from those of the account's other phones. */
  deviceId: z.string(),
  /** The server's clock minus the device's. */
  clockOffsetMs: z.number(),
  /** The server time up to which each collection has been received. */
  cursors: z.record(z.enum(COLLECTIONS), z.number()),
});
export type AccountFacts = z.infer<typeof accountFactsSchema>;

export type UserDataState = {
  /** The account's uid, or null for the guest. */
  owner: string | null;
  documents: Record<string, LocalDocument>;
  account: AccountFacts;
};

export const EMPTY_GUEST: UserDataState = {
  owner: null,
  documents: {},
  account: {
    profile: { isFullVersion: false, freeListId: null },
    deviceId: '',
    clockOffsetMs: 0,
    cursors: { watchLists: 0, notes: 0 },
  },
};

type Change = PayloadAction<{ key: string; content: Content }>;

export const userDataSlice = createSlice({
  name: 'userData',
  initialState: EMPTY_GUEST,
  reducers: {
    edited({ owner, documents }, { payload: { key, content } }: Change) {
      if (owner === null && isTombstone(content)) {
        delete documents[key];
      } else {
        documents[key] = afterEdit(original(documents)?.[key], content);
      }
    },
    /** A change that is saved, but is no edit to send. */
    annotated({ documents }, { payload: { key, content } }: Change) {
      documents[key].content = content;
    },
  },
});

export const { edited, annotated } = userDataSlice.actions;
