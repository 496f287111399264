import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { isStorageFullError } from '@/domain/errors';
import { Banner } from '@/ui/feedback/Banner';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Section } from '@/ui/layout/Section';
import { useTheme } from '@/ui/theme/useTheme';

import { useServices } from '../common/AppEnvironment';
import { useAction } from '../common/useAction';

function describeExportFailure(error: Error): string {
  return isStorageFullError(error)
    ? 'Your phone’s storage is full, so nothing was exported. Free up some space, then try again.'
    : 'The spreadsheet couldn’t be exported. Try again.';
}

export function CsvSection({ rideCount }: { rideCount: number }): ReactNode {
  const { csvExporter } = useServices();
  const { colors } = useTheme();
  const { formatCount } = useFormatter();
  const shareRides = useAction(() => csvExporter.shareRides());

  return (
    <Section label="Export">
      <ListCard>
        <ListRow
          icon={Table}
          title="Export a spreadsheet"
          subtitle={
            rideCount > 0
              ? `${formatCount(rideCount, 'ride')} with time per gait, as CSV for Excel or Numbers`
              : 'Available after your first ride'
          }
          trailing={
            shareRides.isPending ? (
              <ActivityIndicator aria-label="Exporting" color={colors.accent} />
            ) : undefined
          }
          onPress={rideCount > 0 ? () => shareRides.runAction() : undefined}
        />
      </ListCard>
      {shareRides.error && <Banner tone="error" message={describeExportFailure(shareRides.error)} />}
    </Section>
  );
}
