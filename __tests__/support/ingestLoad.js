// Posts a known history, retrying until each batch is acknowledged, and then audits what was stored.
const {setTimeout: sleep} = require('node:timers/promises');
const {MINUTE, floorTo, toIso} = require('../../rules/time');
const {bodyIfOk, monitorInput} = require('./client');
const {eventually} = require('./loopback');

const LOCATIONS = ['fra', 'sin'];
const MONITORS = 20;
// Down for two cycles and Up for three: one incident and two alerts a round.
const ROUND = [false, false, true, true, true];
const MAX_ROUNDS = 2000;

const allPages = async (client, url) => {
  const items = await client.get(url);
  for (let page = items; page.length === 50; items.push(...page)) {
    page = await client.get(
      `${url}${url.includes('?') ? '&' : '?'}before=${items.at(-1).id}`,
    );
  }
  return items;
};

// Each try goes to the next of `servers`, which share a database.
const startIngestLoad = async (servers, owner) => {
  const tokens = [];
  for (const code of LOCATIONS) {
    tokens.push(await servers[0].addLocation(code));
  }
  const ids = [];
  while (ids.length < MONITORS) {
    ids.push(
      (await owner.post('/monitors', monitorInput({locations: LOCATIONS}))).id,
    );
  }
  const firstAt =
    floorTo(Date.now(), MINUTE) - MAX_ROUNDS * ROUND.length * MINUTE;
  const load = {cycles: 0, retries: 0};
  let turn = 0;
  let finishing = false;

  const post = (token, results) =>
    eventually(async () => {
      const {request} = servers[turn++ % servers.length];
      load.retries += 1;
      bodyIfOk(
        await request('POST', '/probe/results', {token, body: {results}}),
      );
      load.retries -= 1;
    }, 60000);

  const run = async () => {
    for (let round = 0; round < MAX_ROUNDS && !finishing; round++) {
      for (const ok of ROUND) {
        const checkedAt = toIso(firstAt + load.cycles * MINUTE);
        const results = ids.map(monitorId => ({
          monitorId,
          checkedAt,
          ok,
          responseMs: 5,
        }));
        await Promise.all(tokens.map(token => post(token, results)));
        load.cycles += 1;
      }
    }
  };
  const running = run();

  return Object.assign(load, {
    async progress() {
      const from = load.cycles;
      await eventually(() => expect(load.cycles).toBeGreaterThan(from + 1));
      await sleep((load.cycles * 7) % 40);
    },

    async audit(client) {
      finishing = true;
      await running;
      const rounds = load.cycles / ROUND.length;
      for (const id of ids) {
        for (const range of ['30d', '90d']) {
          expect(
            await client.get(`/monitors/${id}/results?range=${range}`),
          ).toMatchObject({
            totalCount: load.cycles * LOCATIONS.length,
            okCount: rounds * 3 * LOCATIONS.length,
            downSec: rounds * 120,
          });
        }
      }
      const incidents = await allPages(client, '/incidents?state=resolved');
      expect(incidents).toHaveLength(rounds * MONITORS);
      const alerts = await allPages(client, '/alerts');
      expect(
        new Set(alerts.map(alert => `${alert.incidentId} ${alert.title}`)).size,
      ).toBe(alerts.length);
      expect(alerts).toHaveLength(2 * incidents.length);
      return {
        results: load.cycles * LOCATIONS.length * MONITORS,
        incidents: incidents.length,
        alerts: alerts.length,
        retries: load.retries,
      };
    },
  });
};

module.exports = {startIngestLoad};
