import type { ReactElement } from 'react';
import Text from './Text';

type Props = { message?: string | null };

export default function ErrorText({ message }: Props): ReactElement | null {
  return message ? (
    <Text role="alert" aria-live="polite" variant="caption" tone="down">
      {message}
    </Text>
  ) : null;
}
