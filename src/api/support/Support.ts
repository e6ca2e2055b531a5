export type StoredMessage = {
  id: string;
  fromSupport: boolean;
  body: string;
  /** Epoch ms. Null for a reply that was typed in without a time. */
  sentAt: number | null;
};

export type Support = {
  /** Reports the whole thread at every change, or null while it is out of reach. Returns how to stop. */
  watch: (
    uid: string,
    listener: (thread: StoredMessage[] | null) => void,
  ) => () => void;
  /** Sending one id twice stores one message. */
  send: (uid: string, message: { id: string; body: string }) => Promise<void>;
};
