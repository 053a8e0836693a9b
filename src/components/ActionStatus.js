import React from 'react';
import {OFFLINE_MESSAGE} from '../Labels';
import AppText from './AppText';
import ErrorText from './ErrorText';

// Goes beside the buttons of a useAction: why they are disabled, or why the last try failed.
const ActionStatus = ({action: {error, isOffline}}) => {
  const failure =
    error?.kind === 'offline'
      ? 'Not saved: the server could not be reached.'
      : error?.message;
  return (
    <>
      <ErrorText message={error?.fields ? null : failure} />
      {isOffline && <AppText tone="muted">{OFFLINE_MESSAGE}</AppText>}
    </>
  );
};

export default React.memo(ActionStatus);
