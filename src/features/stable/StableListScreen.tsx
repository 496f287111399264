import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { getStableItems, type StableItemKind } from '@/domain/stable/stable';
import { IconButton } from '@/ui/controls/IconButton';
import { Banner } from '@/ui/feedback/Banner';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { StackScreen } from '@/ui/layout/StackScreen';

import { useServices } from '../common/AppEnvironment';
import { useStable } from '../common/baseQueries';
import { SAVE_FAILURE_MESSAGE } from '../common/feedback/failureMessages';
import { NotFoundScreen } from '../common/feedback/NotFoundScreen';
import { navigateBack } from '../common/navigateBack';
import { useAddStableItem } from '../common/pickers/useAddStableItem';
import { STABLE_LABELS } from '../common/stable/stableLabels';
import { useAction } from '../common/useAction';
import { DisciplineSuggestions } from './DisciplineSuggestions';
import { HorseList } from './HorseList';
import { useKindParameter } from './useKindParameter';

const EMPTY_MESSAGE_BY_KIND: Record<StableItemKind, string> = {
  horse: 'Add the horses you ride, and see how each one is coming on.',
  instructor: 'Add the people who teach you, and choose one for a lesson or a ride.',
  discipline: 'Add the kinds of riding you do, or tap a suggestion.',
};

export function StableListScreen(): ReactNode {
  const kind = useKindParameter();
  return kind ? <StableList kind={kind} /> : <NotFoundScreen />;
}

function StableList({ kind }: { kind: StableItemKind }): ReactNode {
  const services = useServices();
  const stable = useStable();
  const items = getStableItems(stable, kind);
  const openEditor = useAddStableItem(kind);
  const addSuggestion = useAction((name: string) => services.stable.addItem(kind, { name }));
  const addLabel = `Add ${kind}`;
  return (
    <StackScreen
      title={STABLE_LABELS[kind].plural}
      onBack={navigateBack}
      trailing={<IconButton icon={Plus} label={`Add new ${kind}`} onPress={openEditor} />}
      footer={addSuggestion.error && <Banner tone="error" message={SAVE_FAILURE_MESSAGE} />}
    >
      {items.length === 0 && (
        <EmptyState
          illustration={`${kind}s`}
          title={`No ${kind}s yet`}
          message={EMPTY_MESSAGE_BY_KIND[kind]}
          action={{ label: addLabel, icon: Plus, onPress: openEditor }}
        />
      )}
      {kind === 'horse' && <HorseList horses={stable.horses} />}
      {kind !== 'horse' && items.length > 0 && (
        <ListCard>
          {items.map(({ id, name }) => (
            <ListRow key={id} title={name} onPress={() => router.navigate(`/stable/${kind}/${id}`)} />
          ))}
        </ListCard>
      )}
      {kind === 'discipline' && <DisciplineSuggestions onSelect={addSuggestion.runAction} />}
    </StackScreen>
  );
}
