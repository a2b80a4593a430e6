import { createContext, useContext } from 'react';

export const OpenNotificationContext = createContext(null);

export const useOpenNotification = () => useContext(OpenNotificationContext);
