const STATUS_BY_CODE = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  expired: 410,
  too_large: 413,
  too_often: 429,
  unavailable: 503,
};

// An error whose message is meant for the user, over HTTP or on the command line.
class Refusal extends Error {
  constructor(code, message, fields) {
    super(message);
    Object.assign(this, {code, fields, statusCode: STATUS_BY_CODE[code]});
  }
}

// Unwraps what a rule's check gives.
const valid = ({value, fields}) => {
  if (fields) {
    const message = Object.entries(fields)
      .map(([name, problem]) => `${name}: ${problem}`)
      .join('; ');
    throw new Refusal('invalid', message, fields);
  }
  return value;
};

const found = (value, what) => {
  if (!value) {
    throw new Refusal('not_found', `There is no such ${what}`);
  }
  return value;
};

module.exports = {Refusal, found, valid};
