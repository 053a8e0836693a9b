// How monitors and their locations stand right now, given how old our copy of them is.
import sortBy from 'lodash-es/sortBy';
import {
  STATUS_ORDER,
  isOutdated,
  isStale,
  isStaleSince,
  shownStatus,
} from '../rules/freshness';
import {fromIso} from '../rules/time';

// `stale` says that the monitor's results are too old; `outdated`, that our copy of it is.
export const standingOf = (monitor, now, fetchedAt) => {
  const stale = monitor.stale || isStale(monitor, now, fetchedAt);
  return {
    monitor,
    stale,
    outdated: isOutdated(monitor, now, fetchedAt),
    status: shownStatus(monitor.status, stale),
  };
};

// Sorts "web 2" before "web 10". Far quicker on a phone than comparing by locale.
const naturalKey = name =>
  name.toLowerCase().replace(/\d+/g, digits => digits.padStart(12, '0'));

export const sortByName = monitors =>
  sortBy(monitors, ({name}) => naturalKey(name));

// Gives a list of standings for each status, in the Dashboard's order, keeping the order within each.
export const groupByStatus = (monitors, now, fetchedAt) => {
  const groups = Object.fromEntries(STATUS_ORDER.map(status => [status, []]));
  for (const monitor of monitors) {
    const standing = standingOf(monitor, now, fetchedAt);
    groups[standing.status].push(standing);
  }
  return groups;
};

// A monitor known only from the Dashboard's list has no `latest`, but still says where it fails.
const statusAt = (monitor, code, result) => {
  if (monitor.status === 'paused') {
    return 'paused';
  }
  if (monitor.latest) {
    return result ? (result.ok ? 'up' : 'down') : 'pending';
  }
  if (monitor.failingLocations.includes(code)) {
    return 'down';
  }
  return monitor.status === 'pending' ? 'pending' : 'up';
};

// One row for each of a monitor's locations, failing first. `index` picks its colour.
export const locationRows = ({monitor, stale, nameOf}, now) => {
  const rows = monitor.locations.map((code, index) => {
    const result = monitor.latest?.find(({location}) => location === code);
    const status = statusAt(monitor, code, result);
    const silent =
      status !== 'paused' &&
      (stale ||
        monitor.silentLocations.includes(code) ||
        Boolean(
          result &&
            isStaleSince(
              monitor,
              fromIso(result.checkedAt),
              now,
              fromIso(monitor.reportDueAt),
            ),
        ));
    return {
      code,
      index,
      name: nameOf(code),
      result,
      silent,
      status: shownStatus(status, silent),
      error: result ? result.error : status === 'down' ? monitor.error : null,
    };
  });
  return sortBy(rows, row => STATUS_ORDER.indexOf(row.status));
};
