import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import EmptyState from '../common/EmptyState';
import HomepageSheet from './HomepageSheet';

export default function StartPage(): ReactElement {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <EmptyState
        icon={Globe}
        title="Read the web under your quotes"
        detail="Type an address above, or set a homepage to start from each time."
        action={{ label: 'Set homepage', onPress: () => setEditing(true) }}
      />
      {editing && <HomepageSheet onClose={() => setEditing(false)} />}
    </>
  );
}
