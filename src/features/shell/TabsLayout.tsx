import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useScheduleReconciliation } from '../lessons/useScheduleReconciliation';
import { OpenRideBar } from '../recording/OpenRideBar';
import { useReopenRecording } from '../recording/useReopenRecording';
import { usePendingDeletion } from '../settings/usePendingDeletion';
import { usePendingLessonNavigation } from '../watch/usePendingLessonNavigation';
import { renderScreenLayout } from './renderScreenLayout';
import { TabBar, TABS } from './TabBar';
import { useNotificationNavigation } from './useNotificationNavigation';

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <OpenRideBar />
      <TabBar {...props} />
    </>
  );
}

export function TabsLayout(): ReactNode {
  useReopenRecording();
  useNotificationNavigation();
  usePendingLessonNavigation();
  useScheduleReconciliation();
  usePendingDeletion();
  return (
    <Tabs screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TABS.map(({ routeName, label }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
