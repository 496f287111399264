import type { ComponentType, PropsWithChildren } from 'react';
import type { View } from 'react-native';

import type { Coordinate, RouteChunk, RouteLine } from '@/domain/track/track';

export type MapProvider = 'google' | 'apple';

export interface NativeMapProps {
  provider: MapProvider;
  chunks: readonly RouteChunk[];
  /** Drawn over the route, which is then dimmed. */
  highlightedLines?: readonly RouteLine[];
  markerCoordinate?: Coordinate | null;
  /** Lets the rider pan and zoom. Otherwise the camera keeps the whole route in view. */
  isInteractive: boolean;
  /** Points at each edge that overlaid controls cover. */
  padding: { top: number; right: number; bottom: number; left: number };
  /** Called when the map can be shown. A refused key or a missing network never calls it. */
  onLoad: () => void;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** Read and written in the phone's time zone. */
  value: Date;
  /** `value` in the rider's locale, for platforms that show a button in front of a dialog. */
  valueText: string;
  accessibilityLabel: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

/** Components that need native code. Each entry point hands in its own set. */
export interface NativeViews {
  /** `providers` is in order of preference. `null` when this build can show no map. */
  map: { providers: readonly MapProvider[]; MapView: ComponentType<NativeMapProps> } | null;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** Provides the window's size and insets to `react-native-safe-area-context`. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  /** Renders a mounted view at the screen's density, and resolves to the URI of a temporary PNG image. */
  captureView: (view: View) => Promise<string>;
}
