import React from 'react';
import useRequestedLink from '../hooks/useRequestedLink';
import useStore from '../hooks/useStore';
import {UserContext} from '../hooks/useUser';
import SignInScreen from '../screens/SignInScreen';
import {session} from '../services/Preferences';
import SignedIn from './SignedIn';

const Root = ({firstLink}) => {
  const user = useStore(session)?.user;
  const {path, signIn, setPath} = useRequestedLink(firstLink);

  return user ? (
    <UserContext.Provider value={user}>
      <SignedIn path={path} onLeave={setPath} />
    </UserContext.Provider>
  ) : (
    <SignInScreen key={signIn?.code} link={signIn} />
  );
};

export default React.memo(Root);
