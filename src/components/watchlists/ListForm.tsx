import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { watchListSchema } from '../../../contracts/userData';
import Button from '../common/Button';
import FormField from '../common/FormField';
import TagColorPicker from './TagColorPicker';

const listFormSchema = watchListSchema.pick({ name: true, tagColor: true });

export type ListDetails = z.infer<typeof listFormSchema>;

type Props = {
  initial: ListDetails;
  submitLabel: string;
  onSubmit: (details: ListDetails) => void;
};

export default function ListForm({
  initial: { name, tagColor },
  submitLabel,
  onSubmit,
}: Props): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(listFormSchema),
    defaultValues: { name, tagColor },
  });
  const { field: color } = useController({ control, name: 'tagColor' });
  const submit = handleSubmit(details => onSubmit(details));
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="Swing ideas"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <TagColorPicker value={color.value} onChange={color.onChange} />
      <Button label={submitLabel} onPress={submit} />
    </>
  );
}
