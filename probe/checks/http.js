const {unescapeBuffer} = require('node:querystring');
const {CookieJar} = require('tough-cookie');
const {version} = require('../../package.json');
const {MAX_REDIRECTS} = require('../../rules/limits');
const {toIso} = require('../../rules/time');
const {CheckFailure} = require('../failures');
const {connect, secure} = require('../net/connect');
const {ACCEPT_ENCODING} = require('../net/findKeyword');
const {readPage} = require('../net/readPage');
const {startStopwatch} = require('../net/stopwatch');

const REDIRECTS = [301, 302, 303, 307, 308];

const BASE_HEADERS = {
  Accept: 'text/html,application/json;q=0.9,*/*;q=0.8',
  'Accept-Encoding': ACCEPT_ENCODING,
  Connection: 'close',
};

// Names the location, so that a site's logs show where each check came from.
const userAgentAt = location =>
  `Mozilla/5.0 (compatible; InfraMonitor/${version}; ${location})`;

const hasLogin = url => Boolean(url.username || url.password);

// A password goes only to the origin whose URL held it.
const headersFor = (url, first, jar) => {
  const login = [url, first].find(
    other => hasLogin(other) && other.origin === url.origin,
  );
  const cookie = jar?.getCookieStringSync(url.href);
  return {
    Host: url.host,
    ...BASE_HEADERS,
    ...(login && {
      Authorization: `Basic ${unescapeBuffer(
        `${login.username}:${login.password}`,
      ).toString('base64')}`,
    }),
    ...(cookie && {Cookie: cookie}),
  };
};

const open = async (url, deadline, stopwatch, facts) => {
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const overTls = url.protocol === 'https:';
  const port = Number(url.port) || (overTls ? 443 : 80);
  const plain = await connect(host, port, deadline, stopwatch);
  if (!overTls) {
    return plain;
  }
  const socket = await secure(plain, host, deadline, stopwatch);
  const expiresAt = toIso(Date.parse(socket.getPeerX509Certificate().validTo));
  facts.certExpiresAt = [facts.certExpiresAt ?? expiresAt, expiresAt].sort()[0];
  return socket;
};

const redirectTarget = (header, from) => {
  const url = URL.parse(Buffer.from(header, 'latin1').toString(), from.href);
  if (!['http:', 'https:'].includes(url?.protocol)) {
    throw new CheckFailure(
      'Redirected to something other than an HTTP address',
    );
  }
  return url;
};

module.exports = async (
  target,
  {expectedStatus, keyword, location},
  deadline,
  facts,
) => {
  const stopwatch = startStopwatch(facts);
  const follows = !(expectedStatus >= 300 && expectedStatus < 400);
  const redirects = ({status, headers}) =>
    follows && REDIRECTS.includes(status) && headers.has('location');
  const passes = status =>
    expectedStatus ? status === expectedStatus : status >= 200 && status < 300;
  const wantsBody = head => {
    facts.statusCode = head.status;
    return !redirects(head) && passes(head.status);
  };
  const first = new URL(target.text);
  let url = first;
  let jar;

  for (let hops = 0; hops <= MAX_REDIRECTS; hops++) {
    facts.statusCode = null;
    const socket = await open(url, deadline, stopwatch, facts);
    const request = {
      path: url.pathname + url.search,
      headers: {
        ...headersFor(url, first, jar),
        'User-Agent': userAgentAt(location),
      },
      keyword,
      wantsBody,
    };
    const head = await readPage(socket, request, deadline, stopwatch);
    socket.destroy();
    if (!redirects(head)) {
      if (!passes(head.status)) {
        const expected = expectedStatus ? `, expected ${expectedStatus}` : '';
        throw new CheckFailure(`HTTP ${head.status}${expected}`);
      }
      return stopwatch.totalMs();
    }
    for (const cookie of head.headers.get('set-cookie') ?? []) {
      jar ??= new CookieJar(undefined, {looseMode: true});
      jar.setCookieSync(cookie, url.href, {ignoreError: true});
    }
    url = redirectTarget(head.headers.get('location')[0], url);
  }
  throw new CheckFailure('Too many redirects');
};
