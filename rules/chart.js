// Reduces a range to the few hundred points a location that a phone can draw, keeping peaks and failures.
const {
  addResult,
  addTally,
  basicFigures,
  emptyTally,
  metricFigures,
} = require('./figures');
const {freshForMs} = require('./freshness');
const {RANGES} = require('./ranges');
const {floorTo} = require('./time');

const pointOf = ({at, tally, error}) => {
  const {okCount, totalCount, avgMs, maxMs} = basicFigures(tally);
  return {
    at,
    ok: okCount,
    failed: totalCount - okCount,
    error,
    values: {
      responseMs: avgMs === null ? undefined : {avg: avgMs, max: maxMs},
      ...metricFigures(tally),
    },
  };
};

// `rowsByLocation` maps a location to its results or rollups, oldest first.
// A point covers `stepMs` from `at`. More than `gapMs` with no point is a gap.
const chartOf = (monitor, range, from, rowsByLocation) => {
  const {chartStepMs: stepMs, bucketSize} = RANGES[range];
  const origin = bucketSize ? from : 0;
  const series = [...rowsByLocation].map(([location, rows]) => {
    const columns = [];
    for (const row of rows) {
      const time = bucketSize ? row.bucketStart : row.checkedAt;
      const at = origin + floorTo(time - origin, stepMs);
      if (columns.at(-1)?.at !== at) {
        columns.push({at, tally: emptyTally()});
      }
      const column = columns.at(-1);
      (bucketSize ? addTally : addResult)(column.tally, row);
      column.error = row.error ?? column.error;
    }
    return {location, points: columns.map(pointOf)};
  });
  return {stepMs, gapMs: freshForMs(monitor), series};
};

module.exports = {chartOf};
