// What the server last said at each path, shared by every screen that shows it.
import isEqual from 'lodash-es/isEqual';
import {CORE_PATHS, loadAnswer, saveAnswer, wipeCache} from './Cache';
import {serverNow} from './Clock';
import {offline} from './Http';
import {session} from './Preferences';
import {api} from './Session';
import {createStore} from './Store';

const MAX_IN_MEMORY = 60;
const NEW_FOR_MS = 1500;

// `confirmed` turns true when the server, and not only the cache, has answered.
const NOTHING = {
  data: undefined,
  etag: undefined,
  fetchedAt: null,
  error: null,
  confirmed: false,
};

const resources = new Map();

// Screens on show fetch again when this changes.
export const revision = createStore(0);

export const refreshScreens = () => revision.set(revision.get() + 1);

// Whatever failed while the server was out of reach is fetched again.
offline.subscribe(isOffline => isOffline || refreshScreens());

const change = (resource, changes) =>
  resource.set({...resource.get(), ...changes});

const restore = async (path, resource) => {
  const answer = await loadAnswer(path);
  if (answer && resource.get().data === undefined) {
    change(resource, answer);
  }
};

export const resourceAt = path => {
  let resource = resources.get(path);
  if (!resource) {
    resource = {...createStore(NOTHING), request: null};
    resource.restored = restore(path, resource);
  }
  // A Map keeps its order, so the least recently used come first.
  resources.delete(path);
  resources.set(path, resource);
  if (resources.size > MAX_IN_MEMORY) {
    const [unused] =
      [...resources].find(
        ([key, other]) => !other.isWatched() && !CORE_PATHS.includes(key),
      ) ?? [];
    resources.delete(unused);
  }
  return resource;
};

// What has not changed keeps its identity, so it does not render again.
const reuse = (before, after) => {
  if (!Array.isArray(before)) {
    return isEqual(before, after) ? before : after;
  }
  const byId = new Map(before.map(item => [item.id ?? item.code, item]));
  const items = after.map(item => reuse(byId.get(item.id ?? item.code), item));
  const same =
    items.length === before.length &&
    items.every((item, index) => item === before[index]);
  return same ? before : items;
};

const accept = (path, resource, data, etag, fetchedAt = serverNow()) => {
  const answer = {data: reuse(resource.get().data, data), etag, fetchedAt};
  saveAnswer(path, answer);
  return answer;
};

const fetchInto = async (path, resource, signal) => {
  await resource.restored;
  const {etag, data: held} = resource.get();
  try {
    const {status, data, headers} = await api.get(path, {
      signal,
      headers: {'If-None-Match': etag},
    });
    const answer = accept(
      path,
      resource,
      status === 304 ? held : data,
      headers.etag,
    );
    change(resource, {...answer, error: null, confirmed: true});
  } catch (error) {
    if (error.status === 404) {
      saveAnswer(path, null);
      resource.set({...NOTHING, error});
    } else if (error.kind !== 'cancelled') {
      change(resource, {error});
    }
  }
};

const cancel = resource => {
  resource.request?.controller.abort();
  resource.request = null;
};

// Joins a request that is under way, unless something has changed since it began. Never throws.
export const refresh = path => {
  if (!session.get()) {
    return Promise.resolve();
  }
  const resource = resourceAt(path);
  if (!resource.request || resource.revision !== revision.get()) {
    cancel(resource);
    resource.revision = revision.get();
    const request = {controller: new AbortController()};
    request.done = fetchInto(path, resource, request.controller.signal).then(
      () => {
        resource.request =
          resource.request === request ? null : resource.request;
      },
    );
    resource.request = request;
  }
  return resource.request.done;
};

// For a screen coming on show, which may just have had its data fetched for it.
export const refreshUnlessNew = path => {
  const resource = resourceAt(path);
  const {confirmed, fetchedAt} = resource.get();
  if (
    !confirmed ||
    resource.revision !== revision.get() ||
    serverNow() - fetchedAt > NEW_FOR_MS
  ) {
    refresh(path);
  }
};

// Older pages of a list are not kept.
export const fetchPageBefore = async (path, before) =>
  (await api.get(path, {params: {before}})).data;

// Takes the server's answer to a write as its answer at `path`.
export const setData = (path, data) => {
  const resource = resourceAt(path);
  cancel(resource);
  change(resource, {
    ...accept(path, resource, data),
    error: null,
    confirmed: true,
  });
};

// Shows a write in a list at once. The rest of the list is no newer for it.
export const editList = (path, edit) => {
  const resource = resourceAt(path);
  const {data, fetchedAt} = resource.get();
  if (data) {
    cancel(resource);
    change(resource, accept(path, resource, edit(data), undefined, fetchedAt));
  }
};

export const forget = path => saveAnswer(path, null);

const forgetAll = () => {
  resources.forEach(cancel);
  resources.clear();
};

// Resolves when the Dashboard can draw its first frame from the cache.
export const restoreResources = async () => {
  forgetAll();
  if (session.get()) {
    await Promise.all(CORE_PATHS.map(path => resourceAt(path).restored));
  } else {
    await wipeCache();
  }
};

// Nothing of one user's is left for the next.
session.subscribe(current => {
  if (!current) {
    forgetAll();
    wipeCache();
  }
});
