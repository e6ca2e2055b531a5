import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layouts, space } from '../../theme';
import type { Action } from '../../utils/action';
import Button from './Button';
import Text from './Text';

type Props = {
  title: string;
  aside?: string;
  action?: Action;
  children: ReactNode;
};

export default function Section({
  title,
  aside,
  action,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={layouts.row}>
        <Text role="heading" variant="section" style={layouts.fill}>
          {title}
        </Text>
        {aside ? (
          <Text variant="caption" tone="muted">
            {aside}
          </Text>
        ) : null}
        {action && <Button kind="quiet" style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.xs },
  action: { marginVertical: -space.sm },
});
