import React from 'react';
import useClock from '../hooks/useClock';
import AppText from './AppText';

// Text that depends on the time. It renders by itself, so its row does not have to.
const LiveText = ({textAt, ...props}) => (
  <AppText {...props}>{useClock(textAt)}</AppText>
);

export default React.memo(LiveText);
