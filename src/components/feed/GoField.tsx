import { zodResolver } from '@hookform/resolvers/zod';
import {
  useEffect,
  useRef,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View, type TextInput } from 'react-native';
import { z } from 'zod';
import { space } from '../../theme';
import ErrorText from '../common/ErrorText';
import PillField from '../common/PillField';

type Props = Omit<
  ComponentProps<typeof PillField>,
  'value' | 'onChangeText'
> & {
  current: string;
  schema: z.ZodType<string, string>;
  onGo: (value: string) => void;
};

/** Shows where the user is, such as a keyword or an address, and takes where to go next. */
export default function GoField({
  current,
  schema,
  onGo,
  ...pill
}: Props): ReactElement {
  const input = useRef<TextInput>(null);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: current },
  });
  const { field, fieldState } = useController({ control, name: 'text' });

  useEffect(() => {
    // A page that redirects must not take away what is being typed.
    if (!input.current?.isFocused()) {
      reset({ text: current });
    }
  }, [current, reset]);

  function go({ text }: { text: string }): void {
    input.current?.blur();
    reset({ text: current });
    onGo(text);
  }

  return (
    <View style={styles.field}>
      <PillField
        ref={input}
        selectTextOnFocus
        submitBehavior="submit"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => handleSubmit(go)()}
        {...pill}
      />
      <ErrorText message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, gap: space.xs } });
