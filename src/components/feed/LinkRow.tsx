import AtSign from 'lucide-react-native/icons/at-sign';
import { useState, type ReactElement } from 'react';
import { useLinkAccount } from '../../hooks/feed/useLinkAccount';
import { useSocialLink } from '../../hooks/feed/useSocialLink';
import MenuRow from '../common/MenuRow';
import Text from '../common/Text';
import UnlinkSheet from './UnlinkSheet';

export default function LinkRow(): ReactElement {
  const { link, error, retry } = useSocialLink();
  const { start, busy } = useLinkAccount();
  const [unlinking, setUnlinking] = useState(false);

  if (!link) {
    return (
      <MenuRow
        icon={AtSign}
        label="Social account"
        detail={error ? `${error.message} Tap to try again.` : 'Checking…'}
        trailing={null}
        onPress={retry}
      />
    );
  }
  if (link.status !== 'linked') {
    return (
      <MenuRow
        icon={AtSign}
        label="Link account"
        detail={
          link.status === 'revoked'
            ? `Access to @${link.handle} has ended`
            : 'To post and reply in the feed'
        }
        disabled={busy}
        onPress={start}
      />
    );
  }
  return (
    <>
      <MenuRow
        icon={AtSign}
        label="Linked account"
        detail={`@${link.handle}`}
        trailing={
          <Text variant="strong" tone="gold">
            Unlink
          </Text>
        }
        onPress={() => setUnlinking(true)}
      />
      {unlinking && (
        <UnlinkSheet handle={link.handle} onClose={() => setUnlinking(false)} />
      )}
    </>
  );
}
