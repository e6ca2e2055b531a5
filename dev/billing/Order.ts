import type { Receipt } from '../../contracts/billing';

/** A sale in the stand-in store. */
export type Order = {
  id: string;
  store: Receipt['store'];
  productId: string;
  state: 'pending' | 'paid' | 'refunded';
  placedAt: number;
  acknowledged: boolean;
  /** What the store would hand the phone now. */
  receipt: Receipt | null;
};
