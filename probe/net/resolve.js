const dns = require('node:dns');
const {isIP} = require('node:net');
const {domainToASCII} = require('node:url');
const {
  REFUSED_ADDRESS_MESSAGE,
  isRefusedAddress,
} = require('../../rules/addresses');
const {CheckFailure, NAME_NOT_FOUND} = require('../failures');

// Checks of one name share a lookup that is under way, so a name that hangs holds one thread.
const underWay = new Map();

const lookUp = name => {
  if (!underWay.has(name)) {
    const lookup = dns.promises.lookup(name, {all: true});
    underWay.set(
      name,
      lookup.finally(() => underWay.delete(name)),
    );
  }
  return underWay.get(name);
};

// IPv6 and IPv4 in turn, so that one broken family does not hold up the other.
const alternateFamilies = addresses => {
  const turns = {4: 0, 6: 0};
  return addresses
    .map(address => ({address, turn: turns[isIP(address)]++}))
    .sort((a, b) => a.turn - b.turn)
    .map(({address}) => address);
};

const allowedAmong = addresses => {
  const allowed = addresses.filter(address => !isRefusedAddress(address));
  if (allowed.length === 0) {
    throw new CheckFailure(REFUSED_ADDRESS_MESSAGE);
  }
  return alternateFamilies(allowed);
};

// Gives the addresses to try. Checks connect to these and never to the name, so the guard cannot be dodged.
const resolveHost = async (host, deadline, stopwatch) => {
  if (isIP(host)) {
    return allowedAmong([host]);
  }
  const name = domainToASCII(host);
  if (!name) {
    throw new CheckFailure(NAME_NOT_FOUND);
  }
  const answers = await deadline.race(lookUp(name)).catch(error => {
    throw error instanceof CheckFailure
      ? new CheckFailure('DNS lookup timed out')
      : error;
  });
  stopwatch.lap('dnsMs');
  return allowedAmong(answers.map(({address}) => address));
};

module.exports = {allowedAmong, resolveHost};
