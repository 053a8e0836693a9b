import React, {useState} from 'react';
import {View} from 'react-native';
import {useSharedStyles} from '../Styles';
import useAction from '../hooks/useAction';
import useLeaveGuard from '../hooks/useLeaveGuard';
import {answerIncident} from '../services/Actions';
import ActionStatus from './ActionStatus';
import Button from './Button';
import Field from './Field';

const IncidentAnswer = ({incident}) => {
  const shared = useSharedStyles();
  const [note, setNote] = useState('');
  const action = useAction();
  useLeaveGuard(note.trim() !== '');

  const answer = verb =>
    action.run(async () => {
      await answerIncident(incident.id, verb, note);
      setNote('');
    });

  return (
    <View style={shared.form}>
      <Field
        label="Note (optional)"
        autoCapitalize="sentences"
        autoCorrect
        value={note}
        onChangeText={setNote}
        error={action.error?.fields?.note}
      />
      <ActionStatus action={action} />
      {incident.state === 'open' && (
        <Button
          title="Acknowledge"
          disabled={action.blocked}
          onPress={() => answer('ack')}
        />
      )}
      <Button
        look="outlined"
        title="Resolve"
        disabled={action.blocked}
        onPress={() => answer('resolve')}
      />
    </View>
  );
};

export default React.memo(IncidentAnswer);
