import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';

import type { StableItem, StableItemKind } from '@/domain/stable/stable';
import { foldText } from '@/domain/text/foldText';
import { TextField } from '@/ui/controls/TextField';
import { Icon } from '@/ui/icons/Icon';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Sheet } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';

import { StableHorseAvatar } from '../stable/StableHorseAvatar';
import { STABLE_LABELS } from '../stable/stableLabels';

interface StableItemSheetProps {
  kind: StableItemKind;
  items: readonly StableItem[];
  selectedId: string | null;
  onSelect: (id: string) => void;
  onClose: () => void;
}

/** The whole of a list that is too long for its picker, with a search field. */
export function StableItemSheet({
  kind,
  items,
  selectedId,
  onSelect,
  onClose,
}: StableItemSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matchingItems = items.filter((item) => foldText(item.name).includes(foldText(searchText)));
  return (
    <Sheet isOpen title={STABLE_LABELS[kind].plural} onClose={onClose}>
      <TextField
        label="Search by name"
        placeholder="Search by name"
        isLabelHidden
        icon={Search}
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      {matchingItems.length === 0 ? (
        <Text color="textSecondary">No {kind} has that name. Try fewer letters.</Text>
      ) : (
        <ListCard>
          {matchingItems.map((item) => (
            <ListRow
              key={item.id}
              role="radio"
              aria-checked={item.id === selectedId}
              title={item.name}
              leading={kind === 'horse' && <StableHorseAvatar horseId={item.id} />}
              trailing={item.id === selectedId && <Icon icon={Check} color="accent" />}
              onPress={() => onSelect(item.id)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
