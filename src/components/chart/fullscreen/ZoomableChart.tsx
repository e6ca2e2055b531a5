import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { ChartContent } from '../../../domain/chart/content';
import { zoom } from '../../../domain/chart/viewport';
import { useChartGestures } from '../../../hooks/chart/useChartGestures';
import { colors, layouts } from '../../../theme';
import RoundButton from '../../common/RoundButton';
import { useChartLayout, useFrame } from '../drawing/useChartLayout';
import ChartDrawing from '../drawing/ChartDrawing';
import BarReadout from './BarReadout';
import Crosshair from './Crosshair';
import FullScreenBar from './FullScreenBar';

type Props = { title: string; content: ChartContent };

export default function ZoomableChart({ title, content }: Props): ReactElement {
  const { window } = content.series;
  const [size, setSize] = useState({ width: 0, height: 0 });
  // It only grows: a readout that wraps and unwraps would make the chart jump under the finger.
  const [readoutHeight, setReadoutHeight] = useState(0);
  const frame = useFrame(content, size.width, size.height);
  const { gesture, viewport, crosshair, show } = useChartGestures(
    window,
    frame,
  );
  const layout = useChartLayout(content, frame, viewport);
  const { timeline } = layout.plot;
  const zoomBy = (scale: number): void =>
    show({ viewport: zoom(viewport, window, scale, 1), crosshair: null });

  return (
    <>
      <FullScreenBar
        title={title}
        readout={
          <View
            style={{ minHeight: readoutHeight }}
            onLayout={event =>
              setReadoutHeight(event.nativeEvent.layout.height)
            }
          >
            <BarReadout
              content={content}
              index={
                crosshair
                  ? timeline.indexAt(crosshair.x)
                  : timeline.shown.end - 1
              }
            />
          </View>
        }
      >
        <RoundButton
          bare
          icon={ZoomOut}
          label="Zoom out"
          disabled={!viewport}
          onPress={() => zoomBy(0.5)}
        />
        <RoundButton
          bare
          icon={ZoomIn}
          label="Zoom in"
          onPress={() => zoomBy(2)}
        />
      </FullScreenBar>
      <GestureDetector gesture={gesture}>
        <View
          testID="full-screen"
          collapsable={false}
          style={[layouts.ruleAbove, styles.canvas]}
          onLayout={({ nativeEvent }) => {
            const width = Math.floor(nativeEvent.layout.width);
            if (width !== size.width) {
              setReadoutHeight(0);
            }
            setSize({ width, height: Math.floor(nativeEvent.layout.height) });
          }}
        >
          {size.width > 0 && <ChartDrawing content={content} layout={layout} />}
          {crosshair && (
            <Crosshair
              layout={layout}
              at={crosshair}
              decimals={content.decimals}
            />
          )}
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.chart },
});
