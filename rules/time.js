const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const floorTo = (time, step) => Math.floor(time / step) * step;

const MAX_KNOWN_DAYS = 5000;
const knownDays = new Map();

const digits = (value, length) =>
  String(Math.floor(value)).padStart(length, '0');

// As toISOString, which would take a fifth of the time of an answer with thousands of times in it.
const toIso = time => {
  if (time == null) {
    return null;
  }
  const day = Math.floor(time / DAY);
  if (!knownDays.has(day)) {
    if (knownDays.size >= MAX_KNOWN_DAYS) {
      knownDays.clear();
    }
    knownDays.set(day, new Date(time).toISOString().split('T')[0]);
  }
  const ms = time - day * DAY;
  return `${knownDays.get(day)}T${digits(ms / HOUR, 2)}:${digits(
    (ms / MINUTE) % 60,
    2,
  )}:${digits((ms / SECOND) % 60, 2)}.${digits(ms % SECOND, 3)}Z`;
};

const fromIso = text => (text == null ? null : Date.parse(text));

module.exports = {SECOND, MINUTE, HOUR, DAY, floorTo, toIso, fromIso};
