// Sentry is two fifths of the browser build and off by default, so scripts/buildWeb.js puts it in a file of its own.
let loading;

const loadFile = () =>
  new Promise((resolve, reject) => {
    const src = document.querySelector('meta[name=sentry-script]').content;
    document.head.append(
      Object.assign(document.createElement('script'), {
        src,
        onload: resolve,
        onerror: reject,
      }),
    );
  });

export const loadSentry = () =>
  (loading ??= loadFile().then(() => require('@sentry/react-native')));
