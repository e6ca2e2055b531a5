import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { formatDate } from '../../domain/time';
import { colors, corner } from '../../theme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export type DayMark = {
  selected?: boolean;
  marked?: boolean;
  inactive?: boolean;
};

type Props = {
  date?: DateData;
  marking?: DayMark;
  onPress?: (date?: DateData) => void;
};

/** An end of the range is `selected`, a day inside it `marked`, and one to come `inactive`. */
export default function CalendarDay({
  date,
  marking = {},
  onPress,
}: Props): ReactElement {
  const plainTone = marking.inactive ? 'faint' : 'text';
  return (
    <Touchable
      aria-label={date && formatDate(date.dateString)}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        marking.marked && styles.inside,
        marking.selected && styles.end,
      ]}
    >
      <Text
        tone={marking.selected ? 'onFill' : plainTone}
        maxFontSizeMultiplier={1.5}
      >
        {date?.day}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inside: { backgroundColor: colors.goldWash },
  end: { borderRadius: corner.md, backgroundColor: colors.gold },
});
