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
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
