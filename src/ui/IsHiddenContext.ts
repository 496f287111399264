import { createContext } from 'react';

/** True for the screens and sheets that stay mounted behind the app lock. They must not speak or take input. */
export const IsHiddenContext = createContext(false);
