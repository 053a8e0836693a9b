// One request to the server, with no notion of a session.
import axios from 'axios';
import {REQUEST_TIMEOUT_MS} from '../Config';
import {syncClock} from './Clock';
import {reportFailedCall} from './CrashReports';
import {serverUrl} from './Preferences';
import {createStore} from './Store';

// True from a request that could not reach the server until one that does.
export const offline = createStore(false);

// `kind` is 'offline', 'timeout', 'cancelled' or 'refused'. A refusal has a `status`, and maybe `fields`.
export class ApiError extends Error {
  constructor(kind, message, {status, fields} = {}) {
    super(message);
    Object.assign(this, {kind, status, fields});
  }
}

const noteAnswer = response => {
  offline.set(false);
  const serverTime = Number(response.headers['x-server-time']);
  if (serverTime) {
    syncClock(serverTime);
  }
  return Boolean(serverTime);
};

// A Wi-Fi login page answers 200 too.
const onAnswer = response => {
  if (!noteAnswer(response)) {
    throw new ApiError(
      'refused',
      'Something other than Infra Monitor answered at this address.',
    );
  }
  return response;
};

const explain = ({code, response}) => {
  if (response) {
    const {status, data} = response;
    const message =
      data?.error?.message ?? `The server answered with HTTP ${status}.`;
    return new ApiError('refused', message, {
      status,
      fields: data?.error?.fields,
    });
  }
  return code === 'ETIMEDOUT'
    ? new ApiError('timeout', 'The server took too long to answer.')
    : new ApiError('offline', 'Offline. The server cannot be reached.');
};

const onFailure = failure => {
  if (axios.isCancel(failure)) {
    throw new ApiError('cancelled', 'Cancelled.');
  }
  // From the refresh that this request waited for.
  if (failure instanceof ApiError) {
    throw failure;
  }
  const error = explain(failure);
  if (failure.response) {
    noteAnswer(failure.response);
  } else if (error.kind === 'offline') {
    offline.set(true);
  }
  reportFailedCall(failure.config, error);
  if (error.status === 401) {
    failure.config.onUnauthorized?.();
  }
  throw error;
};

// A request's config may carry `onUnauthorized`, which is called on a 401.
export const createClient = () => {
  const client = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    // There are no cookies, and in a browser each request would wait to look for one.
    withXSRFToken: false,
    transitional: {...axios.defaults.transitional, clarifyTimeoutError: true},
    validateStatus: status => status < 300 || status === 304,
  });
  client.interceptors.request.use(config => ({
    baseURL: serverUrl.get(),
    ...config,
  }));
  client.interceptors.response.use(onAnswer, onFailure);
  return client;
};
