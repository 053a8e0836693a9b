import React, {useCallback} from 'react';
import {refreshScreens} from '../services/Resources';
import FreshnessNotice from '../components/FreshnessNotice';
import NotLoaded from '../components/NotLoaded';
import Screen from '../components/Screen';
import Scroll from '../components/Scroll';
import MonitorDetail from '../components/monitor/MonitorDetail';
import useMonitor from '../hooks/useMonitor';

const MonitorScreen = ({navigation, route}) => {
  const resource = useMonitor(route.params.id);
  const {data: monitor, fetchedAt, refresh} = resource;

  const refreshAll = useCallback(() => {
    refreshScreens();
    return refresh();
  }, [refresh]);

  return (
    <Screen title={monitor?.name ?? 'Monitor'} onBack={navigation.goBack}>
      <FreshnessNotice resource={resource} />
      <Scroll onRefresh={refreshAll}>
        {monitor ? (
          <MonitorDetail monitor={monitor} fetchedAt={fetchedAt} />
        ) : (
          <NotLoaded resource={resource} gone="This monitor no longer exists" />
        )}
      </Scroll>
    </Screen>
  );
};

export default React.memo(MonitorScreen);
