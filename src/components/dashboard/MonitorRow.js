import React, {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {MONITOR_TYPES} from '../../../rules/monitorTypes';
import {formatAge, formatUptime} from '../../Format';
import {useSharedStyles} from '../../Styles';
import {causeLine} from '../../text/Monitors';
import AppText from '../AppText';
import Icon from '../Icon';
import LiveText from '../LiveText';
import StatusLabel from '../StatusLabel';
import Touchable from '../Touchable';
import HourStrip from './HourStrip';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10, paddingVertical: 12},
  lines: {flex: 1, gap: 5},
  uptime: {minWidth: 44, textAlign: 'right'},
});

const MonitorRow = ({onOpen, ...view}) => {
  const {monitor, status, outdated} = view;
  const shared = useSharedStyles();
  const open = useCallback(() => onOpen(monitor.id), [onOpen, monitor.id]);
  const calm = ['up', 'paused', 'pending'].includes(status);
  return (
    <Touchable
      testID="monitor-row"
      onPress={open}
      style={[shared.row, styles.row]}>
      <Icon name={monitor.type} label={MONITOR_TYPES[monitor.type].label} />
      <View style={styles.lines}>
        <View style={shared.spread}>
          <AppText kind="name" numberOfLines={3} style={shared.lead}>
            {monitor.name}
          </AppText>
          <StatusLabel status={status} />
        </View>
        <View style={shared.spread}>
          <LiveText
            kind="small"
            tone={calm ? 'muted' : 'text'}
            style={shared.lead}
            textAt={now => causeLine(view, now)}
          />
          {monitor.lastCheckedAt && (
            <LiveText
              kind="small"
              tone="muted"
              textAt={now => formatAge(monitor.lastCheckedAt, now)}
            />
          )}
        </View>
        <View style={shared.inline}>
          <HourStrip strip={monitor.strip} outdated={outdated} />
          <AppText kind="small" style={styles.uptime}>
            {formatUptime(monitor.uptime24h)}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
};

export default React.memo(MonitorRow);
