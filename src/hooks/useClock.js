import {useSyncExternalStore} from 'react';
import {displayTime} from '../services/Clock';

// Gives what `derive(now)` gives, and renders again only when that changes. It must give a primitive.
const useClock = (derive = now => now) =>
  useSyncExternalStore(displayTime.subscribe, () => derive(displayTime.get()));

export default useClock;
