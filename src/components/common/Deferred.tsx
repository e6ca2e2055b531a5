import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

type Props = {
  /** The room to hold meanwhile. */
  height?: number;
  children: ReactNode;
};

/** Lets the tap's own frame go out first. The children follow in slices, which a new tap can interrupt. */
export default function Deferred({ height, children }: Props): ReactNode {
  return useDeferredValue(true, false) ? children : <View style={{ height }} />;
}
