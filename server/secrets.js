const {hash, randomBytes} = require('node:crypto');

// Hex, so that a token never starts with a dash and survives any shell or URL.
const newToken = (bytes = 32) => randomBytes(bytes).toString('hex');

const hashSecret = secret => hash('sha256', secret);

module.exports = {hashSecret, newToken};
