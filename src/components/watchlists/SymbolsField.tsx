import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import type { SymbolForm } from '../../hooks/watchlists/useSymbolForm';
import FormField from '../common/FormField';

type Props = TextInputProps & { label: string; control: SymbolForm['control'] };

export default function SymbolsField(props: Props): ReactElement {
  return (
    <FormField
      name="text"
      placeholder="MSFT, NVDA, BRK-B, VOD.L"
      multiline
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      style={styles.field}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ field: { height: 96 } });
