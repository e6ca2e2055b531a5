import type { ReactElement } from 'react';
import type { Note } from '../../../contracts/userData';
import { formatLocalTime } from '../../domain/time';
import { useServices } from '../../hooks/useRuntime';
import Text from '../common/Text';

type Props = { note: Note };

export default function NoteTime({ note }: Props): ReactElement {
  const { deviceClock } = useServices();
  return (
    <Text variant="caption" tone="muted">
      Updated {formatLocalTime(note.updatedAt, deviceClock())}
    </Text>
  );
}
