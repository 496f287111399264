import { createDatabase } from '@/database/createDatabase';
import type { Adapters } from '@/ports/Adapters';

import { ChangeNotifier } from './ChangeNotifier';
import { RideRecorder } from './recorder/RideRecorder';
import { RideService } from './RideService';
import type { ServiceContext } from './ServiceContext';
import { SettingsService } from './SettingsService';
import { StableService } from './StableService';

export interface Services {
  context: ServiceContext;
  recorder: RideRecorder;
  rides: RideService;
  settings: SettingsService;
  stable: StableService;
}

/** Performs no I/O: the first query opens the database. */
export function createServices(adapters: Adapters): Services {
  const context: ServiceContext = {
    ...adapters,
    database: createDatabase(adapters.sqliteDriver),
    changeNotifier: new ChangeNotifier(),
  };
  const settings = new SettingsService(context);
  const stable = new StableService(context);
  const recorder = new RideRecorder(context, settings);
  const rides = new RideService(context);
  return { context, recorder, rides, settings, stable };
}
