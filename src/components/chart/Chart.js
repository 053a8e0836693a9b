import React, {useMemo, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import {readingsAt} from '../../ChartModel';
import {GUTTER, MAX_WIDTH, themed} from '../../Theme';
import {chartSummary} from '../../text/Charts';
import AxisLabels from './AxisLabels';
import Lanes from './Lanes';
import Plot from './Plot';
import Readout from './Readout';
import {AXIS_WIDTH, INSET, PLOT_HEIGHT, xOf, yOf} from './geometry';

const TIME_AXIS_HEIGHT = 20;
const REACH_PX = 4;
// Sideways it reads values; up or down it leaves the page to scroll.
const DRAG_PX = [-6, 6];
const SCROLL_PX = [-12, 12];

const useStyles = themed(colors => ({
  chart: {gap: 4},
  layers: {paddingBottom: TIME_AXIS_HEIGHT},
  plot: {marginLeft: AXIS_WIDTH, height: PLOT_HEIGHT},
  noPlot: {height: 2 * INSET},
  // Begins well away from the edge, where a swipe means Back.
  touchArea: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: AXIS_WIDTH,
  },
  rule: {
    position: 'absolute',
    top: INSET,
    bottom: TIME_AXIS_HEIGHT,
    width: 1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    width: 8,
    height: 8,
    margin: -3.5,
    borderRadius: 4,
    pointerEvents: 'none',
  },
}));

// With no `unit`, as for a heartbeat, there are lanes only.
const Chart = ({title, model, outdated}) => {
  const styles = useStyles();
  // An estimate, until it is measured.
  const [width, setWidth] = useState(
    Math.min(useWindowDimensions().width, MAX_WIDTH) - 2 * GUTTER - AXIS_WIDTH,
  );
  const [touchedAt, setTouchedAt] = useState(null);
  const {from, to, unit} = model;
  const summary = useMemo(() => chartSummary(title, model), [title, model]);
  const cursor =
    touchedAt >= from && touchedAt <= to
      ? readingsAt(model, touchedAt, (REACH_PX * (to - from)) / width)
      : null;

  const drag = useMemo(() => {
    const follow = ({x}) =>
      setTouchedAt(from + (to - from) * Math.min(1, Math.max(0, x / width)));
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(DRAG_PX)
      .failOffsetY(SCROLL_PX)
      .onBegin(follow)
      .onUpdate(follow);
  }, [from, to, width]);

  return (
    <GestureHandlerRootView style={styles.chart}>
      <Readout model={model} cursor={cursor} />
      <View accessible role="img" aria-label={summary} style={styles.layers}>
        <View style={[styles.plot, !unit && styles.noPlot]}>
          {unit && <Plot model={model} width={width} />}
        </View>
        <Lanes model={model} width={width} outdated={outdated} />
        <AxisLabels model={model} width={width} withValues={Boolean(unit)} />
        <GestureDetector gesture={drag} touchAction="pan-y">
          <View
            testID="chart-touch"
            collapsable={false}
            style={styles.touchArea}
            onLayout={({nativeEvent}) =>
              setWidth(current => nativeEvent.layout.width || current)
            }>
            {cursor && (
              <View
                style={[styles.rule, {left: xOf(model, width, cursor.time)}]}
              />
            )}
            {cursor?.readings.map(
              ({code, color, middle, value}) =>
                value !== undefined && (
                  <View
                    key={code}
                    style={[
                      styles.dot,
                      {
                        backgroundColor: color,
                        left: xOf(model, width, middle),
                        top: yOf(model, value),
                      },
                    ]}
                  />
                ),
            )}
          </View>
        </GestureDetector>
      </View>
    </GestureHandlerRootView>
  );
};

export default React.memo(Chart);
