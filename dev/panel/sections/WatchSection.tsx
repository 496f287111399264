import type { ReactElement } from 'react';

import type { WatchLinkState } from '@/ports/WatchLink';

import { WatchFace } from '../../watch/WatchFace';
import { PanelButton } from '../PanelButton';
import { PanelChoice } from '../PanelChoice';
import { usePanel } from '../PanelContext';
import { PanelSection } from '../PanelSection';

const LINK_STATES: Record<string, WatchLinkState> = {
  Connected: 'reachable',
  Disconnected: 'unreachable',
  'No app': 'appNotInstalled',
  'No watch': 'notPaired',
  Android: 'unsupported',
};

export function WatchSection(): ReactElement {
  const { device, services, watch } = usePanel().preview;
  const { notifier, watchLink } = device;
  const hasWatchApp = watchLink.state === 'reachable' || watchLink.state === 'unreachable';
  const deliveredReminder = notifier.deliveredNotifications.find(
    (notification) => 'lessonId' in notification,
  );
  const reminder = deliveredReminder ?? notifier.scheduledReminders[0];

  async function changeLinkState(state: WatchLinkState): Promise<void> {
    watchLink.setState(state);
    await services.watch.sync.synchronize();
  }

  async function pressReminderStart(): Promise<void> {
    if (!reminder) return;
    await notifier.cancelReminder(reminder.id);
    await notifier.dismissNotification(reminder.id);
    watch.pressLessonStart(reminder.lessonId);
    await services.watch.sync.synchronize();
  }

  return (
    <PanelSection title="Watch" detail={watch.workout ? 'In a workout' : undefined}>
      {hasWatchApp && <WatchFace />}
      <PanelChoice label="Link" options={LINK_STATES} value={watchLink.state} onChange={changeLinkState} />
      <PanelChoice
        label="Health"
        options={{ Allowed: true, Refused: false }}
        value={watch.isHealthAllowed}
        onChange={(isHealthAllowed) => Object.assign(watch, { isHealthAllowed })}
      />
      <PanelButton
        label={reminder ? `Start “${reminder.title}” on the watch` : 'No lesson reminder to start'}
        isDisabled={!reminder || !hasWatchApp}
        onPress={pressReminderStart}
      />
    </PanelSection>
  );
}
