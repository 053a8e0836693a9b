const {RESULT_RETENTION_MS, ROLLUP_RETENTION_MS} = require('./limits');
const {DAY, HOUR, floorTo} = require('./time');

const BUCKET_MS = {'1h': HOUR, '1d': DAY};

// A range with a `bucketSize` is read from rollups, the others from raw results.
const RANGES = {
  '1h': {label: '1 h', spanMs: HOUR},
  '24h': {label: '24 h', spanMs: DAY},
  '7d': {label: '7 d', spanMs: 7 * DAY, bucketSize: '1h'},
  '30d': {label: '30 d', spanMs: 30 * DAY, bucketSize: '1h'},
  '90d': {label: '90 d', spanMs: 90 * DAY, bucketSize: '1d'},
};

// Both ends are inclusive. A rollup window ends with the whole bucket that holds `to`.
const windowOf = (range, to) => {
  const {spanMs, bucketSize} = RANGES[range];
  if (!bucketSize) {
    return {from: to - spanMs, to};
  }
  const bucketMs = BUCKET_MS[bucketSize];
  return {from: floorTo(to, bucketMs) + bucketMs - spanMs, to};
};

// The oldest `to` that a range can be moved back to.
const earliestEnd = (range, now) =>
  now - (RANGES[range].bucketSize ? ROLLUP_RETENTION_MS : RESULT_RETENTION_MS);

module.exports = {BUCKET_MS, RANGES, earliestEnd, windowOf};
