// react-native-web's RefreshControl does nothing, but is still given the scroll view to wrap.
import React, {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import useAction from '../hooks/useAction';
import Spinner from './Spinner';

const PULL_PX = 80;

const styles = StyleSheet.create({spinner: {padding: 12}});

const PullToRefresh = ({onRefresh, style, children}) => {
  const {busy, run} = useAction();
  const [pulled, setPulled] = useState(false);
  const startY = useRef(null);

  const handleStart = ({currentTarget, touches}) => {
    startY.current =
      currentTarget.lastChild.scrollTop <= 0 ? touches[0].pageY : null;
  };
  const handleMove = ({touches}) =>
    setPulled(
      startY.current !== null && touches[0].pageY - startY.current > PULL_PX,
    );
  const handleEnd = () => {
    setPulled(false);
    if (pulled) {
      run(onRefresh);
    }
  };

  return (
    <View
      style={style}
      onTouchStart={handleStart}
      onTouchMove={handleMove}
      onTouchEnd={handleEnd}>
      {(pulled || busy) && <Spinner style={styles.spinner} />}
      {children}
    </View>
  );
};

export default React.memo(PullToRefresh);
