import {useMemo} from 'react';
import {paceFor} from '../Pace';
import {monitorPath} from '../services/Paths';
import {resourceAt} from '../services/Resources';
import useResource from './useResource';
import useStore from './useStore';

// One monitor's resource. The Dashboard's row stands in whenever it is the newer of the two.
const useMonitor = id => {
  const own = useResource(monitorPath(id), paceFor);
  const list = useStore(useMemo(() => resourceAt('/monitors'), []));

  return useMemo(() => {
    const row = list.data?.find(monitor => monitor.id === id);
    if (!row || own.error?.status === 404 || own.fetchedAt >= list.fetchedAt) {
      return own;
    }
    // Results that a newer check has replaced could contradict the row.
    const latest =
      own.data?.lastCheckedAt === row.lastCheckedAt
        ? own.data.latest
        : undefined;
    return {
      ...own,
      data: {...row, latest},
      fetchedAt: list.fetchedAt,
      confirmed: list.confirmed,
    };
  }, [id, own, list]);
};

export default useMonitor;
