import React from 'react';
import {StyleSheet, View} from 'react-native';
import {RANGES, windowOf} from '../../../rules/ranges';
import {windowLabel} from '../../ChartModel';
import {useSharedStyles} from '../../Styles';
import {serverNow} from '../../services/Clock';
import {chartCaption} from '../../text/Charts';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';

const styles = StyleSheet.create({
  stepper: {gap: 0, marginHorizontal: -12, paddingVertical: 2},
});

const WindowStepper = ({
  history: {range, end, earlier, later, backToNow},
  withCaption,
}) => {
  const shared = useSharedStyles();
  return (
    <View style={[shared.inline, styles.stepper]}>
      <IconButton
        icon="left"
        tone="action"
        label="Earlier"
        disabled={!earlier}
        onPress={earlier}
      />
      <View style={shared.fill}>
        <AppText kind="smallStrong" style={shared.centerText}>
          {end === null
            ? `Last ${RANGES[range].label}`
            : windowLabel({range, ...windowOf(range, end, serverNow())})}
        </AppText>
        {withCaption && (
          <AppText kind="small" tone="muted" style={shared.centerText}>
            {chartCaption(range)}
          </AppText>
        )}
      </View>
      {end !== null && <Button look="link" title="Now" onPress={backToNow} />}
      <IconButton
        icon="right"
        tone="action"
        label="Later"
        disabled={!later}
        onPress={later}
      />
    </View>
  );
};

export default React.memo(WindowStepper);
