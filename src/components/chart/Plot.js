import React from 'react';
import {StyleSheet} from 'react-native';
import {G, Path} from 'react-native-svg';
import Grid from 'react-native-svg-charts/lib/module/grid';
import GroupedLineChart from 'react-native-svg-charts/lib/module/line-chart/line-chart-grouped';
import {useColors} from '../../Theme';
import {INSET, PLOT_HEIGHT, boxesOf} from './geometry';

const CONTENT_INSET = {top: INSET, right: INSET, bottom: INSET, left: INSET};
const MANY_LINES = 6;

const styles = StyleSheet.create({
  plot: {height: PLOT_HEIGHT, marginHorizontal: -INSET},
});

// The library draws nothing until it has been measured, which costs two blank frames.
class LineChart extends GroupedLineChart {
  state = {width: this.props.firstWidth, height: PLOT_HEIGHT};
}

const timeOf = ({item}) => item.at;
const valueOf = ({item}) => item.value;

// LineChart gives its children its `data`, `x`, `y` and `width`.
const Backdrop = ({model, width, y}) => {
  const colors = useColors();
  const plotWidth = width - 2 * INSET;
  const bands = spans =>
    boxesOf(model, plotWidth, spans, INSET, PLOT_HEIGHT - 2 * INSET);
  return (
    <G transform={`translate(${INSET} 0)`}>
      <Path
        testID="chart-gaps"
        d={bands(model.gaps)}
        fill={colors.mutedGround}
        fillOpacity={0.6}
      />
      <Path
        testID="chart-down"
        d={bands(model.downSpans)}
        fill={colors.down}
        fillOpacity={0.18}
      />
      <Grid
        direction={Grid.Direction.HORIZONTAL}
        ticks={model.axis.ticks}
        y={y}
        svg={{x2: plotWidth, stroke: colors.hairline}}
      />
    </G>
  );
};

const Dots = ({data, x, y}) =>
  data.map(
    ({dots, svg}, index) =>
      dots.length > 0 && (
        <Path
          key={index}
          testID="chart-dots"
          d={dots
            .map(
              ({at, value}) =>
                `M${x(at) - 2.5} ${y(
                  value,
                )}a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0`,
            )
            .join('')}
          fill={svg.stroke}
          fillOpacity={svg.strokeOpacity}
        />
      ),
  );

const Plot = ({model, width}) => {
  const strokeWidth = model.series.length > MANY_LINES ? 1 : 1.6;
  const styled = (line, svg) =>
    line ? {...line, svg: {strokeLinejoin: 'round', ...svg}} : [];
  const lines = [
    ...model.series.flatMap(({peaks, color}) =>
      styled(peaks, {
        testID: 'chart-peaks',
        stroke: color,
        strokeWidth: 1,
        strokeOpacity: 0.5,
      }),
    ),
    ...model.series.flatMap(({line, color}) =>
      styled(line, {testID: 'chart-line', stroke: color, strokeWidth}),
    ),
  ];
  return (
    <LineChart
      firstWidth={width + 2 * INSET}
      style={styles.plot}
      data={lines}
      xAccessor={timeOf}
      yAccessor={valueOf}
      xMin={model.from}
      xMax={model.to}
      yMin={0}
      yMax={model.axis.top}
      contentInset={CONTENT_INSET}>
      <Backdrop belowChart model={model} />
      <Dots />
    </LineChart>
  );
};

export default React.memo(Plot);
