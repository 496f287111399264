import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import type { LogCounts } from '@/domain/backup/backup';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { HorseAndRiderIcon, HorseIcon } from '@/ui/icons/HorseIcons';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';

const RECORD_KINDS = [
  { noun: 'ride', icon: HorseAndRiderIcon },
  { noun: 'lesson', icon: CalendarDays },
  { noun: 'horse', icon: HorseIcon },
  { noun: 'instructor', icon: UserRound },
  { noun: 'discipline', icon: Flag },
] as const;

interface BackupContentsProps {
  counts: LogCounts;
  /** When given, each row says how many of its records the phone lacks. */
  newCounts?: LogCounts;
  hasPreferences: boolean;
}

/** One row for each kind of record whose count is not zero. */
export function BackupContents({ counts, newCounts, hasPreferences }: BackupContentsProps): ReactNode {
  const { formatCount, formatNumber } = useFormatter();
  const kinds = RECORD_KINDS.filter(({ noun }) => counts[`${noun}Count`] > 0);
  if (kinds.length === 0 && !hasPreferences) return null;

  function describeNewCount(newCount: number, totalCount: number): string {
    if (newCount === 0) return 'Already here';
    return newCount === totalCount ? 'New' : `${formatNumber(newCount)} new`;
  }

  return (
    <ListCard>
      {kinds.map(({ noun, icon }) => (
        <ListRow
          key={noun}
          icon={icon}
          title={formatCount(counts[`${noun}Count`], noun)}
          value={newCounts && describeNewCount(newCounts[`${noun}Count`], counts[`${noun}Count`])}
        />
      ))}
      {hasPreferences && <ListRow icon={Settings} title="Units and gait speeds" value={newCounts && 'New'} />}
    </ListCard>
  );
}
