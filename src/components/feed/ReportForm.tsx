import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  reportEndpoint,
  type Post,
  type Report,
} from '../../../contracts/social';
import { useMemberAction } from '../../hooks/feed/useMemberAction';
import { showToast } from '../../utils/showToast';
import Button from '../common/Button';
import type { Choice } from '../common/choice';
import ErrorText from '../common/ErrorText';
import FormField from '../common/FormField';
import Segmented from '../common/Segmented';

const REASONS: Choice<Report['category']>[] = [
  { value: 'spam', label: 'Spam or scam' },
  { value: 'legal', label: 'Illegal' },
  { value: 'other', label: 'Other' },
];

type Props = { post: Post; onSent: () => void };

export default function ReportForm({ post, onSent }: Props): ReactElement {
  const { control, handleSubmit } = useForm<Report>({
    resolver: zodResolver(reportEndpoint.input),
    defaultValues: {
      authorId: post.author.id,
      postId: post.id,
      category: 'spam',
      comment: '',
    },
  });
  const { field: reason } = useController({ control, name: 'category' });
  const sending = useMemberAction(async (social, report: Report) => {
    await social.report(report);
    showToast('Your report was sent.');
    onSent();
  });
  return (
    <>
      <Segmented
        label="Reason"
        choices={REASONS}
        value={reason.value}
        onChange={reason.onChange}
      />
      <FormField
        control={control}
        name="comment"
        label="Comment (optional)"
        multiline
      />
      <ErrorText message={sending.error?.message} />
      <Button
        label="Send report"
        busy={sending.isPending}
        onPress={handleSubmit(report => sending.mutate(report))}
      />
    </>
  );
}
