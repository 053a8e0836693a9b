import {NavigationContext} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import {REFRESH_MS, RETRY_MS} from '../Config';
import {offline} from '../services/Http';
import {
  refresh,
  refreshUnlessNew,
  resourceAt,
  revision,
} from '../services/Resources';
import useForeground from './useForeground';
import useStore from './useStore';

// Outside any screen, a component always counts as on show.
const useFocused = () => {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    listener => {
      const stops = ['focus', 'blur'].map(event =>
        navigation?.addListener(event, listener),
      );
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
};

// Gives {data, error, fetchedAt, confirmed, refresh}, kept fresh while the screen is on show.
// `refreshMsFor(data)` may ask for a pace other than the usual.
const useResource = (path, refreshMsFor) => {
  const resource = useMemo(() => resourceAt(path), [path]);
  const state = useStore(resource);
  const isOffline = useStore(offline);
  const focused = useFocused();
  const onShow = useForeground() && focused;
  const refreshNow = useCallback(() => refresh(path), [path]);

  useEffect(() => {
    if (onShow) {
      refreshUnlessNew(path);
      return revision.subscribe(refreshNow);
    }
  }, [onShow, path, refreshNow]);

  const failing = isOffline || (state.error && state.error.status !== 404);
  const paceMs = failing
    ? RETRY_MS
    : (state.data && refreshMsFor?.(state.data)) || REFRESH_MS;
  useEffect(() => {
    if (onShow) {
      const timer = setInterval(refreshNow, paceMs);
      return () => clearInterval(timer);
    }
  }, [onShow, paceMs, refreshNow]);

  return useMemo(() => ({...state, refresh: refreshNow}), [state, refreshNow]);
};

export default useResource;
