const path = require('node:path');
const {fullestDiskPct} = require('../../probe/agent');
const {startOutbox} = require('../../probe/outbox');
const {createScheduler} = require('../../probe/scheduler');
const {openSpool} = require('../../probe/spool');
const {phaseOf} = require('../../rules/schedule');
const {HOUR, MINUTE, toIso} = require('../../rules/time');
const {tempDir} = require('../support/cleanUp');
const {eventually} = require('../support/loopback');

const START = Date.parse('2027-03-10T12:00:07Z');
const log = {info() {}, error() {}};
const numbers = count => Array.from({length: count}, (_, index) => index);

const assignment = (id, more) => ({
  id,
  target: 'http://shop.test/',
  intervalSec: 60,
  phaseMs: phaseOf(id, 60),
  startAt: toIso(START),
  lastCheckedAt: null,
  ...more,
});

// Gives every check started from `from` to `to`, as {id, at, cycleAt}.
const runSchedule = (scheduler, from, to) => {
  const started = [];
  for (let now = from; now < to; ) {
    const {check, waitMs} = scheduler.takeDue(now);
    if (check) {
      started.push({id: check.monitor.id, at: now, cycleAt: check.cycleAt});
    }
    now += waitMs;
  }
  return started;
};

test('1,000 new monitors are paced, and then spread evenly, once an interval', () => {
  const scheduler = createScheduler();
  scheduler.assign(
    numbers(1000).map(id => assignment(id)),
    START,
  );
  const first = runSchedule(scheduler, START, START + 4000);
  expect(new Set(first.map(({id}) => id)).size).toBe(1000);
  expect(first.filter(({at}) => at < START + 100)).toHaveLength(50);

  runSchedule(scheduler, START + 4000, START + 2 * MINUTE);
  const minute = runSchedule(scheduler, START + 2 * MINUTE, START + 3 * MINUTE);
  expect(minute.map(({id}) => id).sort((a, b) => a - b)).toEqual(numbers(1000));
  const perSecond = numbers(60).map(
    second =>
      minute.filter(({at}) => Math.floor(at / 1000) % 60 === second).length,
  );
  expect(Math.max(...perSecond)).toBeLessThanOrEqual(30);
});

test('a restarted probe makes up the cycle that it missed, and repeats none', () => {
  const scheduler = createScheduler();
  const now = START + HOUR;
  scheduler.assign(
    [
      assignment(1, {lastCheckedAt: toIso(now - 1)}),
      assignment(2, {lastCheckedAt: toIso(START)}),
    ],
    now,
  );
  expect(runSchedule(scheduler, now, now + 1)).toEqual([
    {id: 2, at: now, cycleAt: now - 7000},
  ]);
});

test('checking goes on when the clock is set back', () => {
  const scheduler = createScheduler();
  scheduler.assign([assignment(1)], START);
  runSchedule(scheduler, START, START + MINUTE);
  expect(
    runSchedule(scheduler, START - HOUR, START - HOUR + 2 * MINUTE),
  ).toHaveLength(3);
});

test('undelivered results outlast a restart, and arrive in order, marked as a backlog', async () => {
  const file = path.join(tempDir(), 'spool.db');
  const refuse = jest.fn().mockRejectedValue(new Error('away'));
  const before = startOutbox(refuse, openSpool(file), log);
  numbers(700).forEach(number => before.add(number));
  await eventually(() => expect(refuse).toHaveBeenCalled());
  before.add(700);
  await before.stop();

  const batches = [];
  const after = startOutbox(
    async batch => batches.push(batch),
    openSpool(file),
    log,
  );
  await eventually(() =>
    expect(batches.flatMap(({results}) => results)).toEqual(numbers(701)),
  );
  await after.stop();
  expect(batches.map(({backlog}) => backlog)).toEqual([true, false]);
});

test('a full spool drops its oldest results', () => {
  const spool = openSpool(path.join(tempDir(), 'spool.db'), 3);
  spool.append(numbers(5));
  expect(spool.peek(9).results).toEqual([2, 3, 4]);
  spool.close();
});

test('the agent reports the fullest disk that can be written to', () => {
  expect(
    fullestDiskPct([
      {use: 100, rw: false},
      {use: 61, rw: true},
      {use: 20, rw: null},
    ]),
  ).toBe(61);
});
