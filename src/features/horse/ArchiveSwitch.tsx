import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import type { Horse } from '@/domain/stable/stable';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { Banner } from '@/ui/feedback/Banner';
import { ListCard } from '@/ui/layout/Card';

import { useServices } from '../common/AppEnvironment';
import { SAVE_FAILURE_MESSAGE } from '../common/feedback/failureMessages';
import { useAction } from '../common/useAction';

export function ArchiveSwitch({ horse }: { horse: Horse }): ReactNode {
  const { stable } = useServices();
  const setArchived = useAction((isArchived: boolean) => stable.setHorseArchived(horse.id, isArchived));
  return (
    <>
      {setArchived.error && <Banner tone="error" message={SAVE_FAILURE_MESSAGE} />}
      <ListCard>
        <SwitchRow
          icon={Archive}
          title="Archive"
          subtitle="Not offered for new rides. Old rides keep the name."
          value={horse.isArchived}
          onChange={setArchived.runAction}
        />
      </ListCard>
    </>
  );
}
