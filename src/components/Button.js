import React from 'react';
import {themed} from '../Theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const useStyles = themed(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
  },
  filled: {padding: 12, borderRadius: 4, backgroundColor: colors.action},
  outlined: {
    padding: 11,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  title: {flexShrink: 1, textAlign: 'center'},
}));

// `look` is 'filled', 'outlined' or 'link'.
const Button = ({
  title,
  look = 'filled',
  tone = 'action',
  icon,
  style,
  ...props
}) => {
  const styles = useStyles();
  const textTone = look === 'filled' ? 'onAction' : tone;
  return (
    <Touchable style={[styles.button, styles[look], style]} {...props}>
      <AppText kind="strong" tone={textTone} style={styles.title}>
        {title}
      </AppText>
      {icon && <Icon name={icon} tone={textTone} size={16} />}
    </Touchable>
  );
};

export default React.memo(Button);
