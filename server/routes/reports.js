const {checkReport} = require('../../rules/reports');
const {ingestReport} = require('../engine/reports');
const {Refusal, found, valid} = require('../errors');
const {rumScript} = require('../rumScript');
const {findMonitor} = require('../store/monitors');
const {allow, perMinute} = require('./access');

const REPORTS_A_MINUTE = perMinute(120, {
  keyGenerator: request => `${request.ip} ${request.params.token}`,
});

const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('invalid', 'Send the values as a JSON object');
  }
};

module.exports = (app, context) => {
  const script = rumScript();

  const monitorOf = async ({params: {token}}) =>
    found(
      /^\w+$/.test(token) &&
        (await findMonitor(context.db, {reportToken: token})),
      'report URL',
    );

  // Cron jobs and beacons label their bodies any way they like.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', {parseAs: 'buffer'}, async (_, body) => body);

  app.route({
    method: ['GET', 'HEAD', 'POST'],
    url: '/report/:token',
    ...allow('anyone', REPORTS_A_MINUTE),
    async handler(request, reply) {
      const monitor = await monitorOf(request);
      if (monitor.type === 'rum') {
        const origin = URL.parse(monitor.target)?.origin;
        if (!origin || request.headers.origin !== origin) {
          throw new Refusal(
            'forbidden',
            "Beacons must come from the monitored site's origin",
          );
        }
        reply.header('access-control-allow-origin', origin);
      }
      const body =
        monitor.type === 'app_heartbeat' ? {} : parseJson(request.body);
      await ingestReport(
        context,
        monitor,
        valid(checkReport(monitor.type, body)),
      );
      return {ok: true, intervalSec: monitor.intervalSec};
    },
  });

  app.get('/report/:token/rum.js', allow('anyone'), async (request, reply) => {
    found((await monitorOf(request)).type === 'rum', 'script');
    return reply
      .type('text/javascript')
      .header('cache-control', 'public, max-age=86400')
      .header('cross-origin-resource-policy', 'cross-origin')
      .send(script);
  });
};
