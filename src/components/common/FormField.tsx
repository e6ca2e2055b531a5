import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import TextField from './TextField';

type Props<Values extends FieldValues, Result> = ComponentProps<
  typeof TextField
> & {
  control: Control<Values, unknown, Result>;
  name: FieldPath<Values>;
};

export default function FormField<Values extends FieldValues, Result>({
  control,
  name,
  ...rest
}: Props<Values, Result>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
