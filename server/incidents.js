// What users do to incidents. What the rules do to them is in engine/incidents.js.
const {Refusal, found} = require('./errors');
const {inTransaction} = require('./store/database');
const store = require('./store/incidents');
const {lockMonitors} = require('./store/monitors');

// `event` is 'acknowledged' or 'resolved', and is also the state that follows.
const answerIncident = ({db, clock}, user, id, event, note) =>
  inTransaction(db, async trx => {
    const read = async () =>
      found(await store.findIncident(trx, user.accountId, id), 'incident');
    // The engine changes an incident only while it holds its monitor.
    await lockMonitors(trx, [(await read()).monitorId]);
    const {monitorName, ...incident} = await read();
    if (incident.state === 'resolved' || incident.state === event) {
      const by =
        incident.state === 'acknowledged' ? ` by ${incident.ackByName}` : '';
      throw new Refusal(
        'conflict',
        `This incident is already ${incident.state}${by}`,
      );
    }
    const at = clock.now();
    const byName = user.name ?? user.email;
    const changed = {
      ...incident,
      ...(event === 'resolved'
        ? {resolvedAt: at, alertBy: null}
        : {ackBy: user.id, ackByName: byName, ackAt: at}),
      state: event,
      note: note ?? incident.note,
    };
    await store.updateIncident(trx, changed);
    await store.insertEvent(trx, {
      incidentId: id,
      at,
      event,
      severity: incident.severity,
      byName,
      note,
      failing: [],
    });
    return {...changed, monitorName};
  });

module.exports = {answerIncident};
