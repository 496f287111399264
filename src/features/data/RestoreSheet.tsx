import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/ui/controls/Button';
import { Banner } from '@/ui/feedback/Banner';
import { LoadingState } from '@/ui/feedback/LoadingState';
import { ProgressBar } from '@/ui/feedback/ProgressBar';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Sheet } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';

import { ScheduleProblemBanners } from '../common/lessons/ScheduleProblemBanners';
import { useCurrentTimeMs } from '../common/lifecycle/useCurrentTimeMs';
import { BackupContents } from './BackupContents';
import { describeRestoreFailure } from './describeRestoreFailure';
import type { Restore, RestoreState } from './useRestore';

type SheetContent = Omit<ComponentProps<typeof Sheet>, 'isOpen'>;
type StateAt<Step> = Extract<RestoreState, { step: Step }>;

function BackupDate({ createdAtMs }: { createdAtMs: number }): ReactNode {
  const dateText = useFormatter().formatDateTime(createdAtMs, useCurrentTimeMs());
  return (
    <Text variant="secondary" color="textSecondary" align="center">
      Backed up: {dateText}
    </Text>
  );
}

function getRefusedContent({ error }: StateAt<'refused'>, { chooseFile, closeSheet }: Restore): SheetContent {
  const { title, message } = describeRestoreFailure(error);
  return {
    title,
    onClose: closeSheet,
    children: <Text color="textSecondary">{message}</Text>,
    footer: <Button label="Choose another file" onPress={chooseFile} />,
  };
}

function getPreviewContent(
  { backup, error }: StateAt<'preview'>,
  { restoreBackup, closeSheet }: Restore,
): SheetContent {
  const { addedCounts, hasAddedPreferences, hasChanges } = backup.mergeResult;
  return {
    title: hasChanges ? 'Restore this backup?' : 'Nothing to restore',
    onClose: closeSheet,
    children: (
      <>
        {error && <Banner tone="error" {...describeRestoreFailure(error)} />}
        <Text color="textSecondary">
          {hasChanges
            ? 'This adds what is missing. Nothing on this phone is replaced or removed.'
            : 'Everything in this backup is already on this phone.'}
        </Text>
        <BackupContents counts={backup.counts} newCounts={addedCounts} hasPreferences={hasAddedPreferences} />
        <BackupDate createdAtMs={backup.createdAtMs} />
      </>
    ),
    footer: hasChanges ? (
      <Button label="Restore" onPress={() => restoreBackup(backup)} />
    ) : (
      <Button label="Done" onPress={closeSheet} />
    ),
  };
}

function getRestoredContent({ result }: StateAt<'restored'>, { closeSheet }: Restore): SheetContent {
  function openRides(): void {
    closeSheet();
    router.dismissTo('/');
  }
  return {
    title: 'Your log is back',
    onClose: closeSheet,
    children: (
      <>
        <Text color="textSecondary">Everything in the backup is now on this phone.</Text>
        <ScheduleProblemBanners />
        <BackupContents counts={result.addedCounts} hasPreferences={result.hasAddedPreferences} />
      </>
    ),
    footer:
      result.addedCounts.rideCount > 0 ? (
        <Button label="See your rides" onPress={openRides} />
      ) : (
        <Button label="Done" onPress={closeSheet} />
      ),
  };
}

function getSheetContent(restore: Restore): SheetContent | null {
  const { state } = restore;
  switch (state.step) {
    case 'closed':
      return null;
    case 'checking':
      return { title: 'Checking the backup', children: <LoadingState label={state.fileName} /> };
    case 'refused':
      return getRefusedContent(state, restore);
    case 'preview':
      return getPreviewContent(state, restore);
    case 'restoring':
      return {
        title: 'Restoring your log',
        children: (
          <>
            <Text color="textSecondary">Keep the app open. If it closes, your log stays as it was.</Text>
            <ProgressBar label="Restoring" fraction={state.completedFraction} />
          </>
        ),
      };
    case 'restored':
      return getRestoredContent(state, restore);
  }
}

/** One sheet for every step, so that it does not slide in again between them. */
export function RestoreSheet(restore: Restore): ReactNode {
  const content = getSheetContent(restore);
  return content && <Sheet isOpen {...content} />;
}
