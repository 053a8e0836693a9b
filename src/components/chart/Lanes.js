import React from 'react';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {useColors} from '../../Theme';
import {AXIS_WIDTH, boxesOf, laneSizeFor} from './geometry';

// A lane for each location, beside its colour: where it passed, where it failed, and where it said nothing.
const Lanes = ({model, width, outdated}) => {
  const colors = useColors();
  const {height, gap} = laneSizeFor(model.series.length);
  return (
    <Svg
      width={AXIS_WIDTH + width}
      height={model.series.length * (height + gap)}>
      {model.series.map(({code, color, lane}, index) => {
        const top = index * (height + gap);
        const boxes = wanted =>
          boxesOf(
            model,
            width,
            lane.filter(({failed}) => failed === wanted),
            top,
            height,
          );
        return (
          <G key={code} transform={`translate(${AXIS_WIDTH} 0)`}>
            <Rect
              x={-18}
              y={top + (height - 3) / 2}
              width={12}
              height={3}
              fill={color}
            />
            <Rect
              y={top}
              width={width}
              height={height}
              fill={colors.mutedGround}
            />
            <Path
              d={boxes(false)}
              fill={outdated ? colors.outdated : colors.passed}
            />
            <Path testID="chart-failures" d={boxes(true)} fill={colors.down} />
          </G>
        );
      })}
    </Svg>
  );
};

export default React.memo(Lanes);
