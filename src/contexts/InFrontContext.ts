import {createContext, useContext} from 'react';

export const InFrontContext = createContext(false);

/** Whether this is the screen in use: on top of the stack, with no lock over it. */
export const useIsInFront = (): boolean => useContext(InFrontContext);
