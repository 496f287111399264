import { createContext } from 'react';

/** False inside a screen that stays mounted under another screen or tab. Its sheets are not rendered. */
export const IsScreenFocusedContext = createContext(true);
