// History tables are keyed by time slot, then monitor. Naming each slot turns a monitor's range into index seeks.
const {
  RESULT_RETENTION_MS,
  ROLLUP_RETENTION_MS,
} = require('../../rules/limits');
const {BUCKET_MS} = require('../../rules/ranges');
const {MINUTE} = require('../../rules/time');

const RESULTS = {
  table: 'results',
  slotMs: 10 * MINUTE,
  keptMs: RESULT_RETENTION_MS,
};

const ROLLUPS = {
  '1h': {
    table: 'hourly_rollups',
    slotMs: BUCKET_MS['1h'],
    keptMs: ROLLUP_RETENTION_MS,
  },
  '1d': {
    table: 'daily_rollups',
    slotMs: BUCKET_MS['1d'],
    keptMs: ROLLUP_RETENTION_MS,
  },
};

const HISTORY = [RESULTS, ...Object.values(ROLLUPS)];

const slotOf = ({slotMs}, time) => Math.floor(time / slotMs);

const slotsFrom = (first, last) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

const slotsOf = (history, {from, to}) =>
  slotsFrom(slotOf(history, from), slotOf(history, to));

module.exports = {HISTORY, RESULTS, ROLLUPS, slotOf, slotsFrom, slotsOf};
