import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { getItemName, getStableItems, type StableItem, type StableItemKind } from '@/domain/stable/stable';
import { Chip, ChipGroup } from '@/ui/controls/Chip';
import { Icon } from '@/ui/icons/Icon';
import { Section } from '@/ui/layout/Section';

import { useStable } from '../baseQueries';
import { StableHorseAvatar } from '../stable/StableHorseAvatar';
import { STABLE_LABELS } from '../stable/stableLabels';
import { HORSE_OPTION_AVATAR_SIZE, HorseOption } from './HorseOption';
import { StableItemSheet } from './StableItemSheet';
import { useAddStableItem } from './useAddStableItem';

/** A longer list shows one item fewer than this, and an option that opens all of it. */
const MAX_INLINE_ITEM_COUNT = 7;

interface StableItemPickerProps {
  kind: StableItemKind;
  selectedId: string | null;
  onChange: (id: string | null) => void;
}

/** `extraId` comes first unless it is included anyway. Its item is archived, deleted or late in a long list. */
function getInlineIds(items: readonly StableItem[], extraId: string | null): string[] {
  const inlineCount = items.length > MAX_INLINE_ITEM_COUNT ? MAX_INLINE_ITEM_COUNT - 1 : items.length;
  const ids = items.slice(0, inlineCount).map((item) => item.id);
  if (extraId === null || ids.includes(extraId)) return ids;
  return [extraId, ...ids.slice(0, inlineCount < items.length ? -1 : undefined)];
}

/** An optional choice from one list. Pressing the selected item clears the choice. */
export function StableItemPicker({ kind, selectedId, onChange }: StableItemPickerProps): ReactNode {
  const stable = useStable();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The first option stays after a press, so that no option moves and the press can be undone.
  const [retainedId, setRetainedId] = useState<string | null>(null);
  const openEditor = useAddStableItem(kind, onChange);

  const allItems = getStableItems(stable, kind);
  const offeredItems = kind === 'horse' ? stable.horses.filter((horse) => !horse.isArchived) : allItems;
  const retainedIds = getInlineIds(offeredItems, retainedId);
  const inlineIds =
    selectedId === null || retainedIds.includes(selectedId)
      ? retainedIds
      : getInlineIds(offeredItems, selectedId);
  const itemOptions = inlineIds.map((id) => ({
    id,
    label: getItemName(allItems, id) ?? '',
    isSelected: id === selectedId,
    onPress: () => toggleItem(id),
  }));
  const showAllOption = {
    label: `All ${offeredItems.length}`,
    accessibilityLabel: `All ${offeredItems.length} ${kind}s`,
    icon: Ellipsis,
    onPress: () => setIsSheetOpen(true),
  };
  const addOption = {
    label: 'Add new',
    accessibilityLabel: `Add new ${kind}`,
    icon: Plus,
    onPress: openEditor,
  };
  const actionOptions =
    offeredItems.length > MAX_INLINE_ITEM_COUNT ? [showAllOption, addOption] : [addOption];

  function toggleItem(id: string): void {
    setRetainedId(inlineIds[0] ?? null);
    onChange(id === selectedId ? null : id);
  }

  function selectFromSheet(id: string): void {
    setIsSheetOpen(false);
    onChange(id);
  }

  return (
    <Section label={STABLE_LABELS[kind].singular}>
      {kind === 'horse' ? (
        <ChipGroup label={STABLE_LABELS[kind].singular}>
          {itemOptions.map(({ id, ...option }) => (
            <HorseOption key={id} {...option}>
              <StableHorseAvatar horseId={id} size={HORSE_OPTION_AVATAR_SIZE} />
            </HorseOption>
          ))}
          {actionOptions.map(({ icon, ...option }) => (
            <HorseOption key={option.label} {...option}>
              <Icon icon={icon} color="textSecondary" />
            </HorseOption>
          ))}
        </ChipGroup>
      ) : (
        <ChipGroup label={STABLE_LABELS[kind].singular}>
          {itemOptions.map(({ id, ...option }) => (
            <Chip key={id} {...option} />
          ))}
          {actionOptions.map((option) => (
            <Chip key={option.label} {...option} />
          ))}
        </ChipGroup>
      )}
      {isSheetOpen && (
        <StableItemSheet
          kind={kind}
          items={offeredItems}
          selectedId={selectedId}
          onSelect={selectFromSheet}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
