import { DEFAULT_GAIT_THRESHOLDS, type GaitThresholds } from '../gait/gait';
import type { PendingLesson } from '../watch/watchRules';

export type DistanceUnit = 'km' | 'mi';
export type TemperatureUnit = 'celsius' | 'fahrenheit';

/** The phone's language and region preferences. */
export interface LocalePreferences {
  /** A BCP 47 tag such as `en-GB`. */
  languageTag: string;
  /** 0 is Sunday, as in `Date.getDay`. */
  firstWeekday: 0 | 1 | 2 | 3 | 4 | 5 | 6;
  uses24HourClock: boolean;
  distanceUnit: DistanceUnit;
  temperatureUnit: TemperatureUnit;
}

export interface Settings {
  distanceUnit: DistanceUnit;
  temperatureUnit: TemperatureUnit;
  thresholds: GaitThresholds;
  isLockEnabled: boolean;
  isPremium: boolean;
  isWatchLinked: boolean;
  pendingLesson: PendingLesson | null;
  lastBackupTimestampMs: number | null;
  isExactAlarmHintDismissed: boolean;
}

export function createDefaultSettings(locale: LocalePreferences): Settings {
  return {
    distanceUnit: locale.distanceUnit,
    temperatureUnit: locale.temperatureUnit,
    thresholds: DEFAULT_GAIT_THRESHOLDS,
    isLockEnabled: false,
    isPremium: false,
    isWatchLinked: false,
    pendingLesson: null,
    lastBackupTimestampMs: null,
    isExactAlarmHintDismissed: false,
  };
}
