import React from 'react';
import {ActivityIndicator} from 'react-native';
import {useColors} from '../Theme';

const Spinner = ({style}) => (
  <ActivityIndicator
    aria-label="Loading"
    size="large"
    color={useColors().spinner}
    style={style}
  />
);

export default React.memo(Spinner);
