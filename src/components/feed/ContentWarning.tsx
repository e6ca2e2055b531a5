import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import Card from '../common/Card';
import MenuRow from '../common/MenuRow';
import Text from '../common/Text';

type Props = { warning: string; folded: boolean; onPress: () => void };

export default function ContentWarning({
  warning,
  folded,
  onPress,
}: Props): ReactElement {
  return (
    <Card flush>
      <MenuRow
        aria-label={`Content warning: ${warning}`}
        aria-expanded={!folded}
        icon={TriangleAlert}
        tone="warning"
        label={warning}
        trailing={
          <Text variant="label" tone="muted">
            {folded ? 'Show' : 'Hide'}
          </Text>
        }
        onPress={onPress}
      />
    </Card>
  );
}
