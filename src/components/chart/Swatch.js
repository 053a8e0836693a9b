import React from 'react';
import {StyleSheet, View} from 'react-native';

const styles = StyleSheet.create({
  swatch: {width: 12, height: 4, borderRadius: 1},
});

// A location's colour, as its line has it.
const Swatch = ({color}) => (
  <View style={[styles.swatch, {backgroundColor: color}]} />
);

export default React.memo(Swatch);
