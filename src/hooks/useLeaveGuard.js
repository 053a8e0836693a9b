import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {confirm} from '../services/Dialogs';

// Asks before leaving a screen that holds unsaved typing.
const useLeaveGuard = unsaved => {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({data}) => {
    if (
      await confirm({
        title: 'Discard what you typed?',
        action: 'Discard',
        cancel: 'Keep editing',
        destructive: true,
      })
    ) {
      navigation.dispatch(data.action);
    }
  });
};

export default useLeaveGuard;
