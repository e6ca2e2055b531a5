import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Indicator } from '../../../domain/indicators';
import { searchIndicators } from '../../../domain/indicators/search';
import { colors, DRAW_AHEAD, layouts, space } from '../../../theme';
import Deferred from '../../common/Deferred';
import EmptyState from '../../common/EmptyState';
import MenuRow from '../../common/MenuRow';
import PillField from '../../common/PillField';

const ROW_HEIGHT = 53;

type Props = {
  chosenIds: string[];
  onPick: (indicator: Indicator) => void;
  /** Shown above the catalogue until a search is typed. */
  header?: ReactElement;
};

export default function IndicatorSearch({
  chosenIds,
  onPick,
  header,
}: Props): ReactElement {
  const [text, setText] = useState('');
  const wanted = useDeferredValue(text);
  const found = useMemo(() => searchIndicators(wanted), [wanted]);
  // A new search, or a new choice, starts from the top.
  const listKey = useDeferredValue(`${text} ${chosenIds}`);

  return (
    <View style={[layouts.fill, layouts.margins, styles.search]}>
      <PillField
        label="Search indicators"
        value={text}
        onChangeText={setText}
      />
      <FlashList
        key={listKey}
        drawDistance={DRAW_AHEAD}
        data={found}
        keyExtractor={indicator => indicator.id}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={wanted ? null : header}
        ListEmptyComponent={
          wanted ? (
            <EmptyState
              title="No such indicator"
              detail="Try its name or abbreviation, such as RSI."
            />
          ) : null
        }
        renderItem={({ item }) => {
          const Mark = chosenIds.includes(item.id) ? Check : Plus;
          return (
            <Deferred height={ROW_HEIGHT}>
              <MenuRow
                label={item.name}
                detail={`${item.abbreviation} · ${item.place === 'pane' ? 'Below the price' : 'On the price'}`}
                trailing={
                  <Mark
                    size={18}
                    color={Mark === Check ? colors.gold : colors.faint}
                  />
                }
                onPress={() => {
                  setText('');
                  onPick(item);
                }}
              />
            </Deferred>
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ search: { gap: space.sm } });
