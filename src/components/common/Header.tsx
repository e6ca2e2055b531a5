import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layouts, space } from '../../theme';
import RoundButton from './RoundButton';
import Text from './Text';

type Props = {
  title: string;
  subtitle?: string;
  /** A tab's header: a large title, and no way back. */
  large?: boolean;
  onBack?: () => void;
  /** Buttons on the right. */
  children?: ReactNode;
};

export default function Header({
  title,
  subtitle,
  large,
  onBack,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, large && styles.large]}>
      {!large && (
        <RoundButton
          bare
          icon={ArrowLeft}
          label="Back"
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={layouts.fill}>
        <Text
          role="heading"
          variant={large ? 'title' : 'section'}
          numberOfLines={1}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: space.xs,
    paddingRight: space.md,
  },
  large: { paddingLeft: space.lg },
});
