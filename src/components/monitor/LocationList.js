import React, {useState} from 'react';
import {countOf} from '../../Format';
import {RANGES} from '../../../rules/ranges';
import Button from '../Button';
import SectionTitle from '../SectionTitle';
import LocationRow from './LocationRow';
import {useSharedStyles} from '../../Styles';

// Past this many, healthy locations fold away, so that the chart stays within reach.
const SHOWN_AT_FIRST = 5;

const LocationList = ({rows, monitor, history, now}) => {
  const shared = useSharedStyles();
  const [unfolded, setUnfolded] = useState(rows.length <= SHOWN_AT_FIRST + 1);
  const shown = rows.filter(
    (row, index) => unfolded || index < SHOWN_AT_FIRST || row.status !== 'up',
  );
  const rangeName = `${history.end === null ? 'Last' : 'Charted'} ${
    RANGES[history.range].label
  }`;
  return (
    <>
      <SectionTitle title="Locations" />
      {shown.map(row => (
        <LocationRow
          key={row.code}
          row={row}
          skipped={monitor.skipped?.[row.code]}
          figures={history.resource.data?.byLocation.find(
            ({location}) => location === row.code,
          )}
          rangeName={rangeName}
          now={now}
        />
      ))}
      {shown.length < rows.length && (
        <Button
          look="link"
          title={`Show ${countOf(
            rows.length - shown.length,
            'more location',
          )}, all up`}
          onPress={() => setUnfolded(true)}
          style={shared.row}
        />
      )}
    </>
  );
};

export default React.memo(LocationList);
