import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedStyles} from '../Styles';
import useAction from '../hooks/useAction';
import {changeProfile} from '../services/Actions';
import ActionStatus from './ActionStatus';
import AppText from './AppText';
import Button from './Button';
import SavedField from './SavedField';
import SectionTitle from './SectionTitle';
import ToggleRow from './ToggleRow';

const SWITCHES = {
  pushEnabled: 'Push alerts',
  notifyCritical: 'Critical incidents',
  notifyWarning: 'Warnings',
};

const styles = StyleSheet.create({times: {flexDirection: 'row', gap: 24}});

const phoneZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

const quietHoursNote = ({quietStart, quietEnd, timeZone}) =>
  quietStart && quietEnd && quietStart !== quietEnd
    ? `No warnings from ${quietStart} to ${quietEnd}, ${
        timeZone ?? 'UTC'
      } time. Critical alerts always come.`
    : 'Quiet hours are off until they have a start and an end. They never hold back a critical alert.';

const AlertSettings = ({user}) => {
  const shared = useSharedStyles();
  const action = useAction();
  const save = changes => action.run(() => changeProfile(changes));
  // Times typed here are meant by this phone's clock.
  const saveTime = changes =>
    changeProfile({...changes, timeZone: phoneZone()});

  return (
    <>
      <SectionTitle title="Alerts" />
      <View style={shared.row}>
        {Object.entries(SWITCHES).map(([name, label]) => (
          <ToggleRow
            key={name}
            label={label}
            value={user[name]}
            disabled={
              action.isOffline || (name !== 'pushEnabled' && !user.pushEnabled)
            }
            onChange={value => save({[name]: value})}
          />
        ))}
        <ActionStatus action={action} />
      </View>
      <SectionTitle title="Quiet hours" />
      <View style={[shared.row, shared.form]}>
        <View style={styles.times}>
          <SavedField
            name="quietStart"
            label="From"
            placeholder="hh:mm"
            keyboardType="numbers-and-punctuation"
            value={user.quietStart}
            onSave={saveTime}
            style={shared.fill}
          />
          <SavedField
            name="quietEnd"
            label="Until"
            placeholder="hh:mm"
            keyboardType="numbers-and-punctuation"
            value={user.quietEnd}
            onSave={saveTime}
            style={shared.fill}
          />
        </View>
        <AppText tone="muted">{quietHoursNote(user)}</AppText>
        {user.quietStart && user.timeZone !== phoneZone() && (
          <Button
            look="outlined"
            title={`Use ${phoneZone()} time`}
            disabled={action.blocked}
            onPress={() => save({timeZone: phoneZone()})}
          />
        )}
      </View>
    </>
  );
};

export default React.memo(AlertSettings);
