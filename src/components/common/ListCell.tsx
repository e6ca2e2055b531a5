import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A size can arrive after its row has gone, and FlashList then throws (Shopify/flash-list#2291). */
export default function ListCell({
  onLayout,
  ...view
}: ViewProps): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...view} onLayout={event => report.current?.(event)} />;
}
