// Turns the API's `chart` into what gets drawn, in times and values. Pixels are the components' business.
import {scaleLinear, scaleTime, scaleUtc} from 'd3-scale';
import max from 'lodash-es/max';
import maxBy from 'lodash-es/maxBy';
import minBy from 'lodash-es/minBy';
import sumBy from 'lodash-es/sumBy';
import moment from 'moment';
import {RANGES} from '../rules/ranges';
import {DAY, HOUR, floorTo, fromIso} from '../rules/time';

const Y_TICKS = 3;
const SPIKE_RATIO = 1.5;

// Splits points wherever more than `gapMs` went by with none.
const runsOf = (points, {stepMs, gapMs}) =>
  points.reduce((runs, point, index) => {
    if (index === 0 || point.at - points[index - 1].at - stepMs >= gapMs) {
      runs.push([]);
    }
    runs[runs.length - 1].push(point);
    return runs;
  }, []);

// A line as {at, value} with a null value at each break, and the `dots` that have no neighbour to join.
const lineOf = (runs, valueOf) => {
  const data = runs.flatMap(run => [
    ...run.map(point => ({at: point.middle, value: valueOf(point) ?? null})),
    {at: run[0].middle, value: null},
  ]);
  const isBreak = index => (data[index]?.value ?? null) === null;
  return {
    data,
    dots: data.filter(
      (_, index) => !isBreak(index) && isBreak(index - 1) && isBreak(index + 1),
    ),
  };
};

// A point speaks for the time until the next one. Gives merged {from, to, failed} spans.
const laneOf = (runs, {stepMs, gapMs}, window) =>
  runs.flatMap(run =>
    run.reduce((spans, point, index) => {
      const end = point.at + stepMs;
      const to =
        run[index + 1]?.at ?? (window.to - end < gapMs ? window.to : end);
      const failed = point.failed > 0;
      const last = spans[spans.length - 1];
      if (last?.failed === failed) {
        last.to = to;
      } else {
        spans.push({from: Math.max(point.at, window.from), to, failed});
      }
      return spans;
    }, []),
  );

// The spans in which no location has results.
const gapsOf = (series, window, gapMs) => {
  const covered = series
    .flatMap(({lane}) => lane)
    .sort((a, b) => a.from - b.from);
  const gaps = [];
  let reached = window.from;
  for (const {from, to} of [...covered, {from: window.to, to: window.to}]) {
    if (from - reached >= gapMs) {
      gaps.push({from: reached, to: from});
    }
    reached = Math.max(reached, to);
  }
  return gaps;
};

const valueAxis = (highest, unit) => {
  if (unit === '%') {
    return {top: 100, ticks: [0, 25, 50, 75, 100]};
  }
  const [, step] = scaleLinear()
    .domain([0, Math.max(highest, Y_TICKS)])
    .ticks(Y_TICKS);
  const count = Math.max(1, Math.ceil(highest / step));
  return {
    top: count * step,
    ticks: Array.from({length: count + 1}, (_, index) => index * step),
  };
};

// Daily points are UTC days, so they keep their UTC dates. Everything else is in the phone's zone.
const isDaily = range => RANGES[range].bucketSize === '1d';
const momentFor = (range, time) =>
  isDaily(range) ? moment.utc(time) : moment(time);

// At most `most` round times.
export const timeTicks = ({range, from, to}, most) => {
  const ticks = (isDaily(range) ? scaleUtc() : scaleTime())
    .domain([from, to])
    .ticks(most);
  const format = RANGES[range].spanMs > DAY ? 'D MMM' : 'HH:mm';
  return ticks
    .filter((_, index) => index % Math.ceil(ticks.length / most) === 0)
    .map(tick => ({
      at: tick.getTime(),
      label: momentFor(range, tick).format(format),
    }));
};

