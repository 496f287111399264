import type { LocalePreferences } from '@/domain/settings/settings';
import type { LocaleSource } from '@/ports/LocaleSource';

export class FakeLocaleSource implements LocaleSource {
  preferences: LocalePreferences = {
    languageTag: 'en-GB',
    firstWeekday: 1,
    uses24HourClock: true,
    distanceUnit: 'km',
    temperatureUnit: 'celsius',
  };

  getPreferences(): LocalePreferences {
    return this.preferences;
  }
}
