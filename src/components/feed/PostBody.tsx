import { useRecyclingState } from '@shopify/flash-list';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import type { Post } from '../../../contracts/social';
import { FOLDED_LINES, isLong } from '../../domain/social/longPosts';
import Button from '../common/Button';
import ContentWarning from './ContentWarning';
import PostAttachments from './PostAttachments';
import PostText from './PostText';

type Props = { post: Post };

export default function PostBody({ post }: Props): ReactElement {
  const { id, warning, spans, attachments, sensitive } = post;
  const [folded, setFolded] = useRecyclingState(warning !== '', [id, warning]);
  const [cut, setCut] = useRecyclingState(() => isLong(spans), [id]);
  const [veiled, setVeiled] = useRecyclingState(sensitive, [id, sensitive]);
  return (
    <>
      {warning !== '' && (
        <ContentWarning
          warning={warning}
          folded={folded}
          onPress={() => setFolded(!folded)}
        />
      )}
      {!folded && (
        <PostText spans={spans} mostLines={cut ? FOLDED_LINES : undefined} />
      )}
      {!folded && cut && (
        <Button
          kind="quiet"
          label="Read it all"
          onPress={() => setCut(false)}
        />
      )}
      {!folded &&
        attachments.length > 0 &&
        (veiled ? (
          <Button
            kind="secondary"
            icon={Eye}
            label="Show sensitive media"
            onPress={() => setVeiled(false)}
          />
        ) : (
          <PostAttachments attachments={attachments} />
        ))}
    </>
  );
}
