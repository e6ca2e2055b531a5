import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import type { ListSort } from '../../domain/watchlists/sorting';
import Chip from '../common/Chip';
import type { Choice } from '../common/choice';
import ChoiceSheet from '../common/ChoiceSheet';

const SORTS: Record<ListSort, Choice<ListSort>> = {
  manual: { value: 'manual', label: 'My order', detail: 'As you arranged it' },
  symbol: { value: 'symbol', label: 'Symbol', detail: 'A to Z' },
  change: { value: 'change', label: 'Change %', detail: 'Biggest gain first' },
  volume: { value: 'volume', label: 'Volume', detail: 'Most traded first' },
};

type Props = { sort: ListSort; onChange: (sort: ListSort) => void };

export default function SortChip({ sort, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        icon={ArrowUpDown}
        label={`Sort: ${SORTS[sort].label}`}
        active={sort !== 'manual'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          label="Sort by"
          choices={Object.values(SORTS)}
          value={sort}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
