import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedStyles} from '../Styles';
import Icon from './Icon';
import Touchable from './Touchable';

const styles = StyleSheet.create({lines: {flex: 1, gap: 3}});

// A row that leads to another screen.
const LinkRow = ({onPress, children}) => {
  const shared = useSharedStyles();
  return (
    <Touchable onPress={onPress} style={[shared.row, shared.inline]}>
      <View style={styles.lines}>{children}</View>
      <Icon name="right" />
    </Touchable>
  );
};

export default React.memo(LinkRow);
