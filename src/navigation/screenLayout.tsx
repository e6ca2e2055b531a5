import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import Deferred from '../components/common/Deferred';
import { InViewContext } from '../hooks/useIsInView';

type Props = { children: ReactElement };

function InViewProvider({ children }: Props): ReactElement {
  return (
    <InViewContext value={useDeferredValue(useIsFocused())}>
      {children}
    </InViewContext>
  );
}

export function screenLayout({ children }: Props): ReactElement {
  return <InViewProvider>{children}</InViewProvider>;
}

/** The tab bar answers a first visit, and the screen follows. */
export function laterTabLayout({ children }: Props): ReactElement {
  return (
    <InViewProvider>
      <Deferred>{children}</Deferred>
    </InViewProvider>
  );
}
