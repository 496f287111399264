import type { ReactElement } from 'react';

import { NavigationBar, type NavigationBarProps } from './NavigationBar';
import { Screen, type ScreenProps } from './Screen';

type StackScreenProps = NavigationBarProps & Omit<ScreenProps, 'header' | 'safeEdges'>;

/** A screen pushed over the tabs, with a navigation bar. */
export function StackScreen({
  title,
  onBack,
  onCancel,
  action,
  trailing,
  ...screenProps
}: StackScreenProps): ReactElement {
  return (
    <Screen
      header={
        <NavigationBar
          title={title}
          onBack={onBack}
          onCancel={onCancel}
          action={action}
          trailing={trailing}
        />
      }
      {...screenProps}
    />
  );
}
