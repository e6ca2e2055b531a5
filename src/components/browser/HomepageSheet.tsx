import type { ReactElement } from 'react';
import Sheet from '../common/Sheet';
import HomepageForm from './HomepageForm';

type Props = { onClose: () => void };

export default function HomepageSheet({ onClose }: Props): ReactElement {
  return (
    <Sheet title="Browser homepage" onClose={onClose}>
      <HomepageForm onSaved={onClose} />
    </Sheet>
  );
}
