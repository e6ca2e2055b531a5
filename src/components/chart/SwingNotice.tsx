import type { ReactElement } from 'react';
import type { Trend } from '../../../contracts/chart';
import { warningAbout, type Swing } from '../../domain/swing';
import Banner from '../common/Banner';

type Props = {
  swing: Swing | null;
  /** Whether the user set it. */ own: boolean;
  onTrend: (trend: Trend) => void;
};

export default function SwingNotice({
  swing,
  own,
  onTrend,
}: Props): ReactElement | null {
  const warning = warningAbout(swing);
  if (!warning) {
    return null;
  }
  if (!swing) {
    return (
      <Banner
        title={warning}
        detail="Its high equals its low, so it has no levels."
      />
    );
  }
  const [start, end, other] =
    swing.trend === 'up'
      ? (['low', 'high', 'down'] as const)
      : (['high', 'low', 'up'] as const);
  if (swing.againstTrend) {
    return (
      <Banner
        title={own ? `Your ${end} comes before your ${start}` : warning}
        detail={own ? undefined : 'The levels use its own high and low.'}
        action={{ label: `Show ${other}trend`, onPress: () => onTrend(other) }}
      />
    );
  }
  return (
    <Banner
      title={warning}
      detail={`The price has since gone beyond the swing’s ${start}.`}
    />
  );
}
