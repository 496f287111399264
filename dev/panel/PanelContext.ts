import { createContext, useContext } from 'react';

import type { Preview } from '../preview/createPreview';

interface PanelState {
  preview: Preview;
  isBusy: boolean;
  /** The value of the Minutes field, or `null` while it is invalid. */
  durationMs: number | null;
  minutesText: string;
  setMinutesText: (minutesText: string) => void;
  /** Keeps the panel busy while `action` runs, and shows its error. */
  runAction: (action: () => unknown) => void;
}

export const PanelContext = createContext<PanelState | null>(null);

/** The caller renders again after each action and four times a second, so it can read fakes directly. */
export function usePanel(): PanelState {
  const state = useContext(PanelContext);
  if (!state) throw new Error('usePanel must be called inside ControlPanel');
  return state;
}
