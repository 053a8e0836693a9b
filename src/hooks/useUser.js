import {createContext, useContext} from 'react';

export const UserContext = createContext(null);

const useUser = () => useContext(UserContext);

export default useUser;
