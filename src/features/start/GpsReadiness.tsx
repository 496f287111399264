import MapPin from 'lucide-react-native/icons/map-pin';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import type { LocationProblem } from '@/domain/ride/live/recordingStatus';
import type { LocationAccess } from '@/ports/LocationSource';
import { StatusPill } from '@/ui/feedback/StatusPill';
import type { Tone } from '@/ui/feedback/tone';

import { useGpsQuality, type StartGpsQuality } from './useGpsQuality';
import { isLocationPermitted } from './useLocationAccess';

const PILL_BY_QUALITY: Record<StartGpsQuality, { label: string; tone: Tone }> = {
  searching: { label: 'Finding GPS · no need to wait', tone: 'neutral' },
  good: { label: 'GPS ready', tone: 'info' },
  weak: { label: 'GPS weak · no need to wait', tone: 'warning' },
};

interface GpsReadinessProps {
  isIndoor: boolean;
  access: LocationAccess | null;
  problem: LocationProblem | null;
}

function GpsQualityPill(): ReactNode {
  return <StatusPill {...PILL_BY_QUALITY[useGpsQuality()]} />;
}

/** Says what a ride that starts now would record. */
export function GpsReadiness({ isIndoor, access, problem }: GpsReadinessProps): ReactNode {
  if (isIndoor) return <StatusPill label="Time and gait buttons only" tone="neutral" icon={Timer} />;
  if (problem) return <StatusPill label="Time only" tone="warning" icon={Timer} />;
  if (!access) return <StatusPill {...PILL_BY_QUALITY.searching} />;
  if (isLocationPermitted(access)) return <GpsQualityPill />;
  return <StatusPill label="Start will ask for your location" tone="neutral" icon={MapPin} />;
}
