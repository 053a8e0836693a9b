import debounce from 'lodash-es/debounce';
import {useCallback, useMemo, useState} from 'react';

const SEARCH_AFTER_MS = 120;

// The Dashboard's three filters. `select(groups)` gives the standings that pass them, in order.
const useMonitorFilter = () => {
  const [status, setStatus] = useState(null);
  const [type, setType] = useState(null);
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const searchSoon = useMemo(() => debounce(setSearch, SEARCH_AFTER_MS), []);

  const onType = useCallback(
    text => {
      setTyped(text);
      searchSoon(text);
    },
    [searchSoon],
  );

  const toggleStatus = useCallback(
    chosen => setStatus(current => (current === chosen ? null : chosen)),
    [],
  );

  const clear = useCallback(() => {
    setStatus(null);
    setType(null);
    onType('');
    searchSoon.flush();
  }, [onType, searchSoon]);

  const select = useCallback(
    groups => {
      const words = search.toLowerCase().split(/\s+/).filter(Boolean);
      const passes = ({monitor}) =>
        (!type || monitor.type === type) &&
        words.every(word =>
          `${monitor.name} ${monitor.target}`.toLowerCase().includes(word),
        );
      return (status ? groups[status] : Object.values(groups).flat()).filter(
        passes,
      );
    },
    [status, type, search],
  );

  return {status, toggleStatus, type, setType, typed, onType, clear, select};
};

export default useMonitorFilter;
