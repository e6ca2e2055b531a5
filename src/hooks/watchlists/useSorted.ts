import {
  useCallback,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { useDebouncedCallback } from 'use-debounce';
import {
  keepPlaces,
  needsQuotes,
  sortSymbols,
  type ListSort,
} from '../../domain/watchlists/sorting';
import { useRuntime } from '../useRuntime';

/** Long enough for a second tap to find the row where it was. */
const LINGER_MS = 700;

/** A scroll or a swipe cancels the touch that began it, so each is followed apart. */
type Contact = 'touch' | 'scroll' | 'swipe';
export type SetContact = (contact: Contact, down: boolean) => void;

function useSorted(
  handOrder: readonly string[],
  sort: ListSort,
): readonly string[] {
  const { quotes } = useRuntime().market;
  const version = useSyncExternalStore(quotes.subscribe, () =>
    needsQuotes(sort) ? quotes.version : 0,
  );
  return useMemo(
    () => sortSymbols(handOrder, sort, symbol => quotes.get(symbol).quote),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the book changes in place
    [handOrder, sort, quotes, version],
  );
}

/** The sort follows the quotes, except while a finger is on the rows. */
export function useShownOrder(
  handOrder: readonly string[],
  sort: ListSort,
): { order: readonly string[]; setContact: SetContact } {
  const sorted = useSorted(handOrder, sort);
  const [order, setOrder] = useState(sorted);
  const [heldSort, setHeldSort] = useState<ListSort | null>(null);
  const next = heldSort === sort ? keepPlaces(order, sorted) : sorted;
  if (next !== order && next.join() !== order.join()) {
    setOrder(next);
  }

  const contacts = useRef(new Set<Contact>());
  const letGo = useDebouncedCallback(() => {
    if (contacts.current.size === 0) {
      setHeldSort(null);
    }
  }, LINGER_MS);
  const setContact = useCallback<SetContact>(
    (contact, down) => {
      if (down) {
        contacts.current.add(contact);
        setHeldSort(sort);
      } else {
        contacts.current.delete(contact);
        letGo();
      }
    },
    [letGo, sort],
  );
  return { order, setContact };
}
