import {toIso} from '../../rules/time';

export const monitorPath = id => `/monitors/${encodeURIComponent(id)}`;

// With no `end`, the range ends now.
export const historyPath = (id, range, end) =>
  `${monitorPath(id)}/results?range=${range}&view=chart${
    end ? `&to=${toIso(end)}` : ''
  }`;

export const incidentPath = id => `/incidents/${encodeURIComponent(id)}`;
