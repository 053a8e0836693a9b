const {setImmediate: yieldTurn} = require('node:timers/promises');
const v = require('valibot');
const {RANGES, earliestEnd} = require('../../rules/ranges');
const {isoTime} = require('../../rules/resultInput');
const {Refusal, found} = require('../errors');
const {addMonitor, changeMonitor, removeMonitor} = require('../monitors');
const {listLocations} = require('../store/locations');
const {findMonitor, monitorPages} = require('../store/monitors');
const {historyView, latestViews} = require('../views/history');
const {monitorViews} = require('../views/monitors');
const {locationView} = require('../views/records');
const {allow} = require('./access');
const {bodyOf, idOf, queryOf} = require('./input');

const RANGE_NAMES = Object.keys(RANGES);
const HISTORY_QUERY = {
  range: v.optional(
    v.picklist(RANGE_NAMES, `Use ${RANGE_NAMES.join(', ')}`),
    '24h',
  ),
  to: v.optional(isoTime('Use an ISO time, such as 2027-01-02T10:00:00Z')),
  view: v.optional(v.literal('chart', 'Use chart, or leave it out')),
};

module.exports = (app, context) => {
  const {db, clock} = context;

  const ownMonitor = async request => {
    const where = {id: idOf(request), accountId: request.user.accountId};
    return found(await findMonitor(db, where), 'monitor');
  };

  const viewOne = async (user, monitor) => ({
    ...(await monitorViews(context, user, [monitor]))[0],
    latest: latestViews(monitor),
  });

  app.get('/locations', allow('view'), async () =>
    (await listLocations(db)).map(location =>
      locationView(location, clock.now()),
    ),
  );

  // A page at a time, so that a long list neither fills the heap nor holds up results.
  app.get('/monitors', allow('view'), async ({user}, reply) => {
    const parts = [];
    for await (const page of monitorPages(db, user.accountId)) {
      parts.push(
        JSON.stringify(await monitorViews(context, user, page)).slice(1, -1),
      );
      await yieldTurn();
    }
    return reply.type('application/json').send(`[${parts.join()}]`);
  });

  app.get('/monitors/:id', allow('view'), async request =>
    viewOne(request.user, await ownMonitor(request)),
  );

  app.get('/monitors/:id/results', allow('view'), async request => {
    const monitor = await ownMonitor(request);
    const query = queryOf(request, HISTORY_QUERY);
    if (query.to < earliestEnd(query.range, clock.now())) {
      const message = 'Results are kept for 30 days, and rollups for 13 months';
      throw new Refusal('invalid', message, {to: message});
    }
    return historyView(context, monitor, query);
  });

  app.post('/monitors', allow('edit'), async (request, reply) => {
    const monitor = await addMonitor(context, request.user, bodyOf(request));
    return reply.code(201).send(await viewOne(request.user, monitor));
  });

  app.patch('/monitors/:id', allow('edit'), async request => {
    const {user} = request;
    return viewOne(
      user,
      await changeMonitor(context, user, idOf(request), bodyOf(request)),
    );
  });

  app.delete('/monitors/:id', allow('edit'), async (request, reply) => {
    await removeMonitor(context, request.user, idOf(request));
    return reply.code(204).send();
  });
};
