import React from 'react';
import {View} from 'react-native';
import {formatWhen, joinParts} from '../../Format';
import {INTERVAL_LABELS, STATUSES} from '../../Labels';
import {GUTTER, themed} from '../../Theme';
import {headline, verdict} from '../../text/Monitors';
import AppText from '../AppText';
import StatusLabel from '../StatusLabel';

// Longer than this, a name may not fit the title bar.
const SHORT_NAME = 40;

const useStyles = themed(colors => ({
  block: {padding: GUTTER, gap: 4},
  up: {backgroundColor: colors.upGround},
  down: {backgroundColor: colors.downGround},
  degraded: {backgroundColor: colors.degradedGround},
  muted: {backgroundColor: colors.mutedGround},
}));

const Verdict = ({view, rows, now}) => {
  const styles = useStyles();
  const {monitor, status} = view;
  const since =
    status !== 'no_data' && `Since ${formatWhen(monitor.statusSince, now)}`;
  return (
    <View style={[styles.block, styles[STATUSES[status].tone]]}>
      <StatusLabel status={status} kind="title" role="heading" aria-level={2}>
        {headline(view, now)}
      </StatusLabel>
      <AppText>{verdict(view, rows, now)}</AppText>
      {monitor.name.length > SHORT_NAME && (
        <AppText kind="smallStrong">{monitor.name}</AppText>
      )}
      <AppText kind="small" tone="muted" numberOfLines={4} selectable>
        {joinParts(
          since,
          monitor.target,
          INTERVAL_LABELS[monitor.intervalSec].toLowerCase(),
        )}
      </AppText>
    </View>
  );
};

export default React.memo(Verdict);
