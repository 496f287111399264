/**
 * horseId, instructorId and disciplineId have no foreign key: deleting an item erases its row, and the id
 * that remains on a ride or lesson distinguishes "(deleted)" from none chosen.
 */
export const INITIAL_SCHEMA_SQL = `
CREATE TABLE settings (
  name TEXT PRIMARY KEY,
  valueJson TEXT NOT NULL
) STRICT;

CREATE TABLE pendingDeletion (
  singletonKey INTEGER PRIMARY KEY CHECK (singletonKey = 1)
) STRICT;

CREATE TABLE horses (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  breed TEXT,
  coatColor TEXT,
  notes TEXT,
  isArchived INTEGER NOT NULL DEFAULT 0,
  haltMaxSpeedMps REAL,
  walkMaxSpeedMps REAL,
  trotMaxSpeedMps REAL,
  createdAtMs INTEGER NOT NULL
) STRICT;

CREATE TABLE horsePhotos (
  horseId TEXT PRIMARY KEY REFERENCES horses (id) ON DELETE CASCADE,
  jpegBase64 TEXT NOT NULL
) STRICT;

CREATE TABLE instructors (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  notes TEXT,
  createdAtMs INTEGER NOT NULL
) STRICT;

CREATE TABLE disciplines (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  createdAtMs INTEGER NOT NULL
) STRICT;

CREATE TABLE lessons (
  id TEXT PRIMARY KEY,
  startTimestampMs INTEGER NOT NULL,
  durationMin INTEGER NOT NULL CHECK (durationMin BETWEEN 15 AND 240),
  horseId TEXT,
  instructorId TEXT,
  disciplineId TEXT,
  reminderMin INTEGER NOT NULL CHECK (reminderMin IN (0, 15, 30, 60, 120)),
  isCalendarEnabled INTEGER NOT NULL,
  notes TEXT,
  seriesId TEXT,
  repeatIntervalWeeks INTEGER
) STRICT;
CREATE INDEX lessonsByStart ON lessons (startTimestampMs);

CREATE TABLE calendarEvents (
  lessonId TEXT PRIMARY KEY,
  eventId TEXT,
  startTimestampMs INTEGER NOT NULL,
  contentHash TEXT
) STRICT;

CREATE TABLE rides (
  rideKey INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'finished')),
  source TEXT NOT NULL CHECK (source IN ('recorded', 'manual', 'imported')),
  isIndoor INTEGER NOT NULL,
  recordingStartTimestampMs INTEGER NOT NULL,
  recordingEndTimestampMs INTEGER,
  startTimestampMs INTEGER NOT NULL,
  endTimestampMs INTEGER,
  utcOffsetMin INTEGER NOT NULL,
  localDate TEXT NOT NULL,
  horseId TEXT,
  instructorId TEXT,
  disciplineId TEXT,
  lessonId TEXT REFERENCES lessons (id) ON DELETE SET NULL,
  haltMaxSpeedMps REAL NOT NULL,
  walkMaxSpeedMps REAL NOT NULL,
  trotMaxSpeedMps REAL NOT NULL,
  originalHaltMaxSpeedMps REAL,
  originalWalkMaxSpeedMps REAL,
  originalTrotMaxSpeedMps REAL,
  maxGapMs INTEGER NOT NULL,
  hasTrack INTEGER NOT NULL DEFAULT 0,
  isTrimDismissed INTEGER NOT NULL DEFAULT 0,
  rideDurationSec REAL NOT NULL DEFAULT 0,
  distanceM REAL NOT NULL DEFAULT 0,
  haltDurationSec REAL NOT NULL DEFAULT 0,
  walkDurationSec REAL NOT NULL DEFAULT 0,
  trotDurationSec REAL NOT NULL DEFAULT 0,
  canterDurationSec REAL NOT NULL DEFAULT 0,
  unknownDurationSec REAL NOT NULL DEFAULT 0,
  haltDistanceM REAL NOT NULL DEFAULT 0,
  walkDistanceM REAL NOT NULL DEFAULT 0,
  trotDistanceM REAL NOT NULL DEFAULT 0,
  canterDistanceM REAL NOT NULL DEFAULT 0,
  unknownDistanceM REAL NOT NULL DEFAULT 0,
  transitionCount INTEGER NOT NULL DEFAULT 0,
  longestTrotSec REAL NOT NULL DEFAULT 0,
  longestCanterSec REAL NOT NULL DEFAULT 0,
  topSpeedMps REAL NOT NULL DEFAULT 0,
  averageHeartRateBpm INTEGER,
  maxHeartRateBpm INTEGER,
  energyKcal INTEGER,
  rating INTEGER CHECK (rating BETWEEN 1 AND 5),
  notes TEXT,
  nextRideGoal TEXT,
  searchText TEXT NOT NULL DEFAULT ''
) STRICT;
CREATE INDEX ridesByStart ON rides (startTimestampMs);
CREATE INDEX ridesByLocalDate ON rides (localDate);
CREATE INDEX ridesByHorse ON rides (horseId, startTimestampMs);
CREATE INDEX ridesByLesson ON rides (lessonId) WHERE lessonId IS NOT NULL;
CREATE INDEX ridesByDuration ON rides (rideDurationSec DESC, startTimestampMs);
CREATE INDEX ridesByDistance ON rides (distanceM DESC, startTimestampMs);
CREATE INDEX ridesByLongestCanter ON rides (longestCanterSec DESC, startTimestampMs);

CREATE TABLE openRide (
  singletonKey INTEGER PRIMARY KEY DEFAULT 1 CHECK (singletonKey = 1),
  rideKey INTEGER NOT NULL REFERENCES rides (rideKey) ON DELETE CASCADE,
  clockOffsetMs INTEGER NOT NULL DEFAULT 0,
  fixOffsetMs INTEGER NOT NULL DEFAULT 0,
  weatherAttemptTimestampMs INTEGER,
  haltReminderTimestampMs INTEGER
) STRICT;

CREATE TABLE trackPoints (
  rideKey INTEGER NOT NULL REFERENCES rides (rideKey) ON DELETE CASCADE,
  timestampMs INTEGER NOT NULL,
  latitudeE7 INTEGER NOT NULL,
  longitudeE7 INTEGER NOT NULL,
  accuracyDm INTEGER,
  speedCmps INTEGER,
  gaitCode INTEGER,
  isManual INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (rideKey, timestampMs)
) STRICT, WITHOUT ROWID;

CREATE TABLE ridePauses (
  rideKey INTEGER NOT NULL REFERENCES rides (rideKey) ON DELETE CASCADE,
  startTimestampMs INTEGER NOT NULL,
  endTimestampMs INTEGER,
  PRIMARY KEY (rideKey, startTimestampMs)
) STRICT, WITHOUT ROWID;

CREATE TABLE gaitButtonPresses (
  rideKey INTEGER NOT NULL REFERENCES rides (rideKey) ON DELETE CASCADE,
  timestampMs INTEGER NOT NULL,
  button TEXT NOT NULL CHECK (button IN ('halt', 'walk', 'trot', 'canter', 'auto')),
  PRIMARY KEY (rideKey, timestampMs)
) STRICT, WITHOUT ROWID;

CREATE TABLE gaitRelabels (
  rideKey INTEGER NOT NULL REFERENCES rides (rideKey) ON DELETE CASCADE,
  startTimestampMs INTEGER NOT NULL,
  endTimestampMs INTEGER NOT NULL,
  gait TEXT NOT NULL CHECK (gait IN ('halt', 'walk', 'trot', 'canter')),
  PRIMARY KEY (rideKey, startTimestampMs)
) STRICT, WITHOUT ROWID;

CREATE TABLE gaitSegments (
  rideKey INTEGER NOT NULL REFERENCES rides (rideKey) ON DELETE CASCADE,
  startTimestampMs INTEGER NOT NULL,
  endTimestampMs INTEGER NOT NULL,
  gait TEXT NOT NULL CHECK (gait IN ('halt', 'walk', 'trot', 'canter', 'unknown')),
  distanceM REAL NOT NULL,
  origin TEXT NOT NULL CHECK (origin IN ('detected', 'manual', 'edited')),
  PRIMARY KEY (rideKey, startTimestampMs)
) STRICT, WITHOUT ROWID;

CREATE TABLE routeThumbnails (
  rideKey INTEGER PRIMARY KEY REFERENCES rides (rideKey) ON DELETE CASCADE,
  linesJson TEXT NOT NULL
) STRICT;

CREATE TABLE heartRateSamples (
  rideKey INTEGER NOT NULL REFERENCES rides (rideKey) ON DELETE CASCADE,
  timestampMs INTEGER NOT NULL,
  heartRateBpm INTEGER NOT NULL,
  PRIMARY KEY (rideKey, timestampMs)
) STRICT, WITHOUT ROWID;

CREATE TABLE weatherSnapshots (
  rideKey INTEGER PRIMARY KEY REFERENCES rides (rideKey) ON DELETE CASCADE,
  timestampMs INTEGER NOT NULL,
  temperatureC REAL NOT NULL,
  humidityPercent REAL,
  windSpeedMps REAL,
  condition TEXT NOT NULL,
  description TEXT NOT NULL,
  origin TEXT NOT NULL CHECK (origin IN ('typical', 'measured', 'rider'))
) STRICT;

CREATE TABLE watchMessages (
  messageId TEXT PRIMARY KEY,
  receivedAtMs INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
`;
