import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_GPX_FILE_SIZE_MB } from '@/domain/gpx/importReport';
import { Button } from '@/ui/controls/Button';
import { Banner } from '@/ui/feedback/Banner';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Section } from '@/ui/layout/Section';
import { StackScreen } from '@/ui/layout/StackScreen';
import { SPACING } from '@/ui/theme/tokens';

import { navigateBack } from '../common/navigateBack';
import { PageIntroduction } from '../common/PageIntroduction';
import { StableItemPicker } from '../common/pickers/StableItemPicker';
import { ImportProgressView } from './ImportProgressView';
import { ImportReportList } from './ImportReportList';
import { useGpxImport } from './useGpxImport';

const SCREEN_TITLE = 'Import rides';

const EXPORT_HINTS = [
  { title: 'Equilab', subtitle: 'Export each ride as a GPX file.' },
  {
    title: 'Garmin Connect and Strava',
    subtitle: 'Open the activity on their website and export it as GPX.',
  },
  {
    title: 'Apple Health',
    subtitle: 'Export all health data, unzip it and choose your rides in workout-routes.',
  },
];

export function GpxImportScreen(): ReactNode {
  const [horseId, setHorseId] = useState<string | null>(null);
  const { progress, report, isPending, isCanceling, error, startImport, cancelImport, clearReport } =
    useGpxImport();

  if (progress) {
    return (
      <StackScreen
        title={SCREEN_TITLE}
        footer={
          <Button
            label={isCanceling ? 'Stopping after this file' : 'Stop'}
            variant="secondary"
            isBusy={isCanceling}
            onPress={cancelImport}
          />
        }
      >
        <ImportProgressView progress={progress} />
      </StackScreen>
    );
  }

  if (report) {
    return (
      <StackScreen
        title={SCREEN_TITLE}
        onBack={navigateBack}
        isScrollable={false}
        footer={
          <View style={styles.buttonRow}>
            <Button label="Import more" variant="secondary" onPress={clearReport} style={styles.button} />
            <Button label="Done" onPress={navigateBack} style={styles.button} />
          </View>
        }
      >
        <ImportReportList report={report} />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={SCREEN_TITLE}
      onBack={navigateBack}
      footer={
        <>
          {error && (
            <Banner
              tone="error"
              message="The files couldn’t be opened. Nothing has changed. Check that your phone has free space, then try again."
            />
          )}
          <Button
            label="Choose GPX files"
            icon={FolderOpen}
            isBusy={isPending}
            onPress={() => startImport(horseId)}
          />
        </>
      }
    >
      <PageIntroduction
        illustration="import"
        title="Bring your history"
        message="Each track becomes a ride, with its gaits. Choose a horse now, or for each ride later."
      />
      <StableItemPicker kind="horse" selectedId={horseId} onChange={setHorseId} />
      <Section
        label="Where to get the files"
        footnote={`Choose as many files as you like, up to ${MAX_GPX_FILE_SIZE_MB} MB each. Rides you already have are skipped.`}
      >
        <ListCard>
          {EXPORT_HINTS.map((hint) => (
            <ListRow key={hint.title} {...hint} />
          ))}
        </ListCard>
      </Section>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
