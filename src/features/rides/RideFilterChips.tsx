import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import type { RideFilter } from '@/domain/ride/rideList';
import { getItemName, getStableItems, type StableItemKind } from '@/domain/stable/stable';
import { ChipGroup } from '@/ui/controls/Chip';
import { useFormatter } from '@/ui/format/FormatterProvider';

import { useStable } from '../common/baseQueries';
import { STABLE_LABELS } from '../common/stable/stableLabels';
import { describeDateRange } from './describeDateRange';
import { FilterChip } from './FilterChip';
import { RideFilterSheet } from './RideFilterSheet';

const FILTER_KINDS = ['horse', 'discipline', 'instructor'] as const;

interface RideFilterChipsProps {
  filter: RideFilter;
  onChange: (filter: RideFilter) => void;
}

export function RideFilterChips({ filter, onChange }: RideFilterChipsProps): ReactNode {
  const stable = useStable();
  const dateRangeText = describeDateRange(filter, useFormatter());
  const [openKind, setOpenKind] = useState<StableItemKind | null>(null);

  function openSheet(kind: StableItemKind): void {
    Keyboard.dismiss();
    setOpenKind(kind);
  }

  function selectItem(kind: StableItemKind, itemId: string | null | undefined): void {
    setOpenKind(null);
    onChange({ ...filter, [`${kind}Id`]: itemId });
  }

  return (
    <View>
      <ChipGroup label="Filters">
        {FILTER_KINDS.map((kind) => {
          const itemId = filter[`${kind}Id`];
          const itemName =
            itemId === undefined ? null : (getItemName(getStableItems(stable, kind), itemId) ?? `No ${kind}`);
          return (
            <FilterChip
              key={kind}
              label={itemName ?? STABLE_LABELS[kind].singular}
              accessibilityLabel={`Filter by ${kind}, ${itemName ?? 'any'}`}
              isActive={itemName !== null}
              icon={ChevronDown}
              onPress={() => openSheet(kind)}
            />
          );
        })}
        {dateRangeText !== null && (
          <FilterChip
            label={dateRangeText}
            accessibilityLabel={`Remove the date filter, ${dateRangeText}`}
            isActive
            icon={X}
            onPress={() => onChange({ ...filter, startDate: undefined, endDate: undefined })}
          />
        )}
      </ChipGroup>
      {openKind && (
        <RideFilterSheet
          kind={openKind}
          selectedId={filter[`${openKind}Id`]}
          onSelect={(itemId) => selectItem(openKind, itemId)}
          onClose={() => setOpenKind(null)}
        />
      )}
    </View>
  );
}
