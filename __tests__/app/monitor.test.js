import Clipboard from '@react-native-clipboard/clipboard';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {
  answerDialog,
  chooseInSheet,
  closeApp,
  lacks,
  layOutChart,
  openApp,
  pick,
  rows,
  setAppState,
  settle,
  shows,
  startWorld,
  tap,
  type,
  wait,
} from '../support/phone';
import {DAY, HOUR, MINUTE, toIso} from '../../rules/time';
import * as geometry from '../../src/components/chart/geometry';
import {ALL_OK, START, TWO_FAIL} from '../support/testServer';

let server;
let monitor;
beforeEach(async () => {
  server = await startWorld();
});

const open = () =>
  openApp({as: server.owner, link: `inframonitor://monitors/${monitor.id}`});
const locations = () => screen.getAllByTestId('location-row');
const figure = label => expect(screen.getByLabelText(label)).toBeOnTheScreen();
const pathOf = id => screen.getAllByTestId(id)[0].props.d;
const touchChart = x =>
  act(() =>
    screen
      .UNSAFE_getByType(GestureDetector)
      .props.gesture.handlers.onBegin({x}),
  );

// Results from Frankfurt alone, as {minutes ago: ms, or an error}.
const openWithHistory = async byMinutesAgo => {
  monitor = await server.addMonitor({locations: ['fra']});
  const results = Object.entries(byMinutesAgo).map(([minutes, outcome]) => ({
    monitorId: monitor.id,
    checkedAt: START - minutes * MINUTE,
    ...(typeof outcome === 'string' ? {error: outcome} : {responseMs: outcome}),
  }));
  await server.postResults('fra', results);
  await open();
};

const showRange = async range => {
  await chooseInSheet('Range', range);
  layOutChart();
};

const steady = (from, count) =>
  Object.fromEntries(
    Array.from({length: count}, (_, index) => [from + index, 100]),
  );

describe('the verdict and locations', () => {
  test('say which fail and why, which are fine and which are silent, failing first', async () => {
    await server.addLocation('ber', 'Berlin');
    monitor = await server.addMonitor({
      locations: ['ber', 'vir', 'fra', 'sin'],
      failThreshold: 2,
    });
    await server.cycles(
      monitor,
      {...ALL_OK, ber: 'ok'},
      TWO_FAIL,
      TWO_FAIL,
      TWO_FAIL,
    );
    await open();
    shows('Down for 3 min');
    shows(
      'HTTP 503 from Frankfurt and Singapore. Virginia is up. Berlin is silent.',
    );
    const expected = [
      /Frankfurt.*Down.*HTTP 503.*1 min ago/,
      /Singapore/,
      /Berlin.*No data–.*4 min ago/,
      /Virginia.*Up100 ms.*HTTP 200/,
    ];
    expected.forEach((pattern, index) =>
      expect(locations()[index]).toHaveTextContent(pattern),
    );
  });

  test('open to phases, certificate and figures for the range', async () => {
    monitor = await server.addMonitor({locations: ['fra']});
    const details = {
      timings: {dnsMs: 8, tlsMs: 41},
      certExpiresAt: toIso(START + 61.5 * DAY),
    };
    await server.postResults('fra', [{monitorId: monitor.id, ...details}]);
    await open();
    await tap(locations()[0]);
    figure('DNS 8 ms, TLS 41 ms');
    shows('Certificate valid for 61 more days');
    shows('Last 24 h: 100.0% uptime · 100 ms average');
  });

  test("come from the Dashboard's row when offline, and ranges already seen still open", async () => {
    monitor = await server.addMonitor();
    const unopened = await server.addMonitor({name: 'Till'});
    await server.report(monitor, TWO_FAIL);
    await server.report(unopened, TWO_FAIL);
    await open();
    await showRange('7 d');
    await closeApp();
    server.offline = true;
    await server.pass(HOUR);
    await openApp();
    await tap(rows()[0]);
    shows('Down when last checked, 1 h ago');
    await showRange('7 d');
    figure('Uptime 33.3%');
    shows('Chart as of 12:00');
    expect(screen.getByRole('button', {name: 'Pause'})).toBeDisabled();
    await chooseInSheet('Range', '30 d');
    shows('Could not load');
    await tap('Back');
    await tap(rows()[1]);
    shows('HTTP 503 from Frankfurt and Singapore.');
  });

  test('give way to a message when the monitor has been deleted', async () => {
    await openWithHistory({0: 100});
    await server.owner.delete(`/monitors/${monitor.id}`);
    await wait(MINUTE);
    shows('This monitor no longer exists');
  });
});

