// Each lap adds the time since the last one to a phase of `facts.timings`, so redirects add up.
const startStopwatch = facts => {
  const startedAt = performance.now();
  let lapAt = startedAt;
  return {
    lap(phase) {
      const now = performance.now();
      facts.timings ??= {};
      const total = (facts.timings[phase] ?? 0) + now - lapAt;
      facts.timings[phase] = Math.round(total * 10) / 10;
      lapAt = now;
    },
    totalMs: () => lapAt - startedAt,
  };
};

module.exports = {startStopwatch};
