import { useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  backdrop: '#D9D5C9',
  bezel: '#1B1A18',
  panel: '#F7F4EE',
  control: '#E9E4D9',
  text: '#1C1A17',
  secondaryText: '#5F5A52',
  selection: '#1F4D3A',
  selectionText: '#FFFFFF',
  error: '#B3261E',
};

type PreviewColors = typeof LIGHT_COLORS;

const DARK_COLORS: PreviewColors = {
  backdrop: '#2B2924',
  bezel: '#050505',
  panel: '#1E1C19',
  control: '#35322C',
  text: '#F3EFE7',
  secondaryText: '#B0AA9F',
  selection: '#8FD1AE',
  selectionText: '#14130F',
  error: '#FFB4AB',
};

/** The colors of the frame and the panel, which render outside the app's theme. */
export function usePreviewColors(): PreviewColors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
