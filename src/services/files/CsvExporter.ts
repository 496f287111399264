import { selectRidesWithWeather } from '@/database/rides/rideTableRepository';
import { selectStable } from '@/database/stableRepository';
import { formatCsv } from '@/domain/csv/formatCsv';
import { createRideTable } from '@/domain/csv/rideTable';
import { FILE_TYPES } from '@/ports/FileExchange';

import type { ServiceContext } from '../ServiceContext';
import type { SettingsService } from '../SettingsService';
import { createExportFileName } from './createExportFileName';

export class CsvExporter {
  constructor(
    private readonly context: ServiceContext,
    private readonly settings: SettingsService,
  ) {}

  /** Opens the share sheet with every finished ride, in the rider's units. */
  async shareRides(): Promise<void> {
    const { clock, database, fileExchange, localeSource } = this.context;
    const table = createRideTable(
      await selectRidesWithWeather(database),
      await selectStable(database),
      await this.settings.getSettings(),
    );
    const text = formatCsv(table, localeSource.getPreferences().languageTag);
    await fileExchange.shareText(createExportFileName(clock, 'csv'), FILE_TYPES.csv, text);
  }
}
