import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasNote } from '../../hooks/notes/useNote';
import type { SetContact } from '../../hooks/watchlists/useShownOrder';
import { colors, layouts, space } from '../../theme';
import Touchable from '../common/Touchable';
import QuoteRow from '../quotes/QuoteRow';
import SwipeToRemove from './SwipeToRemove';
import WatchRowDetails from './WatchRowDetails';

type Props = {
  symbol: string;
  name: string;
  expanded: boolean;
  onOpen: (symbol: string) => void;
  onToggle: (symbol: string) => void;
  onRemove: (symbol: string) => void;
  setContact: SetContact;
};

const noteMark = (
  <View role="img" aria-label="Has a note">
    <StickyNote size={13} color={colors.gold} />
  </View>
);

export default memo(function WatchRow({
  symbol,
  name,
  expanded,
  onOpen,
  onToggle,
  onRemove,
  setContact,
}: Props): ReactElement {
  const hasNote = useHasNote(symbol);
  const Chevron = expanded ? ChevronUp : ChevronDown;
  return (
    <SwipeToRemove
      onRemove={() => onRemove(symbol)}
      onSwiping={swiping => setContact('swipe', swiping)}
    >
      <View style={[layouts.ruleAbove, styles.row]}>
        <QuoteRow
          symbol={symbol}
          name={name || undefined}
          mark={hasNote && noteMark}
          onPress={() => onOpen(symbol)}
          style={styles.quote}
        />
        <Touchable
          aria-label={`Details of ${symbol}`}
          aria-expanded={expanded}
          onPress={() => onToggle(symbol)}
          style={styles.toggle}
        >
          <Chevron size={18} color={expanded ? colors.gold : colors.faint} />
        </Touchable>
      </View>
      {expanded && (
        <WatchRowDetails symbol={symbol} onRemove={() => onRemove(symbol)} />
      )}
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  quote: { flex: 1, paddingLeft: space.lg, paddingRight: 0 },
  toggle: { alignItems: 'center', justifyContent: 'center' },
});
