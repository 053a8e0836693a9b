import isEqual from 'lodash-es/isEqual';
import {useState} from 'react';
import {
  DEFAULT_INTERVAL_SEC,
  DEFAULT_TIMEOUT_MS,
  checkMonitor,
  majorityOf,
} from '../../rules/monitorInput';
import {INBOUND_LOCATION} from '../../rules/monitorTypes';
import {SECOND} from '../../rules/time';

// A null `failThreshold` follows the majority of the chosen locations.
const formOf = (saved, locationCodes) => ({
  name: saved?.name ?? '',
  type: saved?.type ?? 'http',
  target: saved?.target ?? '',
  intervalSec: saved?.intervalSec ?? DEFAULT_INTERVAL_SEC,
  locations:
    saved?.locations.filter(code => code !== INBOUND_LOCATION) ??
    locationCodes.slice(0, 1),
  timeoutMs: String((saved?.timeoutMs ?? DEFAULT_TIMEOUT_MS) / SECOND),
  expectedStatus: String(saved?.expectedStatus ?? ''),
  keyword: saved?.keyword ?? '',
  failThreshold: saved?.failThreshold ?? null,
});

// The timeout is typed in seconds, with either decimal mark.
const toMs = seconds =>
  seconds.trim()
    ? Math.round(Number(seconds.replace(',', '.')) * SECOND)
    : null;

const useMonitorForm = (saved, locationCodes) => {
  const [initial] = useState(() => formOf(saved, locationCodes));
  const [form, setForm] = useState(initial);
  const [problems, setProblems] = useState({});
  const count = Math.max(1, form.locations.length);
  const values = {
    ...form,
    failThreshold: Math.min(form.failThreshold ?? majorityOf(count), count),
  };

  return {
    values,
    problems,
    setProblems,
    edited: !isEqual(form, initial),

    change(name, value) {
      setForm(current => ({...current, [name]: value}));
      setProblems(({[name]: _, ...others}) => (name === 'type' ? {} : others));
    },

    check: () =>
      checkMonitor(
        {...values, timeoutMs: toMs(values.timeoutMs)},
        {locationCodes, savedTarget: saved?.target},
      ),
  };
};

export default useMonitorForm;
