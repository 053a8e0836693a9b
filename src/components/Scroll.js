import React from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import PullToRefresh from './PullToRefresh';

// A screen's scrolling body, which ends clear of the home bar.
const Scroll = ({onRefresh, children}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={{paddingBottom: useSafeAreaInsets().bottom}}
    refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}>
    {children}
  </ScrollView>
);

export default React.memo(Scroll);
