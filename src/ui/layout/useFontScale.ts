import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { TextSystemContext } from '../TextSystemContext';

/** The system's text size as a factor, where 1 is the default. */
export function useFontScale(): number {
  const windowFontScale = useWindowDimensions().fontScale;
  return use(TextSystemContext).fontScale ?? windowFontScale;
}
