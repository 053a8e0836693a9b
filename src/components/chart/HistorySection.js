import React, {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {isOutdated} from '../../../rules/freshness';
import {METRICS, MONITOR_TYPES, reportsToUs} from '../../../rules/monitorTypes';
import {RANGES} from '../../../rules/ranges';
import {SECOND} from '../../../rules/time';
import {formatDuration} from '../../../rules/wording';
import {chartModel} from '../../ChartModel';
import {DASH, formatUptime, formatValue, formatWhen} from '../../Format';
import {useSharedStyles} from '../../Styles';
import {lineColor, useColors} from '../../Theme';
import useClock from '../../hooks/useClock';
import Figures from '../Figures';
import Message from '../Message';
import NotLoaded from '../NotLoaded';
import Notice from '../Notice';
import SectionTitle from '../SectionTitle';
import SheetPicker from '../SheetPicker';
import Chart from './Chart';
import Chips from './Chips';
import WindowStepper from './WindowStepper';

const ALL = '';
const RANGE_OPTIONS = Object.entries(RANGES).map(([value, {label}]) => ({
  value,
  label,
}));
const RESPONSE_TIME = {label: 'Response time', unit: 'ms'};
const HEARTBEATS = {label: 'Heartbeats'};

const styles = StyleSheet.create({
  panel: {paddingTop: 10, paddingBottom: 0, gap: 0},
  // About a chart's height, so that the page does not jump while another range loads.
  placeholder: {minHeight: 276, justifyContent: 'center'},
});

const metricsOf = type => MONITOR_TYPES[type].metrics ?? ['responseMs'];

// Locations that a monitor has since left are in its history, and so in its figures.
const locationsOf = (codes, history, nameOf, colors) =>
  [
    ...new Set([
      ...codes,
      ...(history?.byLocation ?? []).map(({location}) => location),
    ]),
  ].map((code, index) => ({
    code,
    name: nameOf(code),
    color: lineColor(colors, index),
  }));

const figureItems = (history, figures, timed) => [
  {label: 'Uptime', value: formatUptime(figures?.uptimePct)},
  ...(timed
    ? [
        {label: 'Average', value: formatValue(figures?.avgMs)},
        {label: 'p95', value: formatValue(figures?.p95Ms)},
        {label: 'Slowest', value: formatValue(figures?.maxMs)},
      ]
    : []),
  {
    label: 'Time down',
    value:
      history?.totalCount || history?.downSec
        ? formatDuration(history.downSec * SECOND, true)
        : DASH,
  },
];

const HistorySection = ({monitor, history, nameOf}) => {
  const shared = useSharedStyles();
  const colors = useColors();
  const {resource} = history;
  const {data, error, fetchedAt} = resource;
  const [isolated, setIsolated] = useState(ALL);
  const [chosenMetric, setMetric] = useState(null);
  const metrics = metricsOf(monitor.type);
  const metric = metrics.includes(chosenMetric) ? chosenMetric : metrics[0];
  const {label, unit} =
    METRICS[metric] ?? (reportsToUs(monitor.type) ? HEARTBEATS : RESPONSE_TIME);
  const outdated = useClock(
    now => history.end === null && isOutdated(monitor, now, fetchedAt),
  );
  const asOf = useClock(
    now =>
      data &&
      (outdated || error) &&
      `Chart as of ${formatWhen(fetchedAt, now)}`,
  );

  const codes = monitor.locations.join();
  const locations = useMemo(
    () => locationsOf(codes.split(','), data, nameOf, colors),
    [codes, data, nameOf, colors],
  );
  const only = locations.find(({code}) => code === isolated);
  const model = useMemo(
    () =>
      data &&
      chartModel(data, {locations: only ? [only] : locations, metric, unit}),
    [data, only, locations, metric, unit],
  );
  const figures = only
    ? data?.byLocation.find(({location}) => location === only.code)
    : data;

  return (
    <>
      <SectionTitle title={unit ? `${label} (${unit})` : label}>
        <SheetPicker
          title="Range"
          value={history.range}
          options={RANGE_OPTIONS}
          onChange={history.setRange}
        />
      </SectionTitle>
      {asOf && (
        <Notice
          look="muted"
          text={asOf}
          actions={error ? {Retry: resource.refresh} : undefined}
        />
      )}
      <View style={[shared.row, styles.panel]}>
        {data?.totalCount > 0 ? (
          <Chart title={label} model={model} outdated={outdated} />
        ) : (
          <View style={unit && styles.placeholder}>
            {data ? (
              <Message text="No results in this range." />
            ) : (
              <NotLoaded resource={resource} />
            )}
          </View>
        )}
        {metrics.length > 1 && (
          <Chips
            label="Metric"
            options={metrics.map(value => ({
              value,
              label: METRICS[value].label,
            }))}
            value={metric}
            onChange={setMetric}
          />
        )}
        {locations.length > 1 && (
          <Chips
            label="Locations in the chart"
            options={[
              {value: ALL, label: 'All'},
              ...locations.map(({code, name, color}) => ({
                value: code,
                label: name ?? 'Reports',
                color,
              })),
            ]}
            value={only?.code ?? ALL}
            onChange={code => setIsolated(code === isolated ? ALL : code)}
          />
        )}
        <WindowStepper history={history} withCaption={Boolean(unit)} />
      </View>
      <Figures items={figureItems(data, figures, unit === 'ms')} />
    </>
  );
};

export default React.memo(HistorySection);
