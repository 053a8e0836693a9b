import React from 'react';
import {Pressable} from 'react-native';
import {useSharedStyles} from '../Styles';

// Everything tappable: big enough for a thumb, and dimmed while pressed or disabled.
const Touchable = ({style, disabled, ...props}) => {
  const shared = useSharedStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        shared.target,
        style,
        (pressed || disabled) && shared.dimmed,
      ]}
      {...props}
    />
  );
};

export default React.memo(Touchable);