export const pointLabel = ({range, stepMs}, at) => {
  const start = momentFor(range, at);
  if (isDaily(range)) {
    return start.format('ddd D MMM [(UTC)]');
  }
  const day = start.format(
    RANGES[range].bucketSize ? 'ddd D MMM HH:mm' : 'ddd HH:mm',
  );
  return range === '1h' ? day : `${day}–${moment(at + stepMs).format('HH:mm')}`;
};

export const windowLabel = ({range, from, to}) => {
  const [start, end] = [momentFor(range, from), momentFor(range, to)];
  if (RANGES[range].bucketSize) {
    return `${start.format('D MMM')} – ${end.format('D MMM YYYY')}`;
  }
  return `${start.format('D MMM HH:mm')} – ${end.format(
    end.isSame(start, 'day') ? 'HH:mm' : 'D MMM HH:mm',
  )}`;
};

// `locations` lists those to draw, as {code, name, color}. `metric` is a key of each point's `values`.
// Raw ranges draw each step's highest value; rollups draw the average, with the highest as `peaks`.
export const chartModel = (history, {locations, metric, unit}) => {
  const {range, chart} = history;
  const window = {from: fromIso(history.from), to: fromIso(history.to)};
  const rolledUp = Boolean(RANGES[range].bucketSize);

  const series = locations.map(location => {
    const own = chart.series.find(other => other.location === location.code);
    const points = (own?.points ?? []).map(point => {
      const reading = point.values[metric];
      return {
        ...point,
        middle:
          (Math.max(point.at, window.from) +
            Math.min(point.at + chart.stepMs, window.to)) /
          2,
        value: rolledUp ? reading?.avg : reading?.max,
        peak: rolledUp ? reading?.max : undefined,
      };
    });
    const runs = runsOf(points, chart);
    return {
      ...location,
      points,
      failed: sumBy(points, 'failed'),
      highest: max(points.map(point => point.peak ?? point.value)),
      line: lineOf(runs, point => point.value),
      peaks: rolledUp ? lineOf(runs, point => point.peak) : null,
      lane: laneOf(runs, chart, window),
    };
  });

  const highest = max(series.map(one => one.highest)) ?? 0;

  return {
    range,
    unit,
    ...window,
    stepMs: chart.stepMs,
    gapMs: chart.gapMs,
    series,
    highest,
    axis: valueAxis(highest, unit),
    gaps: gapsOf(series, window, chart.gapMs),
    downSpans: history.downSpans.map(({from, to}) => ({
      from: fromIso(from),
      to: fromIso(to),
    })),
  };
};

const nearest = (points, time) =>
  minBy(points, point => Math.abs(point.middle - time));

const heightOf = point => point.peak ?? point.value ?? 0;

// A lone failure or a spike may be one pixel wide, so it draws a finger that comes close.
const standoutAmong = (points, time) => {
  const failed = points.filter(point => point.failed > 0);
  const tallest = maxBy(points, heightOf);
  const isSpike = points.some(
    point => heightOf(point) < heightOf(tallest) / SPIKE_RATIO,
  );
  return nearest(failed, time) ?? (isSpike ? tallest : undefined);
};

// What each location read at about `time`. Gives the `time` to mark, its step's start `at`, and the `readings`.
export const readingsAt = (model, time, reachMs) => {
  const within = (points, ms, of = time) =>
    points.filter(point => Math.abs(point.middle - of) <= ms);
  const all = model.series.flatMap(({points}) => points);
  const standouts = model.series.flatMap(
    ({points}) => standoutAmong(within(points, reachMs), time) ?? [],
  );
  const anchor =
    nearest(standouts, time) ??
    nearest(
      within(all, Math.max(reachMs, (model.stepMs + model.gapMs) / 2)),
      time,
    );
  const readings = model.series.map(({points, code, name, color}) => ({
    failed: 0,
    ...(anchor &&
      nearest(within(points, model.gapMs / 2, anchor.middle), anchor.middle)),
    code,
    name,
    color,
  }));
  return {
    time: anchor?.middle ?? time,
    at: anchor?.at ?? floorTo(time, Math.min(model.stepMs, HOUR)),
    readings,
  };
};
