import { useNavigation } from '@react-navigation/native';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactElement } from 'react';
import EmptyState from '../common/EmptyState';
import Header from '../common/Header';
import Page from '../common/Page';

export default function MissingList(): ReactElement {
  const navigation = useNavigation();
  const showLists = (): void =>
    navigation.navigate('Tabs', { screen: 'WatchLists' }, { pop: true });
  return (
    <Page header={<Header title="Watch-list" />}>
      <EmptyState
        icon={ListX}
        title="This list has been deleted"
        detail="Your notes on its symbols are kept."
        action={{ label: 'Show my lists', onPress: showLists }}
      />
    </Page>
  );
}
