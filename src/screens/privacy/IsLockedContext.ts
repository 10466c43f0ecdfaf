import { createContext } from 'react';

/** Whether the lock screen covers the app. */
export const IsLockedContext = createContext(false);
