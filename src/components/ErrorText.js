import React from 'react';
import AppText from './AppText';

const ErrorText = ({message}) =>
  message ? (
    <AppText role="alert" tone="down">
      {message}
    </AppText>
  ) : null;

export default React.memo(ErrorText);
