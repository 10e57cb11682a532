import { createContext } from 'react';

/** The function that resets the idle timeout, for input that involves no touch event. */
export const UserActivityContext = createContext(() => {});
