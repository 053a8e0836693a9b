import React from 'react';
import {StyleSheet, Text} from 'react-native';
import {font, themed} from '../Theme';

const KINDS = StyleSheet.create({
  count: font(28, 'Medium'),
  title: font(20, 'Medium'),
  name: font(16, 'Medium'),
  large: font(16),
  strong: font(14, 'Medium'),
  body: font(14),
  small: font(12),
  smallStrong: font(12, 'Medium'),
  bold: font(16, 'Bold'),
});

const TONES = [
  'text',
  'muted',
  'action',
  'onAction',
  'accent',
  'up',
  'down',
  'degraded',
];

// Left, even for right-to-left names, so that they stay beside their icons.
const useTones = themed(colors =>
  Object.fromEntries(
    TONES.map(tone => [tone, {color: colors[tone], textAlign: 'left'}]),
  ),
);

const AppText = ({kind = 'body', tone = 'text', style, ...props}) => (
  <Text style={[KINDS[kind], useTones()[tone], style]} {...props} />
);

export default React.memo(AppText);
