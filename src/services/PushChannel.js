// The PushChannel interface, and its local version, which needs no vendor and so
// cannot wake a closed app. docs/architecture.md says how to plug in another.
import {confirm} from './Dialogs';
import {localPushHandle, pushPermission} from './Preferences';

const messageListeners = new Set();
const openListeners = new Set();
// A tap that starts the app comes before anything is listening.
let unopened = null;

const listen = (listeners, listener) => {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
};

// A message is {id, incidentId, title, body}.
export const pushChannel = {
  // Resolves to 'granted' or 'denied'.
  async requestPermission() {
    const allowed =
      pushPermission.get() === 'granted' ||
      (await confirm({
        title: 'Allow Infra Monitor to show alerts?',
        action: 'Allow',
        cancel: "Don't allow",
      }));
    pushPermission.set(allowed ? 'granted' : 'denied');
    return pushPermission.get();
  },

  // Resolves to the handle by which the server knows this phone.
  async register() {
    if (!localPushHandle.get()) {
      localPushHandle.set(
        `local-${Date.now().toString(36)}-${Math.random()
          .toString(36)
          .slice(2)}`,
      );
    }
    return localPushHandle.get();
  },

  // These two give a function that stops listening.
  onMessage: listener => listen(messageListeners, listener),

  onOpen(listener) {
    if (unopened) {
      listener(unopened);
      unopened = null;
    }
    return listen(openListeners, listener);
  },
};

// The local version's script: the app feeds it the user's new alerts, and tests their own.
export const emitMessage = message => {
  if (pushPermission.get() === 'granted') {
    messageListeners.forEach(listener => listener(message));
  }
};

export const emitOpen = message => {
  unopened = openListeners.size === 0 ? message : null;
  openListeners.forEach(listener => listener(message));
};
