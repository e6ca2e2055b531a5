import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layouts, space } from '../../../theme';
import RoundButton from '../../common/RoundButton';
import Text from '../../common/Text';

const ONE_ROW_WIDTH = 560;

type Props = { title: string; readout?: ReactNode; children?: ReactNode };

export default function FullScreenBar({
  title,
  readout,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const oneRow = useWindowDimensions().width >= ONE_ROW_WIDTH;
  return (
    <View style={styles.bar}>
      <View style={[layouts.row, styles.row]}>
        <Text
          role="heading"
          variant="section"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={layouts.fill}>{oneRow && readout}</View>
        {children}
        <RoundButton icon={X} label="Close" onPress={navigation.goBack} />
      </View>
      {!oneRow && readout}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.md, padding: space.xs },
  row: { gap: 0 },
  title: { flexShrink: 1, marginRight: space.md },
});
