// Carries out what the incident rules decide, inside the transaction that judged the cycle.
const {isDeepStrictEqual} = require('node:util');
const {incidentStep} = require('../../rules/incidents');
const {MINUTE} = require('../../rules/time');
const {describeFailures, formatDuration} = require('../../rules/wording');
const store = require('../store/incidents');
const {listLocations} = require('../store/locations');
const {alertAccount} = require('./alerts');

// How long an alert may wait for the rest of a backlog, which might show the outage to be over.
const MAX_ALERT_DELAY_MS = MINUTE;

const alertAbout = (trx, monitor, incident, text, now) =>
  alertAccount(
    trx,
    monitor.accountId,
    {...text, incidentId: incident.id, severity: incident.severity},
    now,
  );

const sendTroubleAlert = async (trx, monitor, incident, now) => {
  const locations = await listLocations(trx);
  const nameOf = code => locations.find(other => other.code === code)?.name;
  const trouble = incident.severity === 'critical' ? 'down' : 'degraded';
  const text = {
    title: `${monitor.name} is ${trouble}`,
    body: describeFailures(incident.failing, nameOf),
  };
  await alertAbout(trx, monitor, incident, text, now);
  return {...incident, alertBy: null, alerted: 1};
};

const sendRecoveryAlert = (trx, monitor, incident, now) => {
  const lasted = incident.resolvedAt - incident.startedAt;
  const text = {
    title: `${monitor.name} has recovered`,
    body: `Resolved after ${formatDuration(lasted, true)}.`,
  };
  return alertAbout(trx, monitor, incident, text, now);
};

const takeStep = async (trx, monitor, incident, step, verdict, now) => {
  const {checkedAt: at, failing} = verdict;
  const raised = {
    state: 'open',
    severity: step.severity,
    failing,
    alertBy: now + MAX_ALERT_DELAY_MS,
  };
  const changed = incident
    ? {
        ...incident,
        ...(step.event === 'escalated'
          ? {...raised, ackBy: null, ackByName: null, ackAt: null}
          : {state: 'resolved', resolvedAt: at, alertBy: null}),
      }
    : await store.insertIncident(trx, {
        ...raised,
        monitorId: monitor.id,
        accountId: monitor.accountId,
        startedAt: at,
      });
  await store.insertEvent(trx, {...step, incidentId: changed.id, at, failing});
  if (step.event !== 'resolved') {
    return changed;
  }
  await store.updateIncident(trx, changed);
  if (changed.alerted) {
    await sendRecoveryAlert(trx, monitor, changed, now);
  }
  return undefined;
};

// Takes and gives the monitor's unresolved incident, if any. `caughtUp` says that no newer results are waiting.
const followVerdicts = async (
  trx,
  monitor,
  stored,
  {verdicts, caughtUp, now},
) => {
  let incident = stored;
  for (const verdict of verdicts) {
    const step = incidentStep(incident, verdict);
    if (step) {
      incident = await takeStep(trx, monitor, incident, step, verdict, now);
    } else if (incident && verdict.failing.length > 0) {
      incident = {...incident, failing: verdict.failing};
    }
  }
  if (incident?.alertBy && (caughtUp || now >= incident.alertBy)) {
    incident = await sendTroubleAlert(trx, monitor, incident, now);
  }
  if (incident && !isDeepStrictEqual(incident, stored)) {
    await store.updateIncident(trx, incident);
  }
  return incident;
};

module.exports = {followVerdicts};
