const {RESULT_RETENTION_MS, ROLLUP_RETENTION_MS} = require('./limits');
const {DAY, HOUR, MINUTE, SECOND, floorTo} = require('./time');

const BUCKET_MS = {'1h': HOUR, '1d': DAY};

// A range with a `bucketSize` is read from rollups, the others from raw results.
const RANGES = {
  '1h': {label: '1 h', spanMs: HOUR, chartStepMs: 10 * SECOND},
  '24h': {label: '24 h', spanMs: DAY, chartStepMs: 5 * MINUTE},
  '7d': {label: '7 d', spanMs: 7 * DAY, chartStepMs: HOUR, bucketSize: '1h'},
  '30d': {
    label: '30 d',
    spanMs: 30 * DAY,
    chartStepMs: 4 * HOUR,
    bucketSize: '1h',
  },
  '90d': {label: '90 d', spanMs: 90 * DAY, chartStepMs: DAY, bucketSize: '1d'},
};

// Both ends are inclusive. A rollup window takes in the whole bucket that holds `end`, as far as `now`.
const windowOf = (range, end, now) => {
  const {spanMs, bucketSize} = RANGES[range];
  const to = Math.min(end, now);
  if (!bucketSize) {
    return {from: to - spanMs, to};
  }
  const bucketEnd = floorTo(to, BUCKET_MS[bucketSize]) + BUCKET_MS[bucketSize];
  return {from: bucketEnd - spanMs, to: Math.min(bucketEnd - 1, now)};
};

// The oldest `to` that a range can be moved back to.
const earliestEnd = (range, now) =>
  now - (RANGES[range].bucketSize ? ROLLUP_RETENTION_MS : RESULT_RETENTION_MS);

module.exports = {BUCKET_MS, RANGES, earliestEnd, windowOf};
