import { format } from 'date-fns';
import type { ReactElement } from 'react';

import { PanelButton } from '../PanelButton';
import { PanelChoice } from '../PanelChoice';
import { usePanel } from '../PanelContext';
import { PanelSection, PanelText } from '../PanelSection';
import { PermissionChoices } from '../PermissionChoices';

const MAX_LISTED_REMINDER_COUNT = 3;

export function NotificationsSection(): ReactElement {
  const { notifier } = usePanel().preview.device;
  const { scheduledReminders, deliveredNotifications } = notifier;
  const [nextReminder] = scheduledReminders;
  return (
    <PanelSection title="Notifications" detail={`${scheduledReminders.length} pending`}>
      <PermissionChoices fake={notifier} />
      <PanelChoice
        label="Exact alarms"
        options={{ 'No setting': false, 'Android setting': true }}
        value={notifier.isExactAlarmSettingAvailable}
        onChange={(isExactAlarmSettingAvailable) => Object.assign(notifier, { isExactAlarmSettingAvailable })}
      />
      {scheduledReminders.slice(0, MAX_LISTED_REMINDER_COUNT).map(({ id, timestampMs, body }) => (
        <PanelText key={id}>
          {format(timestampMs, 'EEE d MMM HH:mm')} · {body}
        </PanelText>
      ))}
      <PanelButton
        label="Deliver next reminder"
        isDisabled={!nextReminder}
        onPress={() => nextReminder && notifier.deliverReminder(nextReminder)}
      />
      {deliveredNotifications.map((notification) => (
        <PanelButton
          key={notification.id}
          label={`Tap “${notification.title}”`}
          onPress={() => notifier.openNotification(notification)}
        />
      ))}
    </PanelSection>
  );
}