describe('the chart', () => {
  test('joins 1, 0, 1 ms in one line, and draws a lone sample as a dot', async () => {
    await openWithHistory({0: 1, 1: 0, 2: 1, 30: 2});
    await showRange('1 h');
    expect(pathOf('chart-line').match(/[ML]/g).join('')).toBe('MMLL');
    expect(pathOf('chart-dots').match(/M/g)).toHaveLength(1);
  });

  test('leaves an hour with nothing as a gap, at 100.0%', async () => {
    await openWithHistory({...steady(0, 10), ...steady(70, 10)});
    layOutChart();
    expect(pathOf('chart-line').match(/M/g)).toHaveLength(2);
    expect(pathOf('chart-gaps').match(/M/g)).toHaveLength(2);
    figure('Uptime 100.0%');
  });

  test.each(['1 h', '24 h', '7 d', '30 d', '90 d'])(
    'shows a peak and a failure mark at %s',
    async range => {
      await openWithHistory({...steady(0, 60), 20: 5000, 40: 'Timed out'});
      await showRange(range);
      figure(/Highest 5,000 ms from Frankfurt.*Failures from Frankfurt/);
      figure('Slowest 5,000 ms');
      const [, width] = /h([\d.]+)/.exec(pathOf('chart-failures'));
      expect(Number(width)).toBeGreaterThanOrEqual(3);
    },
  );

  test('reads values under a finger, and is not drawn again for that or for the clock', async () => {
    await openWithHistory({...steady(0, 50), 30: 'Timed out', 15: 480});
    await showRange('1 h');
    const draws = jest.spyOn(geometry, 'boxesOf');
    const readout = () => screen.getByTestId('chart-readout');
    touchChart(160);
    expect(readout()).toHaveTextContent('Wed 11:30Frankfurt: Timed out');
    touchChart(243);
    expect(readout()).toHaveTextContent('Wed 11:45Frankfurt: 480 ms');
    touchChart(5);
    expect(readout()).toHaveTextContent(/no data/);
    await wait(30000);
    expect(draws).not.toHaveBeenCalled();
    draws.mockRestore();
  });

  test('isolates a location, with its figures', async () => {
    monitor = await server.addMonitor();
    await server.report(monitor, TWO_FAIL);
    await open();
    await tap(screen.getByRole('radio', {name: 'Virginia'}));
    layOutChart();
    expect(screen.getAllByTestId('chart-line')).toHaveLength(1);
    figure('Uptime 100.0%');
  });

  test('stays on 1 h when a slow 90 d answer comes after it', async () => {
    await openWithHistory({0: 100, 600: 'Timed out'});
    const release = server.hold(/range=90d/);
    await chooseInSheet('Range', '90 d');
    await chooseInSheet('Range', '1 h');
    release();
    await settle();
    shows('Last 1 h');
    figure('Uptime 100.0%');
  });

  test('steps back through the archive to its end, and forward to now', async () => {
    await openWithHistory({0: 100, 1500: 700});
    await tap('Earlier');
    shows('8 Mar 12:00 – 9 Mar 12:00');
    figure('Slowest 700 ms');
    await tap('Later');
    shows('Last 24 h');
    await chooseInSheet('Range', '90 d');
    for (let steps = 0; steps < 4; steps++) {
      await tap('Earlier');
    }
    shows('No results in this range.');
    expect(screen.getByRole('button', {name: 'Earlier'})).toBeDisabled();
    await chooseInSheet('Range', '1 h');
    shows('Last 1 h');
  });
});

describe('a type that reports', () => {
  const report = body =>
    server.request('POST', new URL(monitor.reportUrl).pathname, {body});

  test('offers its command while Pending, and then its metrics in every range', async () => {
    monitor = await server.addMonitor({type: 'server', target: 'app-01'});
    await open();
    await tap('Copy');
    expect(Clipboard.setString).toHaveBeenCalledWith(
      `infra-monitor agent ${monitor.reportUrl}`,
    );
    await report({cpuPct: 34, memPct: 61, diskPct: 96});
    await wait(5000);
    shows('Disk at 96%.');
    figure('Memory 61%');
    await tap(screen.getByRole('radio', {name: 'Disk'}));
    for (const range of ['1 h', '90 d']) {
      await showRange(range);
      figure(/^Disk chart.*Highest 96%/);
    }
  });

  test('says since when it has been missed', async () => {
    monitor = await server.addMonitor({type: 'app_heartbeat', target: 'job'});
    await report();
    await server.pass(2 * MINUTE);
    await open();
    shows('No heartbeat since 12:00.');
  });
});

describe('the form', () => {
  const startAdding = async () => {
    await openApp({as: server.owner});
    await tap('Add Monitor');
    type('Name', 'Shop');
    type('URL', ' HTTPS://Shop.test/Path ');
  };

  test('saves with a majority threshold, and leads to the monitor and its first results', async () => {
    await startAdding();
    await tap(/Singapore/);
    await tap(/Virginia/);
    type('Timeout in seconds', '2,5');
    await tap('Save');
    [monitor] = await server.owner.get('/monitors');
    expect(monitor).toMatchObject({
      target: 'https://shop.test/Path',
      failThreshold: 2,
      timeoutMs: 2500,
    });
    shows('Waiting for the first check.');
    await server.report(monitor, ALL_OK);
    await wait(1000);
    shows('All 3 locations are up.');
    figure('Uptime 100.0%');
    await tap('Back');
    expect(rows()).toHaveLength(1);
  });

  test('keeps its values through the background, a failed save and a slip of Back', async () => {
    await startAdding();
    await setAppState('background');
    await setAppState('active');
    server.failWith = {match: /POST/, status: 503, message: 'The disk is full'};
    await tap('Save');
    shows('The disk is full');
    await tap('Back');
    await answerDialog('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shop');
    await tap('Back');
    await answerDialog('Discard');
    shows('No monitors yet');
  });

  test('asks a reporting type for no locations', async () => {
    await startAdding();
    pick('Type', 4);
    lacks('Check from');
    fireEvent.changeText(screen.getByLabelText('Job label'), 'backup');
    await tap('Save');
    shows(/^curl -fsS https:\/\/monitor.test\/report\//);
  });

  test('edits without disturbing a masked password or the status, and Pause and Resume work', async () => {
    monitor = await server.addMonitor({
      target: 'https://ops:secret@shop.test/',
    });
    await server.report(monitor, ALL_OK);
    await open();
    await tap('Edit');
    type('Name', 'Store');
    await tap('Save');
    shows('Store');
    shows(/^Up for/);
    await tap('Pause');
    shows(/^Paused for/);
    await tap('Resume');
    shows('Pending');
  });
});
