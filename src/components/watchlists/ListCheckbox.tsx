import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { WatchList } from '../../../contracts/userData';
import { colors, layouts, space } from '../../theme';
import Touchable from '../common/Touchable';
import ListIdentity from './ListIdentity';

type Props = {
  list: WatchList;
  checked: boolean;
  disabled: boolean;
  onPress: () => void;
};

export default function ListCheckbox({
  list,
  checked,
  ...touchable
}: Props): ReactElement {
  const Box = checked ? SquareCheck : Square;
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      style={[layouts.row, styles.row]}
      {...touchable}
    >
      <ListIdentity list={list} />
      <Box size={22} color={checked ? colors.gold : colors.faint} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: space.lg } });
