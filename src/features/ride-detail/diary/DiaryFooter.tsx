import type { ReactNode } from 'react';

import { Button } from '@/ui/controls/Button';

import { useServices } from '../../common/AppEnvironment';
import { useAction } from '../../common/useAction';
import { DiarySaveBanner } from './DiarySaveBanner';

/** The Done button. It calls `onDone` once the diary is stored, and otherwise says that saving failed. */
export function DiaryFooter({ rideId, onDone }: { rideId: string; onDone: () => void }): ReactNode {
  const { diary } = useServices();
  const save = useAction(() => diary.saveDrafts(), {
    onSuccess: () => {
      if (!diary.drafts.getSnapshot().has(rideId)) onDone();
    },
  });
  return (
    <>
      <DiarySaveBanner rideId={rideId} />
      <Button label="Done" isBusy={save.isPending} onPress={() => save.runAction()} />
    </>
  );
}
