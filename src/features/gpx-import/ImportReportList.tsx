import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { IMPORT_PROBLEM_MESSAGES } from '@/domain/gpx/importProblemMessages';
import type { ImportEntry, ImportReport } from '@/domain/gpx/importReport';
import { Banner } from '@/ui/feedback/Banner';
import { useAnnouncement } from '@/ui/feedback/useAnnouncement';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Section } from '@/ui/layout/Section';
import { SPACING } from '@/ui/theme/tokens';

import { PageIntroduction } from '../common/PageIntroduction';
import { describeReport } from './describeReport';
import { ImportedRideRow } from './ImportedRideRow';

export function ImportReportList({ report }: { report: ImportReport }): ReactNode {
  const { title, message, isFailure, sections } = describeReport(report, useFormatter());
  useAnnouncement(`${title}. ${message}`);
  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <PageIntroduction illustration={isFailure ? 'error' : 'import'} title={title} message={message} />
      }
      renderSectionHeader={({ section }) => <Section label={section.label} />}
      renderItem={({ item }) => <EntryRow entry={item} />}
    />
  );
}

function EntryRow({ entry }: { entry: ImportEntry }): ReactNode {
  const name = entry.trackNumber === null ? entry.fileName : `${entry.fileName}, track ${entry.trackNumber}`;
  switch (entry.status) {
    case 'imported':
      return <ImportedRideRow rideId={entry.rideId} />;
    case 'refused':
      return (
        <Banner
          tone="warning"
          icon={CircleAlert}
          title={name}
          message={IMPORT_PROBLEM_MESSAGES[entry.problem]}
        />
      );
    case 'duplicate':
      return (
        <ListCard>
          <ListRow icon={CheckCheck} title={name} />
        </ListCard>
      );
  }
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
