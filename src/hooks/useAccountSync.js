import {useEffect} from 'react';
import {sentryDsn} from '../services/Preferences';
import {keepUser} from '../services/Session';
import useResource from './useResource';

// Follows what can change on the server's side: the user's role, and whether crashes are reported.
const useAccountSync = () => {
  const me = useResource('/me');
  const config = useResource('/config');
  const user = me.confirmed ? me.data : undefined;
  const dsn = config.confirmed ? config.data.sentryDsn : undefined;

  useEffect(() => {
    if (user) {
      keepUser(user);
    }
  }, [user]);

  useEffect(() => {
    if (dsn !== undefined) {
      sentryDsn.set(dsn);
    }
  }, [dsn]);
};

export default useAccountSync;
