import React, {useEffect} from 'react';
import {View} from 'react-native';
import {useSharedStyles} from '../../Styles';
import useResource from '../../hooks/useResource';
import {recoveryOf} from '../../text/Incidents';
import AppText from '../AppText';
import IncidentRow from '../IncidentRow';
import SectionTitle from '../SectionTitle';

const UnresolvedIncident = ({view: {monitor, status}}) => {
  const shared = useSharedStyles();
  const {data, error, refresh} = useResource(
    `/incidents?state=unresolved&monitorId=${monitor.id}`,
  );

  // Going Down makes a warning critical.
  useEffect(() => {
    refresh();
  }, [monitor.status, refresh]);

  return data?.length ? (
    <IncidentRow
      incident={data[0]}
      recovery={status === 'up' ? recoveryOf(monitor) : null}
    />
  ) : (
    <View style={shared.row}>
      <AppText tone="muted">
        {error ? `One is open. ${error.message}` : 'Loading…'}
      </AppText>
    </View>
  );
};

// A monitor has `goodCycles` only while it has an unresolved incident, so most need no request.
const OpenIncidents = ({view}) => {
  const shared = useSharedStyles();
  return (
    <>
      <SectionTitle title="Open incidents" />
      {view.monitor.goodCycles === undefined ? (
        <View style={[shared.row, shared.target]}>
          <AppText tone="muted">None</AppText>
        </View>
      ) : (
        <UnresolvedIncident view={view} />
      )}
    </>
  );
};

export default React.memo(OpenIncidents);
