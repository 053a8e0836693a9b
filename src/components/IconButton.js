import React from 'react';
import {useSharedStyles} from '../Styles';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({icon, label, tone = 'text', style, ...props}) => (
  <Touchable
    aria-label={label}
    style={[useSharedStyles().centered, style]}
    {...props}>
    <Icon name={icon} tone={props.disabled ? 'muted' : tone} size={22} />
  </Touchable>
);

export default React.memo(IconButton);
