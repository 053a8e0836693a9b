import React from 'react';
import {View} from 'react-native';
import {useSharedStyles} from '../Styles';
import {GUTTER, MIN_TARGET, themed} from '../Theme';
import AppText from './AppText';

const useStyles = themed(colors => ({
  bar: {
    minHeight: MIN_TARGET,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  title: {paddingVertical: 12},
}));

const SectionTitle = ({title, children}) => {
  const styles = useStyles();
  return (
    <View style={[useSharedStyles().spread, styles.bar]}>
      <AppText kind="name" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
};

export default React.memo(SectionTitle);
