import type { ReactElement } from 'react';
import { useLinkAccount } from '../../hooks/feed/useLinkAccount';
import { useSocialLink } from '../../hooks/feed/useSocialLink';
import Banner from '../common/Banner';

export default function LinkBanner(): ReactElement | null {
  const { link } = useSocialLink();
  const { start, busy, signedIn } = useLinkAccount();
  const action = { label: busy ? 'Opening…' : 'Link account', onPress: start };
  switch (link?.status) {
    case 'unlinked':
      return (
        <Banner
          title="Read-only"
          detail={
            signedIn
              ? 'Link a social account to post and reply.'
              : 'Sign in, then link a social account to post.'
          }
          action={action}
        />
      );
    case 'revoked':
      return (
        <Banner
          title="Link your account again"
          detail={`Goldrung’s access to @${link.handle} has ended.`}
          action={action}
        />
      );
    default:
      return null;
  }
}
