const fc = require('fast-check');
const {toIso} = require('../../rules/time');
const {ROUTES, startFurnishedServer} = require('../support/routeTable');
const {START} = require('../support/testServer');

const AWKWARD = [
  '',
  ' ',
  '\0',
  '\ud800',
  '__proto__',
  'constructor',
  '1e999',
  '-1',
  '9'.repeat(30),
  '%',
  '../..',
  'http://[',
  'http://a:b@',
  '+275760-09-13T00:00:00Z',
  '9999-99-99T99:99Z',
  '0000-01-01T00:00Z',
  'a'.repeat(5000),
];
const anyText = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc.string({unit: 'binary'}),
);
const anyValue = fc.oneof(
  anyText,
  fc.jsonValue({maxDepth: 2}),
  fc.constantFrom(1e308, 2 ** 31, 0.5, [], {toString: 1}),
);

// A request that works, with one field spoiled, gets further in than noise does.
const spoiled = good =>
  fc
    .tuple(fc.constantFrom('extra', ...Object.keys(good)), anyValue)
    .map(([key, value]) => ({...good, [key]: value}));

const escape = text => encodeURIComponent(text.toWellFormed());

const TABLES = [
  'users',
  'devices',
  'monitors',
  'monitor_states',
  'monitor_locations',
  'results',
  'incidents',
  'incident_events',
];

test.each(ROUTES)(
  '$route survives generated input, and a refusal changes nothing',
  async entry => {
    const {server, tokens, requestFor} = await startFurnishedServer();
    const {method, url} = await requestFor(entry);
    const contents = () =>
      Promise.all(
        TABLES.map(table => server.db.selectFrom(table).selectAll().execute()),
      );
    const anyRequest = fc.record({
      path: entry.fixture
        ? fc.oneof(
            {weight: 4, arbitrary: fc.constant(url)},
            anyText.map(text =>
              entry.route.split(' ')[1].replace(/:\w+/, () => escape(text)),
            ),
          )
        : fc.constant(url),
      query: fc.array(
        fc.tuple(fc.constantFrom('extra', ...(entry.query ?? [])), anyText),
        {maxLength: 2},
      ),
      body:
        method === 'GET'
          ? fc.constant(undefined)
          : fc.oneof(
              {
                weight: 4,
                arbitrary: spoiled(entry.body ?? {}).map(JSON.stringify),
              },
              anyValue.map(JSON.stringify),
              anyText,
            ),
    });
    const property = fc.asyncProperty(
      anyRequest,
      async ({path, query, body}) => {
        const before = await contents();
        const search = query
          .map(([name, value]) => `${name}=${escape(value)}`)
          .join('&');
        const answer = await server.request(method, `${path}?${search}`, {
          token: entry.who.includes('owner') ? tokens.owner : tokens.probe,
          headers: {'content-type': 'application/json'},
          body,
        });
        expect(answer.status).toBeLessThan(500);
        if (answer.status >= 400) {
          expect(answer.body.error).toMatchObject({
            code: expect.any(String),
            message: expect.any(String),
          });
          expect(await contents()).toEqual(before);
        }
      },
    );
    await fc.assert(property, {numRuns: entry.body || entry.query ? 55 : 10});
  },
);

test('a spoiled result never takes a good one down with it', async () => {
  const {server, tokens, clients} = await startFurnishedServer();
  const {id: monitorId} = await server.addMonitor();
  let checkedAt = START - 1000;
  const good = () => ({monitorId, ok: true, checkedAt: toIso(checkedAt++)});
  const full = {
    ...good(),
    location: 'fra',
    cycleAt: toIso(START),
    startAt: null,
    responseMs: 1,
    statusCode: 200,
    error: null,
    metrics: {cpuPct: 1},
    timings: {},
    certExpiresAt: null,
    skipped: 'a',
  };
  const property = fc.asyncProperty(
    fc.oneof(spoiled(full), spoiled({...full, ok: false}), anyValue),
    async result => {
      const results = [
        result?.checkedAt === full.checkedAt
          ? {...result, checkedAt: good().checkedAt}
          : result,
        good(),
      ];
      const answer = await server.request('POST', '/probe/results', {
        token: tokens.probe,
        body: {results},
      });
      expect(answer.body.accepted).toBeGreaterThan(0);
      await clients.owner.get(
        `/monitors/${monitorId}/results?range=7d&view=chart`,
      );
    },
  );
  await fc.assert(property, {numRuns: 150});
});

test.each([
  ['POST /monitors', {name: 'a'.repeat(2 ** 20)}, 413, '1 MB'],
  [
    'POST /monitors',
    {type: 'http', target: `http://a.test/${'a'.repeat(2048)}`},
    400,
    '2048 characters',
  ],
  [
    'POST /monitors',
    {locations: Array.from({length: 21}, (_, index) => `l${index}`)},
    400,
    '20 locations',
  ],
  [
    'POST /probe/results',
    {results: Array(1001).fill({})},
    413,
    '1,000 results',
  ],
])(
  '%s names the limit that it refuses at (%#)',
  async (route, body, status, limit) => {
    const {server, tokens} = await startFurnishedServer();
    const token = route.includes('probe') ? tokens.probe : tokens.owner;
    expect(
      await server.request(...route.split(' '), {token, body}),
    ).toMatchObject({
      status,
      body: {error: {message: expect.stringContaining(limit)}},
    });
  },
);

test('an account holds 10,000 monitors', async () => {
  const {server} = await startFurnishedServer();
  await server.addMonitor();
  const {id, ...row} = await server.db
    .selectFrom('monitors')
    .selectAll()
    .executeTakeFirst();
  for (const count of [...Array(9).fill(1000), 998]) {
    await server.db
      .insertInto('monitors')
      .values(Array(count).fill(row))
      .execute();
  }
  await server.addMonitor();
  await expect(server.addMonitor()).rejects.toThrow('at most 10,000 monitors');
});
