import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/ui/controls/Button';

export function DeleteAllSection(): ReactNode {
  return (
    <Button
      label="Delete all data"
      variant="destructive"
      onPress={() => router.navigate('/settings/delete-all')}
    />
  );
}
