import { selectSettings, upsertSettings } from '@/database/settingsRepository';
import { gaitThresholdsSchema } from '@/domain/gait/thresholdRules';
import { createDefaultSettings, type Settings } from '@/domain/settings/settings';

import type { ServiceContext } from './ServiceContext';

export class SettingsService {
  constructor(private readonly context: ServiceContext) {}

  async getSettings(): Promise<Settings> {
    const { database, localeSource } = this.context;
    return { ...createDefaultSettings(localeSource.getPreferences()), ...(await selectSettings(database)) };
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    if (changes.thresholds) gaitThresholdsSchema.parse(changes.thresholds);
    await upsertSettings(this.context.database, changes);
    this.context.changeNotifier.publishChange('settings');
  }
}
