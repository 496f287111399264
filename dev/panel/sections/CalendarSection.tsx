import { format } from 'date-fns';
import type { ReactElement } from 'react';

import { changePhoneSettings } from '../changePhoneSettings';
import { PanelButton } from '../PanelButton';
import { PanelChoice } from '../PanelChoice';
import { usePanel } from '../PanelContext';
import { PanelSection, PanelText } from '../PanelSection';
import { PermissionChoices } from '../PermissionChoices';

const MAX_LISTED_EVENT_COUNT = 3;

export function CalendarSection(): ReactElement {
  const { device, time } = usePanel().preview;
  const { appLifecycle, calendar } = device;
  const upcomingEvents = calendar.events
    .filter((event) => event.endTimestampMs > time.clock.getTimeMs())
    .sort((first, second) => first.startTimestampMs - second.startTimestampMs);
  const [nextEvent] = upcomingEvents;
  return (
    <PanelSection title="Calendar" detail={`${upcomingEvents.length} upcoming`}>
      <PermissionChoices fake={calendar} />
      <PanelChoice
        label="Writable"
        options={{ Yes: true, No: false }}
        value={calendar.hasWritableCalendar}
        onChange={(hasWritableCalendar) =>
          changePhoneSettings(appLifecycle, () => Object.assign(calendar, { hasWritableCalendar }))
        }
      />
      {upcomingEvents.slice(0, MAX_LISTED_EVENT_COUNT).map(({ id, startTimestampMs, title, alarmMin }) => (
        <PanelText key={id}>
          {format(startTimestampMs, 'EEE d MMM HH:mm')} · {title} ·{' '}
          {alarmMin === null ? 'no alarm' : `alarm −${alarmMin} min`}
        </PanelText>
      ))}
      <PanelButton
        label="Delete next event"
        isDisabled={!nextEvent}
        onPress={() =>
          Object.assign(calendar, { events: calendar.events.filter((event) => event !== nextEvent) })
        }
      />
    </PanelSection>
  );
}
