import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import Chip from './Chip';
import type { ChoiceProps } from './choice';
import ChoiceSheet from './ChoiceSheet';

type Props<Value> = ChoiceProps<Value> & { icon: LucideIcon };

/** Shows the present choice, and opens a sheet of the others. */
export default function ChoiceChip<Value>({
  icon,
  ...choice
}: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen =
    choice.choices.find(({ value }) => value === choice.value)?.label ??
    choice.label;
  return (
    <>
      <Chip
        icon={icon}
        label={chosen}
        aria-label={`${choice.label}: ${chosen}`}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
