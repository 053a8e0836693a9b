export const DEFAULT_SERVER = window.location.origin;

// A page may only call the server that it came from.
export const readServerAddress = typed =>
  typed
    .trim()
    .toLowerCase()
    .replace(/^\w+:\/\//, '')
    .split('/')[0] === window.location.host
    ? {url: DEFAULT_SERVER}
    : {
        error: `This page works with ${DEFAULT_SERVER}. For another server, open its own /app/.`,
      };
