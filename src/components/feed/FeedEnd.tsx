import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { tagOf } from '../../../contracts/social';
import type { PostFeed } from '../../hooks/feed/usePosts';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Loading from '../common/Loading';

type Props = { feed: PostFeed; keyword: string };

/** What comes after the last post: more of them, or why there are none. */
export default function FeedEnd({ feed, keyword }: Props): ReactElement {
  if (feed.loading) {
    return <Loading label="Loading posts" />;
  }
  if (feed.error) {
    return (
      <EmptyState
        icon={CloudOff}
        title={
          feed.posts ? 'More posts did not load' : 'The posts did not load'
        }
        detail={feed.error.message}
        action={{ label: 'Try again', onPress: feed.retry }}
      />
    );
  }
  if (feed.hasMore) {
    return (
      <Button
        kind="secondary"
        label="Load older posts"
        onPress={feed.loadMore}
      />
    );
  }
  return feed.posts?.length ? (
    <EmptyState title="No older posts" />
  ) : (
    <EmptyState
      icon={MessagesSquare}
      title={`No posts tagged #${tagOf(keyword)}`}
      detail="Try a symbol such as $MSFT, or a topic such as #earnings."
      action={{ label: 'Check again', onPress: feed.refresh }}
    />
  );
}
