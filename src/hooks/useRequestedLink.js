import {useCallback, useEffect, useState} from 'react';
import {onLink} from '../services/Links';

const SIGN_IN_LINK =
  /^(?:inframonitor:\/\/|https?:\/\/[^/]+\/app\/)signin\/?[?#](.*)$/;

const valueIn = (query, name) => {
  try {
    return decodeURIComponent(
      new RegExp(`(?:^|&)${name}=([^&]*)`).exec(query)[1],
    );
  } catch {
    return '';
  }
};

// Only the e-mail and code are read: no link can choose the server.
const follow = (state, url) => {
  const query = SIGN_IN_LINK.exec(url)?.[1];
  return query === undefined
    ? {...state, path: url?.replace(/^inframonitor:\/\/|^https?:\/\/[^/]+/, '')}
    : {
        ...state,
        signIn: {email: valueIn(query, 'email'), code: valueIn(query, 'code')},
      };
};

// Gives the `path` to open once signed in, and the values of any `signIn` link.
const useRequestedLink = firstLink => {
  const [link, setLink] = useState(() => follow({}, firstLink));
  useEffect(() => onLink(url => setLink(state => follow(state, url))), []);
  const setPath = useCallback(path => setLink({path}), []);
  return {...link, setPath};
};

export default useRequestedLink;
