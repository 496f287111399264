import { initialWindowMetrics, type Metrics } from 'react-native-safe-area-context';

export interface PhoneLayout {
  /** False when the phone's screen fills the window. */
  isFramed: boolean;
  /** False on a real phone, which draws its own status bar and home bar. */
  hasSimulatedSystemBars: boolean;
  metrics: Metrics;
}

export const BEZEL_WIDTH = 10;

const SCREEN_WIDTH = 390;
const MAX_SCREEN_HEIGHT = 844;
const FRAME_MARGIN = 10;
const MIN_FRAMED_WINDOW_WIDTH = 860;
/** Phones this short have a home button and a low status bar. */
const MAX_HOME_BUTTON_SCREEN_HEIGHT = 667;

const HOME_BAR_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

export function getPhoneLayout(windowWidth: number, windowHeight: number): PhoneLayout {
  if (initialWindowMetrics)
    return { isFramed: false, hasSimulatedSystemBars: false, metrics: initialWindowMetrics };

  const isFramed = windowWidth >= MIN_FRAMED_WINDOW_WIDTH;
  const width = isFramed ? SCREEN_WIDTH : windowWidth;
  const height = isFramed
    ? Math.min(MAX_SCREEN_HEIGHT, windowHeight - 2 * (BEZEL_WIDTH + FRAME_MARGIN))
    : windowHeight;
  const insets = height > MAX_HOME_BUTTON_SCREEN_HEIGHT ? HOME_BAR_INSETS : HOME_BUTTON_INSETS;
  return {
    isFramed,
    hasSimulatedSystemBars: true,
    metrics: { frame: { x: 0, y: 0, width, height }, insets },
  };
}
