import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useServices } from '../common/AppEnvironment';
import { createStableQuery } from '../common/baseQueries';

export function HomeScreen(): ReactNode {
  const { data, status } = useQuery(createStableQuery(useServices()));
  return <Text>{data ? `${data.horses.length} horses` : status}</Text>;
}
