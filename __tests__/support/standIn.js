// The app's server in tests: the real routes on in-memory SQLite, behind an axios adapter with switches.
import axios, {AxiosError, AxiosHeaders, CanceledError} from 'axios';
import {startTestServer} from './testServer';

let standIn;

const failure = (code, config, response) =>
  new AxiosError(code, code, config, null, response);

const answerTo = async (config, url) => {
  const {offline, delay, failWith} = standIn;
  if (offline) {
    throw failure('ERR_NETWORK', config);
  }
  const affected = rule =>
    rule?.match.test(`${config.method.toUpperCase()} ${url}`);
  if (affected(failWith)) {
    const error = {code: 'switched', message: failWith.message};
    return {
      status: failWith.status,
      headers: {'x-server-time': standIn.clock.now()},
      body: {error},
    };
  }
  if (affected(delay)) {
    await delay.until;
  }
  return standIn.request(config.method, url, {
    body: config.data,
    headers: config.headers.toJSON(),
  });
};

const adapter = config =>
  new Promise((resolve, reject) => {
    const url = axios.getUri({...config, baseURL: ''});
    standIn.calls.push(`${config.method.toUpperCase()} ${url}`);
    const timer = setTimeout(
      () => reject(failure('ETIMEDOUT', config)),
      config.timeout,
    );
    const cancel = () => reject(new CanceledError());
    config.signal?.addEventListener('abort', cancel);
    answerTo(config, url)
      .then(({status, headers, body}) => {
        const response = {
          status,
          headers: AxiosHeaders.from(headers),
          data: body,
          config,
        };
        return config.validateStatus(status)
          ? resolve(response)
          : reject(failure('ERR_BAD_RESPONSE', config, response));
      }, reject)
      .finally(() => {
        clearTimeout(timer);
        config.signal?.removeEventListener('abort', cancel);
      });
  });

axios.defaults.adapter = adapter;

// Switches: `offline`; `failWith = {match, status, message}`; `hold(match)`, which gives a function that lets go.
export const startStandIn = async options => {
  standIn = Object.assign(await startTestServer(options), {
    calls: [],
    hold(match) {
      let release;
      standIn.delay = {
        match,
        until: new Promise(resolve => (release = resolve)),
      };
      return () => {
        standIn.delay = null;
        release();
      };
    },
  });
  return standIn;
};
