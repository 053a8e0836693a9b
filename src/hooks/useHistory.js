import {useCallback, useEffect, useRef, useState} from 'react';
import {RANGES, earliestEnd} from '../../rules/ranges';
import {HOUR} from '../../rules/time';
import {FIRST_RANGE} from '../Config';
import {serverNow} from '../services/Clock';
import {historyPath} from '../services/Paths';
import useResource from './useResource';

// Keeps a window clear of the archive's end, which moves while the user looks at it.
const isKept = (range, end) => end > earliestEnd(range, serverNow()) + HOUR;

// A monitor's results for the chosen range. `end` is null while the window ends now.
const useHistory = ({id, lastCheckedAt}) => {
  const [{range, end}, setWindow] = useState({range: FIRST_RANGE, end: null});

  const resource = useResource(historyPath(id, range, end));
  const {refresh} = resource;
  const {spanMs} = RANGES[range];

  // The chart keeps up with the locations above it, which refresh sooner while Pending.
  const charted = useRef(lastCheckedAt);
  useEffect(() => {
    if (charted.current !== lastCheckedAt) {
      charted.current = lastCheckedAt;
      refresh();
    }
  }, [lastCheckedAt, refresh]);

  const setRange = useCallback(
    chosen =>
      setWindow(current => ({
        range: chosen,
        end: isKept(chosen, current.end) ? current.end : null,
      })),
    [],
  );
  const moveTo = time =>
    setWindow({range, end: time > serverNow() - spanMs / 2 ? null : time});
  const earlierEnd = () => (end ?? serverNow()) - spanMs;

  return {
    resource,
    range,
    end,
    setRange,
    earlier: isKept(range, earlierEnd()) ? () => moveTo(earlierEnd()) : null,
    later: end === null ? null : () => moveTo(end + spanMs),
    backToNow: () => setWindow({range, end: null}),
  };
};

export default useHistory;
