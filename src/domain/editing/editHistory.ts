import { areEditsEqual, type RideEdits } from './rideEdits';

export interface EditHistory {
  edits: RideEdits;
  undoStack: readonly RideEdits[];
  /** Consecutive changes with this key, such as the frames of one drag, are one undo step. */
  groupKey: string | null;
}

export function createEditHistory(edits: RideEdits): EditHistory {
  return { edits, undoStack: [], groupKey: null };
}

export function applyEdit(
  history: EditHistory,
  changes: Partial<RideEdits>,
  groupKey: string | null = null,
): EditHistory {
  const edits = { ...history.edits, ...changes };
  if (areEditsEqual(edits, history.edits)) return history;
  const isSameGroup = groupKey !== null && groupKey === history.groupKey;
  return {
    edits,
    groupKey,
    undoStack: isSameGroup ? history.undoStack : [...history.undoStack, history.edits],
  };
}

export function closeEditGroup(history: EditHistory): EditHistory {
  return { ...history, groupKey: null };
}

export function undoEdit(history: EditHistory): EditHistory {
  const edits = history.undoStack[history.undoStack.length - 1];
  return edits ? { edits, undoStack: history.undoStack.slice(0, -1), groupKey: null } : history;
}
