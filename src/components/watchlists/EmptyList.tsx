import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';

type Props = { listId: string };

export default function EmptyList({ listId }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon={ListPlus}
        title="No symbols yet"
        detail="Add several at once to see their quotes, levels and charts together."
        action={{
          label: 'Add the first ones',
          onPress: () => navigation.navigate('AddSymbols', { listId }),
        }}
      />
      <Button
        kind="quiet"
        label="Import from another app"
        onPress={() => navigation.navigate('ImportSymbols', { listId })}
      />
    </>
  );
}
