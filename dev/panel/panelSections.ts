import type { ComponentType } from 'react';

import { AppSection } from './sections/AppSection';
import { CalendarSection } from './sections/CalendarSection';
import { DisplaySection } from './sections/DisplaySection';
import { GpsSection } from './sections/GpsSection';
import { LocationAccessSection } from './sections/LocationAccessSection';
import { LockSection } from './sections/LockSection';
import { NotificationsSection } from './sections/NotificationsSection';
import { PremiumSection } from './sections/PremiumSection';
import { SampleDataSection } from './sections/SampleDataSection';
import { StorageSection } from './sections/StorageSection';
import { TimeSection } from './sections/TimeSection';
import { WatchSection } from './sections/WatchSection';
import { WeatherSection } from './sections/WeatherSection';

export const PANEL_SECTIONS: readonly ComponentType[] = [
  SampleDataSection,
  TimeSection,
  GpsSection,
  AppSection,
  DisplaySection,
  WatchSection,
  PremiumSection,
  LockSection,
  LocationAccessSection,
  NotificationsSection,
  CalendarSection,
  WeatherSection,
  StorageSection,
];
