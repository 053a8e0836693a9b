// Phrases that both the app and the server's alerts use.
const {DAY, HOUR, MINUTE, SECOND} = require('./time');

const MAX_NAMED = 3;

const listOf = names => {
  const named =
    names.length > MAX_NAMED + 1
      ? [...names.slice(0, MAX_NAMED), `${names.length - MAX_NAMED} more`]
      : names;
  return named.length > 1
    ? `${named.slice(0, -1).join(', ')} and ${named[named.length - 1]}`
    : named.join('');
};

// Takes [{location, error}] and gives [{error, locations}], the commonest error first.
const groupByError = failures => {
  const groups = new Map();
  for (const {location, error} of failures) {
    groups.set(error, [...(groups.get(error) ?? []), location]);
  }
  return [...groups]
    .map(([error, locations]) => ({error, locations}))
    .sort((a, b) => b.locations.length - a.locations.length);
};

// "HTTP 503 from Frankfurt and Singapore. Timed out from Virginia." A nameless location goes unsaid.
const describeFailures = (failures, nameOf) =>
  groupByError(failures)
    .map(({error, locations}) => {
      const names = listOf(locations.map(nameOf).filter(Boolean));
      return names ? `${error} from ${names}.` : `${error}.`;
    })
    .join(' ');

const UNITS = [
  [DAY, 'd'],
  [HOUR, 'h'],
  [MINUTE, 'min'],
  [SECOND, 's'],
];

// "2 h", or with `precise`, "2 h 5 min". Never negative.
const formatDuration = (ms, precise = false) => {
  const index = UNITS.findIndex(([size]) => ms >= size);
  if (index < 0) {
    return '0 s';
  }
  const [size, unit] = UNITS[index];
  const whole = `${Math.floor(ms / size)} ${unit}`;
  return precise && size >= HOUR && ms % size >= UNITS[index + 1][0]
    ? `${whole} ${formatDuration(ms % size)}`
    : whole;
};

module.exports = {describeFailures, formatDuration, groupByError, listOf};
