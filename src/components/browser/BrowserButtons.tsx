import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Browsing } from '../../hooks/browser/useBrowsing';
import RoundButton from '../common/RoundButton';

type Props = { browsing: Browsing };

export default function BrowserButtons({ browsing }: Props): ReactElement {
  return (
    <View role="toolbar" aria-label="Browser" style={styles.buttons}>
      <RoundButton
        bare
        icon={ChevronLeft}
        label="Back"
        disabled={!browsing.canGoBack}
        onPress={browsing.goBack}
      />
      <RoundButton
        bare
        icon={ChevronRight}
        label="Forward"
        disabled={!browsing.canGoForward}
        onPress={browsing.goForward}
      />
      <RoundButton
        bare
        icon={RotateCw}
        label="Reload"
        disabled={browsing.atStart}
        onPress={browsing.reload}
      />
      <RoundButton
        bare
        icon={House}
        label="Homepage"
        onPress={browsing.goHome}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'space-around' },
});
