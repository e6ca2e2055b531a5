import type { ReactElement } from 'react';
import Button from './Button';
import ErrorText from './ErrorText';
import Sheet from './Sheet';
import Text from './Text';

type Props = {
  title: string;
  detail: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  busy?: boolean;
  error?: string;
};

/** Asks before something that cannot be undone. */
export default function ConfirmSheet({
  title,
  detail,
  confirmLabel,
  onConfirm,
  onClose,
  busy,
  error,
}: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{detail}</Text>
      <ErrorText message={error} />
      <Button
        kind="danger"
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <Button kind="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
