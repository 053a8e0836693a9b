// A value that hooks can watch from outside React.
export const createStore = value => {
  const listeners = new Set();
  return {
    get: () => value,
    isWatched: () => listeners.size > 0,
    set(next) {
      if (next !== value) {
        value = next;
        [...listeners].forEach(listener => listener(next));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
