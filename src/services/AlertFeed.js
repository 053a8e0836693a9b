// Holds a call open for the user's next alert, so that an outage shows at once.
import {RETRY_MS} from '../Config';
import {emitMessage} from './PushChannel';
import {refreshScreens} from './Resources';
import {api} from './Session';

const WAIT_SEC = 10;
// The least time between calls, so that a storm of alerts refreshes screens at this pace.
const PACE_MS = 1000;

// Gives a function that stops watching. `cursor.after` carries the newest alert seen from one watch to the next.
export const watchAlerts = cursor => {
  const controller = new AbortController();
  let timer;

  const poll = async () => {
    const startedAt = performance.now();
    let paceMs = cursor.after ? PACE_MS : 0;
    try {
      const {after} = cursor;
      const params = after ? {after, wait: WAIT_SEC} : {};
      const [newest] = (
        await api.get('/alerts', {params, signal: controller.signal})
      ).data;
      cursor.after = newest?.id ?? after ?? '0';
      if (after && newest) {
        emitMessage(newest);
        refreshScreens();
      }
    } catch {
      paceMs = RETRY_MS;
    }
    if (!controller.signal.aborted) {
      timer = setTimeout(
        poll,
        Math.max(0, startedAt + paceMs - performance.now()),
      );
    }
  };

  poll();
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
};
