// The types that report to us. `reports` is plain data, changed in place.
// A result is {ok, responseMs, error, metrics}.
const v = require('valibot');
const {checkFields} = require('./fields');
const {percentile} = require('./figures');
const {reportGraceMs} = require('./freshness');
const {METRICS} = require('./monitorTypes');
const {SECOND} = require('./time');

const FULL_PCT = 95;
const BUSY_REPORTS = 3;
const KEPT_VISITS = 20;
const MIN_VISITS = 5;
const SLOW_LCP_MS = 4000;
const MAX_LCP_MS = 600000;
// Senders' timers run a little early as well as late.
const EARLY_MS = 5 * SECOND;

const numberUpTo = max => {
  const message = `Send a number from 0 to ${max}`;
  return v.pipe(
    v.number(message),
    v.minValue(0, message),
    v.maxValue(max, message),
  );
};

const REPORT_FIELDS = {
  app_heartbeat: {},
  server: {
    cpuPct: numberUpTo(100),
    memPct: numberUpTo(100),
    diskPct: numberUpTo(100),
  },
  rum: {lcpMs: numberUpTo(MAX_LCP_MS)},
};

const checkReport = (type, body) => checkFields(REPORT_FIELDS[type], body);

// `dueAt` is a heartbeat's or agent's deadline, or when new visits are next summed up.
const freshReports = () => ({
  dueAt: null,
  heardAt: null,
  recordedAt: null,
  failing: null,
  busyRun: 0,
  visits: [],
});

const intervalMsOf = monitor => monitor.intervalSec * SECOND;

const resultOf = (error, metrics = null, responseMs = null) => ({
  ok: error === null,
  responseMs,
  error,
  metrics,
});

const recorded = (reports, result, now) => {
  Object.assign(reports, {recordedAt: now, failing: !result.ok});
  return result;
};

const hostError = (reports, metrics) => {
  reports.busyRun = metrics.cpuPct >= FULL_PCT ? reports.busyRun + 1 : 0;
  const full = ['memPct', 'diskPct'].filter(name => metrics[name] >= FULL_PCT);
  return (
    [...(reports.busyRun >= BUSY_REPORTS ? ['cpuPct'] : []), ...full]
      .map(name => `${METRICS[name].label} at ${Math.floor(metrics[name])}%`)
      .join(', ') || null
  );
};

const sumUpVisits = (reports, now) => {
  const lcpMs = percentile(reports.visits, 75);
  const slow = reports.visits.length >= MIN_VISITS && lcpMs > SLOW_LCP_MS;
  reports.dueAt = null;
  return recorded(
    reports,
    resultOf(slow ? `Slow pages: LCP ${lcpMs} ms` : null, {lcpMs}, lcpMs),
    now,
  );
};

const takeVisit = (monitor, reports, {lcpMs}, now) => {
  reports.visits = [...reports.visits, Math.round(lcpMs)].slice(-KEPT_VISITS);
  reports.dueAt = (reports.recordedAt ?? 0) + intervalMsOf(monitor);
  return now >= reports.dueAt || now < reports.recordedAt
    ? {result: sumUpVisits(reports, now), record: true}
    : {};
};

// Gives the monitor's newest `result`, if there is one, and whether to `record` it in the history.
const takeReport = (monitor, reports, values, now) => {
  reports.heardAt = now;
  if (monitor.type === 'rum') {
    return takeVisit(monitor, reports, values, now);
  }
  reports.dueAt = now + intervalMsOf(monitor) + reportGraceMs(monitor);
  const result =
    monitor.type === 'server'
      ? resultOf(hostError(reports, values), values)
      : resultOf(null);
  const changesStatus = reports.failing !== !result.ok;
  return changesStatus ||
    Math.abs(now - reports.recordedAt) >= intervalMsOf(monitor) / 2
    ? {result: recorded(reports, result, now), record: true}
    : {result, record: false};
};

// Gives the result to record if the deadline has passed.
const takeDeadline = (monitor, reports, now) => {
  if (reports.dueAt === null || now < reports.dueAt) {
    return null;
  }
  if (monitor.type === 'rum') {
    return sumUpVisits(reports, now);
  }
  const intervalMs = intervalMsOf(monitor);
  reports.dueAt = now + intervalMs - ((now - reports.dueAt) % intervalMs);
  const error = monitor.type === 'server' ? 'No report' : 'No heartbeat';
  return recorded(reports, resultOf(error), now);
};

// A report that was due while we were down may well have been sent.
const excuseDowntime = (monitor, reports, {from, to}) => {
  if (
    monitor.type === 'rum' ||
    reports.dueAt === null ||
    reports.dueAt < from
  ) {
    return;
  }
  while (reports.dueAt - reportGraceMs(monitor) - EARLY_MS <= to) {
    reports.dueAt += intervalMsOf(monitor);
  }
};

module.exports = {
  FULL_PCT,
  checkReport,
  excuseDowntime,
  freshReports,
  takeDeadline,
  takeReport,
};
