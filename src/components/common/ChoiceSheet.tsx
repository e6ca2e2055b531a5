import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { colors } from '../../theme';
import type { ChoiceProps } from './choice';
import MenuRow from './MenuRow';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

type Props<Value> = ChoiceProps<Value> & { onClose: () => void };

export default function ChoiceSheet<Value>({
  label,
  choices,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactElement {
  return (
    <Sheet title={label} onClose={onClose}>
      <RowGroup>
        {choices.map(choice => {
          const chosen = choice.value === value;
          return (
            <MenuRow
              key={choice.label}
              role="radio"
              aria-checked={chosen}
              label={choice.label}
              detail={choice.detail}
              tone={chosen ? 'gold' : 'text'}
              trailing={chosen && <Check size={18} color={colors.gold} />}
              onPress={() => {
                onClose();
                onChange(choice.value);
              }}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
