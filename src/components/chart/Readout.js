import sortBy from 'lodash-es/sortBy';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {pointLabel} from '../../ChartModel';
import {useSharedStyles} from '../../Styles';
import {readingText, seriesText} from '../../text/Charts';
import AppText from '../AppText';
import Swatch from './Swatch';

const MOST_LINES = 3;

const styles = StyleSheet.create({readout: {gap: 1}});

// Above the chart, clear of the finger: the values at the cursor, or else each location's worst.
// It always has the same number of lines, so the chart never moves under a finger.
const Readout = ({model: {series, unit, ...model}, cursor}) => {
  const shared = useSharedStyles();
  const all = cursor?.readings ?? series;
  const many = series.length > MOST_LINES;
  const shown = many
    ? sortBy(all, [
        ({failed}) => -failed,
        ({highest = 0, value = highest}) => -value,
      ]).slice(0, MOST_LINES)
    : all;
  const title = cursor
    ? pointLabel(model, cursor.at)
    : 'Touch and drag to read values';

  return (
    <View testID="chart-readout" style={styles.readout}>
      <AppText
        kind={cursor ? 'smallStrong' : 'small'}
        tone={cursor ? 'text' : 'muted'}
        numberOfLines={1}>
        {many ? `${title} · worst ${MOST_LINES} of ${series.length}` : title}
      </AppText>
      {shown.map(item => (
        <View key={item.code} style={shared.inline}>
          <Swatch color={item.color} />
          <AppText
            kind="small"
            tone={cursor ? 'text' : 'muted'}
            numberOfLines={1}
            style={shared.fill}>
            {item.name && `${item.name}: `}
            {(cursor ? readingText : seriesText)(item, unit)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default React.memo(Readout);
