import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DAY, fromIso} from '../../../rules/time';
import {
  countOf,
  formatAge,
  formatUptime,
  formatValue,
  joinParts,
} from '../../Format';
import {useSharedStyles} from '../../Styles';
import {GUTTER, lineColor, useColors} from '../../Theme';
import AppText from '../AppText';
import Icon from '../Icon';
import StatusLabel from '../StatusLabel';
import Touchable from '../Touchable';
import Swatch from '../chart/Swatch';
import TimingPhases from './TimingPhases';

const CERTIFICATE_WARNING_DAYS = 14;

const styles = StyleSheet.create({
  row: {paddingVertical: 0, paddingHorizontal: 0, gap: 0},
  summary: {paddingVertical: 10, paddingLeft: GUTTER, paddingRight: 10},
  lines: {flex: 1, gap: 3},
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    flexShrink: 1,
  },
  time: {minWidth: 72, paddingLeft: 8, textAlign: 'right'},
  details: {paddingLeft: 36, paddingRight: GUTTER, paddingBottom: 12, gap: 6},
});

const outcomeOf = ({result, error, status}) => {
  if (!result) {
    return error ?? (status === 'up' ? '' : 'No result yet');
  }
  return (
    error ?? (result.statusCode ? `HTTP ${result.statusCode}` : 'Reachable')
  );
};

const certificateLine = days => {
  if (days < 0) {
    return 'Certificate has expired';
  }
  return days < CERTIFICATE_WARNING_DAYS
    ? `Certificate expires in ${
        days === 0 ? 'under a day' : countOf(days, 'day')
      }`
    : `Certificate valid for ${days} more days`;
};

const LocationRow = ({row, skipped, figures, rangeName, now}) => {
  const shared = useSharedStyles();
  const [open, setOpen] = useState(false);
  const {name, status, silent, result} = row;
  const color = lineColor(useColors(), row.index);
  const current = !silent && status !== 'paused';
  const outcome =
    skipped ??
    (current || !result ? outcomeOf(row) : `Last result: ${outcomeOf(row)}`);
  const certDays = result?.certExpiresAt
    ? Math.floor((fromIso(result.certExpiresAt) - now) / DAY)
    : null;
  const certExpiring = certDays !== null && certDays < CERTIFICATE_WARNING_DAYS;

  return (
    <View style={[shared.row, styles.row]}>
      <Touchable
        testID="location-row"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[shared.inline, styles.summary]}>
        <Swatch color={color} />
        <View style={styles.lines}>
          <View style={shared.spread}>
            <AppText kind="large" style={shared.shrink}>
              {name}
            </AppText>
            <View style={styles.standing}>
              <StatusLabel status={status} />
              <AppText kind="large" style={styles.time}>
                {formatValue(current && result?.ok ? result.responseMs : null)}
              </AppText>
            </View>
          </View>
          <View style={shared.spread}>
            <AppText
              kind="small"
              tone={status === 'down' ? 'text' : 'muted'}
              style={shared.lead}>
              {outcome}
            </AppText>
            {result && (
              <AppText kind="small" tone="muted">
                {formatAge(result.checkedAt, now)}
              </AppText>
            )}
          </View>
          {certExpiring && (
            <AppText kind="smallStrong" tone="degraded">
              {certificateLine(certDays)}
            </AppText>
          )}
        </View>
        <Icon name={open ? 'up' : 'down'} size={16} />
      </Touchable>
      {open && (
        <View style={styles.details}>
          {result?.timings && (
            <TimingPhases timings={result.timings} color={color} />
          )}
          {certDays !== null && !certExpiring && (
            <AppText kind="small" tone="muted">
              {certificateLine(certDays)}
            </AppText>
          )}
          <AppText kind="small">
            {`${rangeName}: ${
              figures
                ? joinParts(
                    `${formatUptime(figures.uptimePct)} uptime`,
                    `${formatValue(figures.avgMs)} average`,
                  )
                : 'no results'
            }`}
          </AppText>
        </View>
      )}
    </View>
  );
};

export default React.memo(LocationRow);
