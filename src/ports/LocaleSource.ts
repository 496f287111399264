import type { LocalePreferences } from '@/domain/settings/settings';

export interface LocaleSource {
  getPreferences(): LocalePreferences;
}
