import { visitLessons, visitStats } from './planningTours';
import { visitGaitEditor, visitRecording, visitRideDetail, visitRideLists } from './rideTours';
import type { ScreenTour } from './ScreenTour';
import { visitData, visitSettings, visitStable } from './settingsTours';

/** Together, these open every route and sheet. A new one belongs in the tour of its feature. */
export const SCREEN_TOURS: Record<string, ScreenTour> = {
  recording: visitRecording,
  'ride lists': visitRideLists,
  'ride detail': visitRideDetail,
  'gait editor': visitGaitEditor,
  lessons: visitLessons,
  stats: visitStats,
  stable: visitStable,
  settings: visitSettings,
  data: visitData,
};
