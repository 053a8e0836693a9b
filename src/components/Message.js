import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedStyles} from '../Styles';
import AppText from './AppText';

const styles = StyleSheet.create({
  message: {paddingVertical: 48, paddingHorizontal: 24, gap: 12},
});

// Stands where a screen's content would be, and says what to do next.
const Message = ({title, text, children}) => {
  const shared = useSharedStyles();
  return (
    <View style={styles.message}>
      {title && (
        <AppText kind="title" style={shared.centerText}>
          {title}
        </AppText>
      )}
      {text && (
        <AppText tone="muted" style={shared.centerText}>
          {text}
        </AppText>
      )}
      {children}
    </View>
  );
};

export default React.memo(Message);
