import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ComponentProps, type ReactNode } from 'react';

import type { SeriesScope } from '@/domain/lesson/lesson';
import { Icon } from '@/ui/icons/Icon';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';

const SCOPE_OPTIONS: readonly { value: SeriesScope; title: string }[] = [
  { value: 'single', title: 'This lesson only' },
  { value: 'following', title: 'This and following lessons' },
];

type SeriesScopeSheetProps = Omit<ComponentProps<typeof ConfirmSheet>, 'isOpen' | 'onConfirm'> & {
  onConfirm: (scope: SeriesScope) => void;
};

/** A confirmation that also asks which occurrences of a repeating lesson it applies to. */
export function SeriesScopeSheet({ onConfirm, ...sheetProps }: SeriesScopeSheetProps): ReactNode {
  const [scope, setScope] = useState<SeriesScope>('single');
  return (
    <ConfirmSheet {...sheetProps} isOpen onConfirm={() => onConfirm(scope)}>
      <ListCard>
        {SCOPE_OPTIONS.map(({ value, title }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === scope}
            title={title}
            trailing={
              <Icon
                icon={value === scope ? CircleCheck : Circle}
                color={value === scope ? 'accent' : 'borderStrong'}
              />
            }
            onPress={() => setScope(value)}
          />
        ))}
      </ListCard>
    </ConfirmSheet>
  );
}
