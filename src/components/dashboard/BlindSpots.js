import React from 'react';
import {listOf} from '../../../rules/wording';
import {countOf, formatWhen} from '../../Format';
import useClock from '../../hooks/useClock';
import Notice from '../Notice';

const UNCOUNTED = {
  no_data: count =>
    `${countOf(count, 'monitor has', 'monitors have')} no recent data`,
  pending: count =>
    `${countOf(
      count,
      'monitor is',
      'monitors are',
    )} waiting for a first result`,
};

const silenceOf = (locations, now) => {
  if (locations.length !== 1) {
    return (
      locations.length > 0 &&
      `${listOf(locations.map(({name}) => name))} probes are silent`
    );
  }
  const [{name, lastSeenAt}] = locations;
  return lastSeenAt
    ? `${name} probe silent since ${formatWhen(lastSeenAt, now)}`
    : `${name} probe has never connected`;
};

// What the four counts leave out.
const BlindSpots = ({groups, silentLocations, chosen, onToggle}) => {
  const silence = useClock(now => silenceOf(silentLocations, now));
  return (
    <>
      {silence && <Notice look="warning" text={silence} />}
      {Object.entries(UNCOUNTED).map(
        ([status, describe]) =>
          groups[status].length > 0 && (
            <Notice
              key={status}
              text={describe(groups[status].length)}
              actions={{
                [status === chosen ? 'Show all' : 'Show']: () =>
                  onToggle(status),
              }}
            />
          ),
      )}
    </>
  );
};

export default React.memo(BlindSpots);
