import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import type { ReactElement } from 'react';
import type { ChartType } from '../../../contracts/chart';
import { CHART_TYPES } from '../../domain/chart/content';
import ChoiceChip from '../common/ChoiceChip';

type Props = { value: ChartType; onChange: (chartType: ChartType) => void };

export default function ChartTypeChip(props: Props): ReactElement {
  return (
    <ChoiceChip
      label="Chart type"
      icon={ChartCandlestick}
      choices={CHART_TYPES}
      {...props}
    />
  );
}
