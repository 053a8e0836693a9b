// Building blocks for the input rules that the app's forms and the server share.
const v = require('valibot');

// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]/g;

const withoutControlCharacters = text => text.replace(CONTROL_CHARACTERS, ' ');

const atMost = maxLength =>
  v.check(
    text => text.length <= 2 * maxLength && [...text].length <= maxLength,
    `Use at most ${maxLength} characters`,
  );

const line = (maxLength, missingMessage) =>
  v.pipe(
    v.string(missingMessage),
    v.trim(),
    v.nonEmpty(missingMessage),
    atMost(maxLength),
    v.check(
      text => text === withoutControlCharacters(text),
      'Use one line of plain text',
    ),
  );

// Forms hold numbers as text.
const wholeNumber = (min, max, message) =>
  v.pipe(
    v.unknown(),
    v.transform(value =>
      typeof value === 'string' && /^\s*\d+\s*$/.test(value)
        ? Number(value)
        : value,
    ),
    v.check(
      value => Number.isInteger(value) && value >= min && value <= max,
      message,
    ),
  );

const flag = v.boolean('Use true or false');

const blankAs = (fallback, schema) =>
  v.pipe(
    v.unknown(),
    v.transform(value =>
      value == null || (typeof value === 'string' && value.trim() === '')
        ? fallback
        : value,
    ),
    v.nullable(schema),
  );

// Turns a function that gives {text} or {error} into a pipe step.
const readWith = read =>
  v.rawTransform(({dataset, addIssue}) => {
    const {text, error} = read(dataset.value);
    if (error) {
      addIssue({message: error});
    }
    return text;
  });

// Gives {value}, holding the named fields only, or {fields}, with one message for each bad field.
const checkFields = (schemas, input) => {
  const value = {};
  let fields;
  for (const [name, schema] of Object.entries(schemas)) {
    const parsed = v.safeParse(schema, input?.[name], {abortEarly: true});
    if (!parsed.success) {
      fields = {...fields, [name]: parsed.issues[0].message};
    } else if (parsed.output !== undefined) {
      value[name] = parsed.output;
    }
  }
  return fields ? {fields} : {value};
};

module.exports = {
  atMost,
  blankAs,
  checkFields,
  flag,
  line,
  readWith,
  wholeNumber,
  withoutControlCharacters,
};
