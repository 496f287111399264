import { useLocalSearchParams } from 'expo-router';

import { STABLE_ITEM_KINDS, type StableItemKind } from '@/domain/stable/stable';

/** The route's `kind` segment, or `undefined` when a link holds an unknown one. */
export function useKindParameter(): StableItemKind | undefined {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  return STABLE_ITEM_KINDS.find((knownKind) => knownKind === kind);
}
