import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const subscribe = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const useForeground = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');

export default useForeground;
