import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedStyles} from '../../Styles';
import useAction from '../../hooks/useAction';
import {changeMonitor, deleteMonitor} from '../../services/Actions';
import {confirm} from '../../services/Dialogs';
import ActionStatus from '../ActionStatus';
import Button from '../Button';

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1, minWidth: 88},
});

const MonitorActions = ({monitor: {id, name, status}}) => {
  const navigation = useNavigation();
  const action = useAction();
  const paused = status === 'paused';
  const common = {disabled: action.blocked, style: styles.button};

  const remove = async () => {
    const question = {
      title: `Delete ${name}?`,
      message: 'Its results and incidents go too. This cannot be undone.',
      action: 'Delete',
      destructive: true,
    };
    if (await confirm(question)) {
      action.run(async () => {
        await deleteMonitor(id);
        navigation.popTo('Tabs');
      });
    }
  };

  return (
    <View style={useSharedStyles().form}>
      <ActionStatus action={action} />
      <View style={styles.buttons}>
        <Button
          {...common}
          title="Edit"
          onPress={() => navigation.navigate('EditMonitor', {id})}
        />
        <Button
          {...common}
          look="outlined"
          title={paused ? 'Resume' : 'Pause'}
          onPress={() => action.run(() => changeMonitor(id, {paused: !paused}))}
        />
        <Button
          {...common}
          look="outlined"
          tone="down"
          title="Delete"
          onPress={remove}
        />
      </View>
    </View>
  );
};

export default React.memo(MonitorActions);
