import React from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSharedStyles} from '../Styles';
import {GUTTER, themed} from '../Theme';
import AppText from './AppText';
import IconButton from './IconButton';

const useStyles = themed(colors => ({
  screen: {flex: 1, backgroundColor: colors.ground},
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  bar: {
    minHeight: 55,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  back: {marginLeft: -12, marginRight: 4},
}));

// A screen's frame: its title bar, clear of the notch, and room for the keyboard.
const Screen = ({title, onBack, action, children}) => {
  const styles = useStyles();
  const shared = useSharedStyles();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
      <View style={[styles.header, {paddingTop: top}]}>
        <View style={[shared.column, styles.bar]}>
          {onBack && (
            <IconButton
              icon="back"
              label="Back"
              onPress={onBack}
              style={styles.back}
            />
          )}
          <View style={[shared.fill, shared.spread]}>
            <AppText
              kind="title"
              role="heading"
              aria-level={1}
              numberOfLines={2}
              style={shared.shrink}>
              {title}
            </AppText>
            {action}
          </View>
        </View>
      </View>
      <View style={[shared.fill, shared.column]}>{children}</View>
    </KeyboardAvoidingView>
  );
};

export default React.memo(Screen);
