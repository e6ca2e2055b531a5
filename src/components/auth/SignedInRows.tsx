import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import type { User } from '../../api/accounts/Accounts';
import MenuRow from '../common/MenuRow';
import RowGroup from '../common/RowGroup';
import SyncStatus from '../sync/SyncStatus';
import DeleteAccountSheet from './DeleteAccountSheet';
import SignOutSheet from './SignOutSheet';

type Props = { user: User };

export default function SignedInRows({ user }: Props): ReactElement {
  const [asking, setAsking] = useState<'sign-out' | 'delete' | null>(null);
  const close = (): void => setAsking(null);
  return (
    <>
      <RowGroup>
        <SyncStatus />
        <MenuRow
          icon={LogOut}
          label="Sign out"
          detail={user.email}
          onPress={() => setAsking('sign-out')}
        />
        <MenuRow
          icon={Trash}
          tone="down"
          label="Delete account"
          onPress={() => setAsking('delete')}
        />
      </RowGroup>
      {asking === 'sign-out' && <SignOutSheet onClose={close} />}
      {asking === 'delete' && (
        <DeleteAccountSheet uid={user.uid} onClose={close} />
      )}
    </>
  );
}
