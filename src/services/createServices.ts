import { createDatabase } from '@/database/createDatabase';
import type { Adapters } from '@/ports/Adapters';

import { AppLock } from './AppLock';
import { BackupService } from './backup/BackupService';
import { RestoreService } from './backup/RestoreService';
import { ChangeNotifier } from './ChangeNotifier';
import { applyTimeout } from './concurrency/applyTimeout';
import { DataEraser } from './DataEraser';
import { CsvExporter } from './files/CsvExporter';
import { GpxImporter } from './gpx/GpxImporter';
import { RideExporter } from './gpx/RideExporter';
import { LessonScheduler } from './lessons/LessonScheduler';
import { LessonService } from './lessons/LessonService';
import { RideRecorder } from './recorder/RideRecorder';
import { DiaryService } from './rides/DiaryService';
import { PastRideService } from './rides/PastRideService';
import { RideEditor } from './rides/RideEditor';
import { RideService } from './rides/RideService';
import type { ServiceContext } from './ServiceContext';
import { SettingsService } from './SettingsService';
import { StableService } from './StableService';
import { StatsService } from './StatsService';
import { PremiumService } from './watch/PremiumService';
import { WatchService } from './watch/WatchService';

/** Covers opening the file only. A migration may take longer. */
const OPEN_CONNECTION_TIMEOUT_MS = 30_000;

export interface Services {
  appLock: AppLock;
  backup: BackupService;
  context: ServiceContext;
  csvExporter: CsvExporter;
  dataEraser: DataEraser;
  diary: DiaryService;
  gpxImporter: GpxImporter;
  pastRides: PastRideService;
  lessons: LessonService;
  lessonScheduler: LessonScheduler;
  premium: PremiumService;
  recorder: RideRecorder;
  restore: RestoreService;
  rideEditor: RideEditor;
  rideExporter: RideExporter;
  rides: RideService;
  settings: SettingsService;
  stable: StableService;
  stats: StatsService;
  watch: WatchService;
}

/** Performs no I/O: the first query opens the database. */
export function createServices(adapters: Adapters): Services {
  const { clock, sqliteDriver } = adapters;
  const context: ServiceContext = {
    ...adapters,
    database: createDatabase({
      openConnection: () => applyTimeout(sqliteDriver.openConnection(), OPEN_CONNECTION_TIMEOUT_MS, clock),
    }),
    changeNotifier: new ChangeNotifier(),
  };
  const settings = new SettingsService(context);
  const appLock = new AppLock(context, settings);
  const recorder = new RideRecorder(context, settings);
  const lessonScheduler = new LessonScheduler(context);
  const rides = new RideService(context);
  return {
    appLock,
    backup: new BackupService(context, settings),
    context,
    csvExporter: new CsvExporter(context, settings),
    dataEraser: new DataEraser(context, lessonScheduler),
    diary: new DiaryService(context, rides),
    gpxImporter: new GpxImporter(context, settings),
    pastRides: new PastRideService(context),
    lessons: new LessonService(context, lessonScheduler),
    lessonScheduler,
    premium: new PremiumService(context, settings),
    recorder,
    restore: new RestoreService(context),
    rideEditor: new RideEditor(context),
    rideExporter: new RideExporter(context),
    rides,
    settings,
    stable: new StableService(context),
    stats: new StatsService(context),
    watch: new WatchService(context, settings, recorder),
  };
}
