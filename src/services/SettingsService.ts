import { selectSettings, upsertSettings } from '@/database/settingsRepository';
import { selectHorseThresholds } from '@/database/stableRepository';
import type { GaitThresholds } from '@/domain/gait/gait';
import { gaitThresholdsSchema } from '@/domain/gait/thresholdRules';
import { createDefaultSettings, type Settings } from '@/domain/settings/settings';

import type { ServiceContext } from './ServiceContext';

export class SettingsService {
  constructor(private readonly context: ServiceContext) {}

  async getSettings(): Promise<Settings> {
    const { database, localeSource } = this.context;
    return { ...createDefaultSettings(localeSource.getPreferences()), ...(await selectSettings(database)) };
  }

  /** The thresholds that a new ride starts with: the horse's own, or else those from Settings. */
  async getRideThresholds(horseId: string | null): Promise<GaitThresholds> {
    const horseThresholds =
      horseId === null ? null : await selectHorseThresholds(this.context.database, horseId);
    return horseThresholds ?? (await this.getSettings()).thresholds;
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    if (changes.thresholds) gaitThresholdsSchema.parse(changes.thresholds);
    await upsertSettings(this.context.database, changes);
    this.context.changeNotifier.publishChange('settings');
  }
}
