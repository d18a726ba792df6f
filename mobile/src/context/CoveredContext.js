import { createContext } from 'react';

/** True for everything under the lock screen, which must not speak or take focus meanwhile. */
export const CoveredContext = createContext(false);
