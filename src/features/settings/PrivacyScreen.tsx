import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Section } from '@/ui/layout/Section';
import { StackScreen } from '@/ui/layout/StackScreen';

import { navigateBack } from '../common/navigateBack';
import { PageIntroduction } from '../common/PageIntroduction';

export function PrivacyScreen(): ReactNode {
  return (
    <StackScreen title="Your privacy" onBack={navigateBack}>
      <PageIntroduction
        illustration="lock"
        title="Your log stays with you"
        message="There is no account, server, advertising or analytics. We collect nothing about you or your horses."
      />
      <Section
        label="What can leave your phone"
        footnote="The app lock uses your phone’s own check, so the app never sees your face or fingerprint. It doesn’t hide lesson reminders or calendar events."
      >
        <ListCard>
          <ListRow
            icon={MapIcon}
            title="Map requests"
            subtitle="To draw a map, your phone asks Google or Apple for the area on screen."
          />
          <ListRow
            icon={CalendarDays}
            title="Calendar events"
            subtitle="A lesson that you add to your calendar goes wherever that calendar syncs."
          />
          <ListRow
            icon={HeartPulse}
            title="Apple Watch workouts"
            subtitle="A ride with your watch is also saved to Health, which can sync with iCloud. Deleting it here leaves it there."
          />
          <ListRow
            icon={CloudUpload}
            title="An iPhone’s own backup"
            subtitle="An iCloud or computer backup includes your log. Android’s doesn’t."
          />
          <ListRow
            icon={Share}
            title="Files that you share"
            subtitle="An export goes only where you send it. Its route can reveal your yard."
          />
        </ListCard>
      </Section>
    </StackScreen>
  );
}
