import {useSyncExternalStore} from 'react';

const useStore = store => useSyncExternalStore(store.subscribe, store.get);

export default useStore;
