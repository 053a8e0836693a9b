import {useScrollToTop} from '@react-navigation/native';
import React, {useCallback, useEffect, useMemo, useRef} from 'react';
import {FlatList} from 'react-native';
import {may} from '../../rules/roles';
import {FIRST_RANGE} from '../Config';
import {paceForList} from '../Pace';
import {groupByStatus, sortByName} from '../Standing';
import Button from '../components/Button';
import FreshnessNotice from '../components/FreshnessNotice';
import Message from '../components/Message';
import NotLoaded from '../components/NotLoaded';
import PermissionNotice from '../components/PermissionNotice';
import PullToRefresh from '../components/PullToRefresh';
import Screen from '../components/Screen';
import BlindSpots from '../components/dashboard/BlindSpots';
import FilterBar from '../components/dashboard/FilterBar';
import MonitorRow from '../components/dashboard/MonitorRow';
import StatusCounts from '../components/dashboard/StatusCounts';
import useClock from '../hooks/useClock';
import useLocations from '../hooks/useLocations';
import useMonitorFilter from '../hooks/useMonitorFilter';
import useResource from '../hooks/useResource';
import useStore from '../hooks/useStore';
import useUser from '../hooks/useUser';
import {preloadMonitorDetail} from '../navigation/preload';
import {offline} from '../services/Http';
import {historyPath, monitorPath} from '../services/Paths';
import {refreshUnlessNew} from '../services/Resources';

const keyOf = ({monitor}) => monitor.id;

const silentInUse = (locations = [], monitors = []) =>
  locations.filter(
    ({code, silent}) =>
      silent &&
      monitors.some(
        monitor =>
          monitor.status !== 'paused' && monitor.locations.includes(code),
      ),
  );

const DashboardScreen = ({navigation}) => {
  const resource = useResource('/monitors', paceForList);
  const {data: monitors, fetchedAt, refresh} = resource;
  const {data: locations, nameOf, refresh: refreshLocations} = useLocations();
  const mayEdit = may(useUser(), 'edit');
  const isOffline = useStore(offline);
  const now = useClock();
  const filter = useMonitorFilter();
  const {select} = filter;
  const list = useRef(null);
  useScrollToTop(list);

  const sorted = useMemo(() => sortByName(monitors), [monitors]);
  const groups = useMemo(
    () => groupByStatus(sorted, now, fetchedAt),
    [sorted, now, fetchedAt],
  );
  const rows = useMemo(() => select(groups), [select, groups]);
  const silent = useMemo(
    () => silentInUse(locations, monitors),
    [locations, monitors],
  );

  const add = useCallback(
    () => navigation.navigate('AddMonitor'),
    [navigation],
  );
  const open = useCallback(
    id => {
      // The requests go out first, so that the server works while the screen is built.
      refreshUnlessNew(monitorPath(id));
      refreshUnlessNew(historyPath(id, FIRST_RANGE));
      setTimeout(() => navigation.navigate('Monitor', {id}));
    },
    [navigation],
  );
  const refreshAll = useCallback(
    () => Promise.all([refresh(), refreshLocations()]),
    [refresh, refreshLocations],
  );
  const renderRow = useCallback(
    ({item}) => <MonitorRow {...item} nameOf={nameOf} onOpen={open} />,
    [nameOf, open],
  );

  const hasMonitors = sorted.length > 0;
  useEffect(
    () => (hasMonitors ? preloadMonitorDetail() : undefined),
    [hasMonitors],
  );

  const byStatus = {
    groups,
    chosen: filter.status,
    onToggle: filter.toggleStatus,
  };

  const renderEmpty = () => {
    // An empty list from the cache is no proof that there are none now.
    if (!monitors || (!hasMonitors && resource.error && !isOffline)) {
      return <NotLoaded resource={resource} />;
    }
    if (hasMonitors) {
      return (
        <Message title="No monitors match">
          <Button
            look="outlined"
            title="Clear filters"
            onPress={filter.clear}
          />
        </Message>
      );
    }
    return (
      <Message
        title="No monitors yet"
        text={
          mayEdit
            ? 'Add a website, host or job to watch.'
            : 'An owner or Operations Admin can add one.'
        }>
        {mayEdit && (
          <Button title="Add Monitor" disabled={isOffline} onPress={add} />
        )}
      </Message>
    );
  };

  return (
    <Screen
      title="Dashboard"
      action={
        mayEdit &&
        hasMonitors && (
          <Button
            look="link"
            title="+ Add Monitor"
            aria-label="Add Monitor"
            disabled={isOffline}
            onPress={add}
          />
        )
      }>
      <FreshnessNotice
        resource={resource}
        offlineNote={mayEdit && 'Changes are off.'}
      />
      <FlatList
        ref={list}
        testID="monitor-list"
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        initialNumToRender={8}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        refreshControl={<PullToRefresh onRefresh={refreshAll} />}
        ListHeaderComponent={
          <>
            <PermissionNotice />
            {hasMonitors && (
              <>
                <StatusCounts {...byStatus} />
                <BlindSpots {...byStatus} silentLocations={silent} />
                <FilterBar
                  typed={filter.typed}
                  onType={filter.onType}
                  type={filter.type}
                  onChooseType={filter.setType}
                />
              </>
            )}
          </>
        }
        ListEmptyComponent={rows.length === 0 ? renderEmpty() : null}
      />
    </Screen>
  );
};

export default React.memo(DashboardScreen);
