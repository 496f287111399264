import { useState, type ReactNode } from 'react';

import type { StableItem, StableItemKind, StableItemUsage } from '@/domain/stable/stable';
import { Button } from '@/ui/controls/Button';
import { Banner } from '@/ui/feedback/Banner';
import type { Formatter } from '@/ui/format/createFormatter';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';

import { useServices } from '../common/AppEnvironment';
import { DELETE_FAILURE_MESSAGE } from '../common/feedback/failureMessages';
import { useAction } from '../common/useAction';

const ARCHIVE_HINT = ' To keep the name, archive the horse on its page instead.';

interface DeleteStableItemButtonProps {
  kind: StableItemKind;
  item: StableItem;
  onDeleted: () => void;
}

function describeUsage({ rideCount, lessonCount }: StableItemUsage, { formatCount }: Formatter): string {
  const counts = [
    ...(rideCount > 0 ? [formatCount(rideCount, 'ride')] : []),
    ...(lessonCount > 0 ? [formatCount(lessonCount, 'lesson')] : []),
  ];
  if (counts.length === 0) return 'No rides or lessons are affected.';
  return `${counts.join(' and ')} will be kept, and will show “(deleted)” instead of the name.`;
}

export function DeleteStableItemButton({ kind, item, onDeleted }: DeleteStableItemButtonProps): ReactNode {
  const { stable } = useServices();
  const formatter = useFormatter();
  const [usage, setUsage] = useState<StableItemUsage | null>(null);
  const loadUsage = useAction(() => stable.getItemUsage(kind, item.id), {
    onSuccess: (result) => setUsage(result),
  });
  const deleteItem = useAction(() => stable.deleteItem(kind, item.id), { onSuccess: onDeleted });

  function closeConfirmation(): void {
    setUsage(null);
    deleteItem.clearResult();
  }

  return (
    <>
      {loadUsage.error && <Banner tone="error" message={DELETE_FAILURE_MESSAGE} />}
      <Button label={`Delete ${kind}`} variant="destructive" onPress={() => loadUsage.runAction()} />
      {usage && !deleteItem.isSuccess && (
        <ConfirmSheet
          isOpen
          title={`Delete ${item.name}?`}
          message={`${describeUsage(usage, formatter)} This can’t be undone.${kind === 'horse' && usage.rideCount > 0 ? ARCHIVE_HINT : ''}`}
          confirmLabel="Delete"
          isDestructive
          isBusy={deleteItem.isPending}
          error={deleteItem.error && DELETE_FAILURE_MESSAGE}
          onConfirm={() => deleteItem.runAction()}
          onCancel={closeConfirmation}
        />
      )}
    </>
  );
}
