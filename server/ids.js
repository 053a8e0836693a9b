// Gives the integer behind an id from outside, or 0, which nothing has.
const readId = text => (/^[1-9]\d{0,8}$/.test(text) ? Number(text) : 0);

module.exports = {readId};
