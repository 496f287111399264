import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getStableItems, type StableItemKind } from '@/domain/stable/stable';

import { useServices } from '../AppEnvironment';
import { useStable } from '../baseQueries';

/**
 * Returns a function that opens the editor for a new item. The id is generated here, so the caller learns
 * that the item was saved when that id appears in the list.
 */
export function useAddStableItem(kind: StableItemKind, onAdded?: (id: string) => void): () => void {
  const { idGenerator } = useServices().context;
  const [newItemId, setNewItemId] = useState<string | null>(null);
  const usedIdRef = useRef<string | null>(null);
  const isSaved = getStableItems(useStable(), kind).some((item) => item.id === newItemId);

  const reportAdded = useEffectEvent((id: string) => {
    // Reusing the id after its item is deleted would give the next item the deleted one's rides.
    usedIdRef.current = id;
    onAdded?.(id);
  });
  useEffect(() => {
    if (isSaved && newItemId !== null) reportAdded(newItemId);
  }, [isSaved, newItemId]);

  return function openEditor() {
    // An unused id is kept, so that a double tap navigates to the same route twice and opens one editor.
    const id = newItemId === null || newItemId === usedIdRef.current ? idGenerator.generateId() : newItemId;
    setNewItemId(id);
    router.navigate(`/stable/${kind}/${id}`);
  };
}
