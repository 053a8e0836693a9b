// How often screens refresh when a result is about to come.
import {reportsToUs} from '../rules/monitorTypes';
import {SECOND} from '../rules/time';

const FIRST_CHECK_MS = SECOND;
const FIRST_REPORT_MS = 5 * SECOND;

// Undefined, for the usual pace, unless the monitor or one of its locations is waiting for a first result.
export const paceFor = monitor => {
  const {status, stale, type, latest, locations, silentLocations} = monitor;
  if (status === 'pending' && reportsToUs(type)) {
    return FIRST_REPORT_MS;
  }
  const heard = new Set([
    ...(latest ?? []).map(({location}) => location),
    ...silentLocations,
  ]);
  const waiting =
    status === 'pending' ||
    (latest && status !== 'paused' && heard.size < locations.length);
  return waiting && !stale ? FIRST_CHECK_MS : undefined;
};

// A longer list costs more to fetch, and a sender that nobody installs stays Pending for good.
export const paceForList = monitors => {
  const paces = new Set(monitors.map(paceFor));
  if (paces.has(FIRST_CHECK_MS)) {
    return 2 * SECOND + monitors.length;
  }
  return paces.has(FIRST_REPORT_MS)
    ? 15 * SECOND + 2 * monitors.length
    : undefined;
};
