import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';

import { Banner } from '@/ui/feedback/Banner';

import { useServices } from '../common/AppEnvironment';
import { useSettings } from '../common/baseQueries';
import { OPEN_SETTINGS_FAILURE_MESSAGE } from '../common/feedback/failureMessages';
import { useAction } from '../common/useAction';

const MESSAGE =
  'Android can hold a reminder back for up to an hour, unless you allow “Alarms & reminders” for this app.';

/** expo-notifications cannot read the exact alarm setting, so this shows until the rider dismisses it. */
export function ExactAlarmBanner(): ReactNode {
  const { context, settings } = useServices();
  const { isExactAlarmHintDismissed } = useSettings();
  const openSettings = useAction(() => context.notifier.openExactAlarmSettings());
  const dismissHint = useAction(() => settings.updateSettings({ isExactAlarmHintDismissed: true }));
  if (isExactAlarmHintDismissed || !context.notifier.hasExactAlarmSetting()) return null;
  return (
    <Banner
      icon={AlarmClock}
      message={openSettings.error ? `${MESSAGE} ${OPEN_SETTINGS_FAILURE_MESSAGE}` : MESSAGE}
      action={{ label: 'Check the setting', onPress: () => openSettings.runAction() }}
      onDismiss={() => dismissHint.runAction()}
    />
  );
}
