import PanelTop from 'lucide-react-native/icons/panel-top';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../contracts/limits';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import Page from '../../components/common/Page';
import PillField from '../../components/common/PillField';
import SearchResults from '../../components/quotes/SearchResults';
import SymbolOrderList from '../../components/watchlists/SymbolOrderList';
import { useMarketBarEditor } from '../../hooks/settings/useMarketBarEditor';
import { layouts, space } from '../../theme';

export default function MarketBarSymbolsScreen(): ReactElement {
  const { symbols, add, move, remove } = useMarketBarEditor();
  const [text, setText] = useState('');
  const searching = text.trim() !== '';
  const arranging = !searching && symbols.length > 0;
  return (
    <Page
      fixed
      header={
        <Header
          title="Market bar"
          subtitle={`${symbols.length} of ${LIMITS.marketBarSymbols} symbols`}
        />
      }
    >
      <View style={[layouts.margins, styles.spaced]}>
        <PillField
          label="Add a symbol"
          autoCapitalize="characters"
          maxLength={LIMITS.searchLength}
          value={text}
          onChangeText={setText}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={arranging && styles.hidden}
        contentContainerStyle={[layouts.margins, styles.spaced]}
      >
        <SearchResults
          text={text}
          onPick={({ symbol }) => {
            add(symbol);
            setText('');
          }}
        />
        {!searching && !arranging && (
          <EmptyState
            icon={PanelTop}
            title="The market bar is empty"
            detail="Search above for the symbols to show on Home, Feed and Browser."
          />
        )}
      </ScrollView>
      {arranging && (
        <SymbolOrderList symbols={symbols} onMove={move} onRemove={remove} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: space.xs, paddingBottom: space.sm },
  hidden: { display: 'none' },
});
