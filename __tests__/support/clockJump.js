// Preloaded into a server. Each SIGUSR2 sets its clock back an hour, or forward two, in turn.
const {HOUR} = require('../../rules/time');

const realNow = Date.now;
let shiftMs = 0;

Date.now = () => realNow() + shiftMs;
process.on('SIGUSR2', () => (shiftMs = shiftMs < 0 ? HOUR : -HOUR));
