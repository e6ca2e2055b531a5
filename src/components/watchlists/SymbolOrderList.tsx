import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import RoundButton from '../common/RoundButton';
import Text from '../common/Text';
import DraggableList from './DraggableList';

type Props = {
  symbols: string[];
  onMove: (symbol: string, to: number) => void;
  onRemove: (symbol: string) => void;
};

export default function SymbolOrderList({
  symbols,
  onMove,
  onRemove,
}: Props): ReactElement {
  return (
    <DraggableList
      items={symbols}
      keyOf={symbol => symbol}
      onMove={onMove}
      renderRow={(symbol, index) => (
        <>
          <RoundButton
            bare
            icon={CircleMinus}
            tone="down"
            label={`Remove ${symbol}`}
            onPress={() => onRemove(symbol)}
          />
          <Text testID="ordered-symbol" variant="strong" style={styles.symbol}>
            {symbol}
          </Text>
          <RoundButton
            bare
            icon={ArrowUp}
            tone="muted"
            label={`Move ${symbol} up`}
            disabled={index === 0}
            onPress={() => onMove(symbol, index - 1)}
          />
          <RoundButton
            bare
            icon={ArrowDown}
            tone="muted"
            label={`Move ${symbol} down`}
            disabled={index === symbols.length - 1}
            onPress={() => onMove(symbol, index + 1)}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  symbol: { flex: 1, paddingVertical: space.lg },
});
