import {RANGES} from '../../rules/ranges';
import {formatDuration, listOf} from '../../rules/wording';
import {pointLabel, windowLabel} from '../ChartModel';
import {countOf, formatCount, formatValue, joinParts} from '../Format';

// What a point of the line stands for.
export const chartCaption = range => {
  const {bucketSize, chartStepMs} = RANGES[range];
  if (bucketSize) {
    return `Average and, fainter, peak of each ${formatDuration(chartStepMs)}`;
  }
  return range === '1h'
    ? 'Every result'
    : `Peak of each ${formatDuration(chartStepMs)}`;
};

export const seriesText = ({highest, failed, points}, unit) =>
  points.length === 0
    ? 'no data'
    : joinParts(
        highest !== undefined && `peak ${formatValue(highest, unit)}`,
        `${failed > 0 ? formatCount(failed) : 'none'} failed`,
      );

export const readingText = ({value, peak, ok, failed, error}, unit) => {
  const parts = [];
  if (value !== undefined) {
    parts.push(
      formatValue(value, unit) +
        (peak === undefined ? '' : ` (peak ${formatCount(Math.round(peak))})`),
    );
  }
  if (failed > 0) {
    parts.push(
      ok === 0 && error
        ? error
        : `${formatCount(failed)} of ${formatCount(ok + failed)} failed`,
    );
  }
  return joinParts(...parts) || (ok ? 'OK' : 'no data');
};

// What a screen reader says in place of the picture.
export const chartSummary = (title, model) => {
  const {series, highest, unit, gaps} = model;
  const isPeak = point => (point.peak ?? point.value) === highest;
  const peaked = series.find(({points}) => points.some(isPeak));
  const failing = series.filter(({failed}) => failed > 0);
  const from = names => (names.some(Boolean) ? ` from ${listOf(names)}` : '');
  return [
    `${title} chart, ${windowLabel(model)}.`,
    peaked &&
      `Highest ${formatValue(highest, unit)}${from([
        peaked.name,
      ])}, ${pointLabel(model, peaked.points.find(isPeak).at)}.`,
    failing.length > 0
      ? `Failures${from(failing.map(({name}) => name))}.`
      : 'No failures.',
    gaps.length > 0 && `${countOf(gaps.length, 'gap')} with no data.`,
  ]
    .filter(Boolean)
    .join(' ');
};
