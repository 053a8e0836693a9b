import React from 'react';
import {RefreshControl} from 'react-native';
import {useColors} from '../Theme';
import useAction from '../hooks/useAction';

// Android passes the scroll view in as `children`, with its `style`.
const PullToRefresh = ({onRefresh, ...props}) => {
  const {busy, run} = useAction();
  const {spinner, surface} = useColors();
  return (
    <RefreshControl
      {...props}
      refreshing={busy}
      onRefresh={() => run(onRefresh)}
      tintColor={spinner}
      colors={[spinner]}
      progressBackgroundColor={surface}
    />
  );
};

export default React.memo(PullToRefresh);
