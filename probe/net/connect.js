const net = require('node:net');
const tls = require('node:tls');
const {firstToSucceed} = require('./firstToSucceed');
const {resolveHost} = require('./resolve');

// As RFC 8305 advises.
const NEXT_ADDRESS_MS = 250;

// Building one costs more than the rest of a check.
let secureContext;

const whenReady = (socket, event, deadline) =>
  new Promise((resolve, reject) => {
    socket.on(event, () => resolve(socket)).on('error', reject);
    deadline.atEnd(() => socket.destroy());
  });

// Always a new connection: an old one can outlive its listener.
const connect = async (host, port, deadline, stopwatch) => {
  const addresses = await resolveHost(host, deadline, stopwatch);
  const attempts = addresses.map(
    address => () => whenReady(net.connect(port, address), 'connect', deadline),
  );
  const socket = await deadline.race(
    firstToSucceed(attempts, NEXT_ADDRESS_MS, deadline),
  );
  stopwatch.lap('connectMs');
  return socket;
};

const secure = async (socket, host, deadline, stopwatch) => {
  secureContext ??= tls.createSecureContext();
  const name = host.replace(/\.$/, '');
  const secured = tls.connect({
    socket,
    secureContext,
    host: name,
    servername: net.isIP(name) ? undefined : name,
    ALPNProtocols: ['http/1.1'],
  });
  await deadline.race(whenReady(secured, 'secureConnect', deadline));
  stopwatch.lap('tlsMs');
  return secured;
};

module.exports = {connect, secure};
