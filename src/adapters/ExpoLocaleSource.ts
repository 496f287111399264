import { getCalendars, getLocales } from 'expo-localization';

import type { LocalePreferences } from '@/domain/settings/settings';
import type { LocaleSource } from '@/ports/LocaleSource';

/** expo-localization numbers the weekdays from 1, which is Sunday. */
const EXPO_MONDAY = 2;

export class ExpoLocaleSource implements LocaleSource {
  getPreferences(): LocalePreferences {
    const [{ languageTag, measurementSystem, temperatureUnit }] = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
      languageTag,
      firstWeekday: ((firstWeekday ?? EXPO_MONDAY) - 1) as LocalePreferences['firstWeekday'],
      uses24HourClock: uses24hourClock ?? true,
      distanceUnit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
      temperatureUnit: temperatureUnit ?? 'celsius',
    };
  }
}
