import {useCallback, useRef, useState} from 'react';
import {offline} from '../services/Http';
import useStore from './useStore';

// Runs one request at a time for a button. `blocked` says that writes should be disabled.
const useAction = () => {
  const [state, setState] = useState({busy: false, error: null});
  const running = useRef(false);
  const isOffline = useStore(offline);

  const run = useCallback(async work => {
    if (running.current) {
      return;
    }
    running.current = true;
    setState({busy: true, error: null});
    let error = null;
    try {
      await work();
    } catch (caught) {
      error = caught;
    }
    running.current = false;
    setState({busy: false, error});
  }, []);

  return {...state, run, isOffline, blocked: state.busy || isOffline};
};

export default useAction;
