import type { ReactNode } from 'react';

import { SwitchRow } from '@/ui/controls/SwitchRow';
import { ListCard } from '@/ui/layout/Card';

interface RememberSwitchProps {
  horseName: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function RememberSwitch({ horseName, value, onChange }: RememberSwitchProps): ReactNode {
  return (
    <ListCard>
      <SwitchRow
        title={`Remember for ${horseName}`}
        subtitle="Later rides use these speeds"
        value={value}
        onChange={onChange}
      />
    </ListCard>
  );
}
