import type { Generated } from 'kysely';

import type { Gait, GaitThresholds, SegmentGait } from '@/domain/gait/gait';
import type { RideDiary, RideSource, RideState, SegmentOrigin } from '@/domain/ride/ride';
import type { StableSelection } from '@/domain/stable/stable';
import type { TimeRange } from '@/domain/time/duration';
import type { LocalDate } from '@/domain/time/localDate';
import type { Weather } from '@/domain/weather/weather';

export type SqliteBoolean = 0 | 1;

interface StableItemColumns {
  id: string;
  name: string;
  /** `name` after `foldText`. Unique in its table. */
  nameKey: string;
  createdAtMs: number;
}

export interface HorsesTable extends StableItemColumns {
  breed: string | null;
  coatColor: string | null;
  notes: string | null;
  isArchived: Generated<SqliteBoolean>;
  haltMaxSpeedMps: number | null;
  walkMaxSpeedMps: number | null;
  trotMaxSpeedMps: number | null;
}

export interface LessonsTable extends StableSelection {
  id: string;
  startTimestampMs: number;
  durationMin: number;
  reminderMin: number;
  isCalendarEnabled: SqliteBoolean;
  notes: string | null;
  /** Shared by the occurrences of a repeating lesson. */
  seriesId: string | null;
  repeatIntervalWeeks: number | null;
}

/** Has no foreign key: a row outlives its lesson until the event is removed from the phone's calendar. */
interface CalendarEventsTable {
  lessonId: string;
  /** `null` from just before the calendar write until its result is stored. */
  eventId: string | null;
  startTimestampMs: number;
  contentHash: string | null;
}

export type GaitTotalColumn = `${SegmentGait}DurationSec` | `${SegmentGait}DistanceM`;
type GaitTotalColumns = Record<GaitTotalColumn, Generated<number>>;

export interface RidesTable extends StableSelection, GaitThresholds, GaitTotalColumns, RideDiary {
  /** The compact key that child tables refer to. It is local to one database; `id` is global. */
  rideKey: Generated<number>;
  id: string;
  state: RideState;
  source: RideSource;
  isIndoor: SqliteBoolean;
  /** The untrimmed time range. */
  recordingStartTimestampMs: number;
  recordingEndTimestampMs: number | null;
  /** The trim bounds. They equal the recording range on an untrimmed ride. */
  startTimestampMs: number;
  endTimestampMs: number | null;
  utcOffsetMin: number;
  localDate: LocalDate;
  lessonId: string | null;
  /** The thresholds before the first edit, which a reset restores. `null` on an unedited ride. */
  originalHaltMaxSpeedMps: number | null;
  originalWalkMaxSpeedMps: number | null;
  originalTrotMaxSpeedMps: number | null;
  /** A longer interval between fixes is an `unknown` segment. */
  maxGapMs: number;
  hasTrack: Generated<SqliteBoolean>;
  isTrimDismissed: Generated<SqliteBoolean>;
  rideDurationSec: Generated<number>;
  distanceM: Generated<number>;
  transitionCount: Generated<number>;
  longestTrotSec: Generated<number>;
  longestCanterSec: Generated<number>;
  topSpeedMps: Generated<number>;
  averageHeartRateBpm: number | null;
  maxHeartRateBpm: number | null;
  energyKcal: number | null;
  /** `notes` and `nextRideGoal` folded for search, since SQLite folds ASCII only. */
  searchText: Generated<string>;
}

/** Recorder state that must survive a restart. The table has at most one row, so at most one ride is open. */
interface OpenRideTable {
  singletonKey: Generated<1>;
  rideKey: number;
  /** Added to the phone's time after its clock jumped. */
  clockOffsetMs: Generated<number>;
  /** Added to fix timestamps when the receiver's date is wrong. */
  fixOffsetMs: Generated<number>;
  weatherAttemptTimestampMs: number | null;
  haltReminderTimestampMs: number | null;
}

/** Scaled integers take about half the space of REAL columns. */
export interface TrackPointsTable {
  rideKey: number;
  timestampMs: number;
  latitudeE7: number;
  longitudeE7: number;
  accuracyDm: number | null;
  speedCmps: number | null;
  /** An index into `GAITS`. */
  gaitCode: number | null;
  isManual: Generated<SqliteBoolean>;
}

export interface Schema {
  settings: { name: string; valueJson: string };
  /** Has a row from the commit of "Delete all data" until the deleted content has left the files. */
  pendingDeletion: { singletonKey: number };
  horses: HorsesTable;
  horsePhotos: { horseId: string; jpegBase64: string };
  instructors: StableItemColumns & { notes: string | null };
  disciplines: StableItemColumns;
  lessons: LessonsTable;
  calendarEvents: CalendarEventsTable;
  rides: RidesTable;
  openRide: OpenRideTable;
  trackPoints: TrackPointsTable;
  ridePauses: { rideKey: number; startTimestampMs: number; endTimestampMs: number | null };
  gaitButtonPresses: { rideKey: number; timestampMs: number; button: Gait | 'auto' };
  gaitRelabels: TimeRange & { rideKey: number; gait: Gait };
  gaitSegments: TimeRange & { rideKey: number; gait: SegmentGait; distanceM: number; origin: SegmentOrigin };
  routeThumbnails: { rideKey: number; linesJson: string };
  heartRateSamples: { rideKey: number; timestampMs: number; heartRateBpm: number };
  weatherSnapshots: Weather & { rideKey: number };
  watchMessages: { messageId: string; receivedAtMs: number };
}
