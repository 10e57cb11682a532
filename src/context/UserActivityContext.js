import { createContext } from 'react';

/** The function that text inputs call on each change: typing resets the idle timeout. */
export const UserActivityContext = createContext(() => {});
