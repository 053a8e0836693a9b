// What the Dashboard's rows and Monitor Detail say about a monitor.
// A `view` is {monitor, status, stale, outdated, nameOf}: see Standing.js.
import {METRICS, MONITOR_TYPES, reportsToUs} from '../../rules/monitorTypes';
import {fromIso} from '../../rules/time';
import {describeFailures, formatDuration, listOf} from '../../rules/wording';
import {formatAge, formatValue, formatWhen, joinParts} from '../Format';
import {STATUSES} from '../Labels';
import {recoveryOf} from './Incidents';

const lasted = (monitor, now, precise) =>
  formatDuration(now - fromIso(monitor.statusSince), precise);

const isFailing = status => status === 'down' || status === 'degraded';

const metricsLine = ({type, metrics}) =>
  joinParts(
    ...(MONITOR_TYPES[type].metrics ?? [])
      .filter(name => metrics?.[name] !== undefined)
      .map(
        name =>
          `${METRICS[name].label} ${formatValue(
            metrics[name],
            METRICS[name].unit,
          )}`,
      ),
  );

const failureLine = (monitor, nameOf, now) => {
  const {error, failingLocations, locations, lastReportAt} = monitor;
  // A reporter that fails with no metrics has gone quiet.
  if (lastReportAt && !metricsLine(monitor)) {
    return `${error} since ${formatWhen(lastReportAt, now)}`;
  }
  if (locations.length === 1) {
    return error;
  }
  return failingLocations.length === 1
    ? `${error} in ${nameOf(failingLocations[0])}`
    : `${error} in ${failingLocations.length} of ${locations.length} locations`;
};

const passLine = monitor => {
  const {type, responseMs, silentLocations, locations} = monitor;
  const reading = reportsToUs(type)
    ? metricsLine(monitor) || 'Heartbeat received'
    : responseMs !== null && formatValue(responseMs);
  const silent = silentLocations.length;
  return joinParts(
    recoveryOf(monitor) ?? reading,
    silent > 0 && `${silent} of ${locations.length} locations silent`,
  );
};

const waitingLine = ({type}) =>
  `Waiting for the first ${reportsToUs(type) ? 'report' : 'check'}`;

// The server's own `stale` tells a monitor that went quiet from one that we have not asked about lately.
const noDataLine = (monitor, now) =>
  monitor.stale
    ? `No result since ${formatWhen(
        monitor.lastCheckedAt ?? monitor.statusSince,
        now,
      )}`
    : `${STATUSES[monitor.status].label} when last updated`;

export const causeLine = ({monitor, status, stale, nameOf}, now) => {
  const [skipped] = Object.values(monitor.skipped ?? {});
  if (isFailing(status)) {
    const failure = failureLine(monitor, nameOf, now);
    return stale
      ? joinParts('No recent data', `was ${failure}`)
      : joinParts(lasted(monitor, now), failure);
  }
  if (status === 'paused') {
    return `Paused since ${formatWhen(monitor.statusSince, now)}`;
  }
  if (status === 'up') {
    return passLine(monitor);
  }
  return (
    skipped ??
    (status === 'pending' ? waitingLine(monitor) : noDataLine(monitor, now))
  );
};

export const headline = ({monitor, status, stale}, now) => {
  const {label} = STATUSES[status];
  if (status === 'no_data' || status === 'pending') {
    return label;
  }
  return stale
    ? `${label} when last checked, ${formatAge(monitor.lastCheckedAt, now)}`
    : `${label} for ${lasted(monitor, now, true)}`;
};

const namesAre = (rows, predicate) =>
  rows.length > 0 &&
  `${listOf(rows.map(row => row.name))} ${
    rows.length === 1 ? 'is' : 'are'
  } ${predicate}.`;

// `rows` come from locationRows.
export const verdict = (view, rows, now) => {
  const {monitor, status, nameOf} = view;
  if (status === 'paused') {
    return 'Nothing is checked until it is resumed.';
  }
  if (reportsToUs(monitor.type)) {
    return `${
      isFailing(status)
        ? failureLine(monitor, nameOf, now)
        : causeLine(view, now)
    }.`;
  }
  const failing = rows.filter(row => row.status === 'down');
  const failures = describeFailures(
    failing.map(({code, error}) => ({location: code, error})),
    nameOf,
  );
  const skipped = describeFailures(
    Object.entries(monitor.skipped ?? {}).map(([location, error]) => ({
      location,
      error: `Not checked: ${error}`,
    })),
    nameOf,
  );
  if (!failures && !skipped && status !== 'up') {
    return isFailing(status)
      ? `${failureLine(monitor, nameOf, now)} in the last full cycle.`
      : `${causeLine(view, now)}.`;
  }
  const named = rows.filter(row => !monitor.skipped?.[row.code]);
  const up = named.filter(row => row.status === 'up');
  return [
    failures,
    skipped,
    up.length > 1 && up.length === rows.length
      ? `All ${up.length} locations are up.`
      : namesAre(up, 'up'),
    !view.outdated &&
      namesAre(
        named.filter(row => row.silent),
        'silent',
      ),
  ]
    .filter(Boolean)
    .join(' ');
};
