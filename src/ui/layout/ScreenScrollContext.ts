import { createContext } from 'react';
import type { ScrollViewProps } from 'react-native';

/** The `onScroll` of the enclosing `Screen`. A screen's own list passes it on, to get the divider under the header. */
export const ScreenScrollContext = createContext<ScrollViewProps['onScroll']>(undefined);
