import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';

/** A line along the top edge of its parent, where content scrolls out of view. It takes no space. */
export function EdgeDivider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { position: 'absolute', top: 0, left: 0, right: 0, height: 1, backgroundColor: colors.border },
}));
