import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { getStableItems, type StableItemKind } from '@/domain/stable/stable';
import { Icon } from '@/ui/icons/Icon';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Sheet } from '@/ui/sheet/Sheet';

import { useStable } from '../common/baseQueries';
import { StableHorseAvatar } from '../common/stable/StableHorseAvatar';

/** `undefined` matches any ride, and `null` the rides for which none was chosen. */
type FilterValue = string | null | undefined;

interface RideFilterSheetProps {
  kind: StableItemKind;
  selectedId: FilterValue;
  onSelect: (itemId: FilterValue) => void;
  onClose: () => void;
}

/** Includes archived horses, since their rides remain. */
export function RideFilterSheet({ kind, selectedId, onSelect, onClose }: RideFilterSheetProps): ReactNode {
  const options = [
    { id: undefined, name: `Any ${kind}` },
    ...getStableItems(useStable(), kind),
    { id: null, name: `No ${kind}` },
  ];
  return (
    <Sheet isOpen title={`Filter by ${kind}`} onClose={onClose}>
      <ListCard>
        {options.map(({ id, name }) => (
          <ListRow
            key={String(id)}
            role="radio"
            aria-checked={id === selectedId}
            title={name}
            leading={kind === 'horse' && <StableHorseAvatar horseId={id ?? null} />}
            trailing={id === selectedId && <Icon icon={Check} color="accent" />}
            onPress={() => onSelect(id)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
