import React from 'react';
import {reportsToUs} from '../../../rules/monitorTypes';
import {may} from '../../../rules/roles';
import {locationRows, standingOf} from '../../Standing';
import useClock from '../../hooks/useClock';
import useHistory from '../../hooks/useHistory';
import useLocations from '../../hooks/useLocations';
import useUser from '../../hooks/useUser';
import HistorySection from '../chart/HistorySection';
import LocationList from './LocationList';
import MonitorActions from './MonitorActions';
import OpenIncidents from './OpenIncidents';
import ReportSetup from './ReportSetup';
import CurrentMetrics from './CurrentMetrics';
import Verdict from './Verdict';

const MonitorDetail = ({monitor, fetchedAt}) => {
  const {nameOf} = useLocations();
  const history = useHistory(monitor);
  const mayEdit = may(useUser(), 'edit');
  const now = useClock();
  const view = {...standingOf(monitor, now, fetchedAt), nameOf};
  const rows = locationRows(view, now);
  const inbound = reportsToUs(monitor.type);
  const pending = monitor.status === 'pending';
  const setup = inbound && mayEdit && monitor.reportUrl && (
    <ReportSetup monitor={monitor} />
  );

  return (
    <>
      <Verdict view={view} rows={rows} now={now} />
      {pending && setup}
      {inbound ? (
        <CurrentMetrics view={view} now={now} />
      ) : (
        <LocationList
          rows={rows}
          monitor={monitor}
          history={history}
          now={now}
        />
      )}
      <HistorySection monitor={monitor} history={history} nameOf={nameOf} />
      <OpenIncidents view={view} />
      {!pending && setup}
      {mayEdit && <MonitorActions monitor={monitor} />}
    </>
  );
};

export default React.memo(MonitorDetail);
