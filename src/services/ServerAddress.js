import {readTarget} from '../../rules/targets';

// The hosts that both platforms let a release build reach over plain HTTP.
const LOCAL_HOST = /^(localhost|127\.0\.0\.1|10\.0\.2\.2|[^:]+\.local)(:\d+)?$/;

export const DEFAULT_SERVER = '';

// Gives {url} or {error}. People type a bare host, or paste any page of the browser app.
export const readServerAddress = typed => {
  const [, scheme, host] = /^(?:(\w+):\/\/)?([^/?#]*)/.exec(
    typed.trim().toLowerCase(),
  );
  const isLocal = LOCAL_HOST.test(host);
  const url = `${scheme ?? (isLocal ? 'http' : 'https')}://${host}`;
  if (readTarget('http', url).error || host.includes('@')) {
    return {error: "Enter your server's address, such as monitor.example.com"};
  }
  return url.startsWith('http:') && !isLocal && !__DEV__
    ? {
        error:
          'Use https://. Plain HTTP works only for localhost and .local names.',
      }
    : {url};
};
