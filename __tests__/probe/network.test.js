const dns = require('node:dns');
const {writeFileSync} = require('node:fs');
const path = require('node:path');
const {allowedAmong} = require('../../probe/net/resolve');
const {runCheck} = require('../../probe/runCheck');
const {checkInProcess} = require('../support/checkOnce');
const {tempDir} = require('../support/cleanUp');
const {freePort, startSite} = require('../support/loopback');
const {describeWith} = require('../support/needs');

const check = (type, target, timeoutMs = 10000) =>
  runCheck({type, target, timeoutMs});

const NAMES = {
  'both.test': ['::1', '127.0.0.1'],
  'xn--bcher-kva.test': ['127.0.0.1'],
};

beforeEach(() =>
  jest.spyOn(dns.promises, 'lookup').mockImplementation(async name => {
    if (name.startsWith('hangs')) {
      await new Promise(() => {});
    }
    if (!NAMES[name]) {
      throw Object.assign(new Error(name), {code: 'ENOTFOUND'});
    }
    return NAMES[name].map(address => ({address}));
  }),
);
afterEach(() => jest.restoreAllMocks());

test.each([
  ['http', 'http://both.test:PORT/'],
  ['http', 'http://bücher.test:PORT/'],
  ['tcp', 'both.test:PORT'],
  ['tcp', 'BÜCHER.test:PORT'],
  ['cloud', '127.0.0.1:PORT'],
  ['cloud', 'http://127.0.0.1:PORT/'],
])('%s reaches %s', async (type, target) => {
  const {port} = await startSite();
  expect(await check(type, target.replace('PORT', port))).toMatchObject({
    ok: true,
  });
});

test('an unknown name and a closed port fail in plain words', async () => {
  expect((await check('tcp', 'nope.test:1')).error).toBe(
    'Name not found in DNS',
  );
  expect((await check('tcp', `both.test:${await freePort()}`)).error).toBe(
    'Connection refused',
  );
});

test('200 checks that hang, in DNS or at the server, do not hold up another', async () => {
  const [silent, good] = [await startSite(() => {}), await startSite()];
  const targets = Array.from({length: 200}, (_, index) =>
    index % 2 ? silent.url : `http://hangs${index}.test/`,
  );
  const hanging = targets.map(target => check('http', target, 4000));
  expect(
    await Promise.race([...hanging, check('http', good.url)]),
  ).toMatchObject({ok: true});
  const errors = new Set((await Promise.all(hanging)).map(({error}) => error));
  expect([...errors]).toEqual(['DNS lookup timed out', 'Timed out']);
});

test('resolved addresses are guarded, and tried a family at a time', () => {
  expect(() => allowedAmong(['169.254.169.254'])).toThrow('metadata');
  expect(allowedAmong(['fe80::1', '::1', '::2', '127.0.0.1'])).toEqual([
    '::1',
    '127.0.0.1',
    '::2',
  ]);
});

describe('a ping that goes wrong', () => {
  const pingWith = async script => {
    const PATH = tempDir();
    if (script) {
      writeFileSync(path.join(PATH, 'ping'), `#!/bin/sh\n${script}`, {
        mode: 0o755,
      });
    }
    return (
      await checkInProcess(
        [{type: 'ping', target: '127.0.0.1', timeoutMs: 3000}],
        {PATH},
      )
    )[0];
  };

  test.each([
    ['is not installed', null, {skipped: 'ping is not installed'}],
    [
      'is not permitted',
      'echo "socket: Operation not permitted" >&2; exit 2',
      {skipped: 'ping is not permitted to open a socket'},
    ],
    [
      'loses every packet',
      'exec /bin/sleep 9',
      {ok: false, error: 'No reply to ping'},
    ],
    [
      'loses only the first',
      '/bin/mkdir "$0.sent" && exit 1; echo time=7.2 ms',
      {ok: true, responseMs: 7},
    ],
  ])('%s', async (_, script, expected) => {
    expect(await pingWith(script)).toEqual(expected);
  });
});

describeWith('ping', 'a real ping', () => {
  test('reaches an international name', async () => {
    expect(await check('ping', 'bücher.test')).toMatchObject({ok: true});
  });

  test('works under another locale', async () => {
    const env = {PATH: process.env.PATH, LC_ALL: 'de_DE.UTF-8', LANGUAGE: 'de'};
    const [result] = await checkInProcess(
      [{type: 'cloud', target: '127.0.0.1'}],
      env,
    );
    expect(result).toEqual({ok: true, responseMs: expect.any(Number)});
  });
});
