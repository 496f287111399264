import { createTimelineScale } from '@/ui/gait/timelineScale';

import { buildHeartRatePaths, filterRideSamples, getBpmRange } from './heartRatePaths';

/** One point a second, with a pause from 50 s to 200 s. */
const SCALE = createTimelineScale(
  [
    { startTimestampMs: 0, endTimestampMs: 50_000 },
    { startTimestampMs: 200_000, endTimestampMs: 250_000 },
  ],
  100,
);

function buildSamples(bpmBySec: Record<number, number>) {
  return Object.entries(bpmBySec).map(([sec, heartRateBpm]) => ({
    timestampMs: Number(sec) * 1000,
    heartRateBpm,
  }));
}

function buildLinePath(bpmBySec: Record<number, number>) {
  return buildHeartRatePaths(buildSamples(bpmBySec), SCALE, (bpm) => bpm, 0).linePath;
}

test('drops the samples in a pause and after the end', () => {
  const samples = buildSamples({ 10: 100, 100: 110, 210: 120, 300: 130 });

  expect(filterRideSamples(samples, SCALE)).toEqual(buildSamples({ 10: 100, 210: 120 }));
});

test('rounds the range outwards to 20 bpm', () => {
  expect(getBpmRange(buildSamples({ 0: 93, 5: 156 }))).toEqual({ minBpm: 80, maxBpm: 160 });
});

test('gives a constant round heart rate a range with height', () => {
  expect(getBpmRange(buildSamples({ 0: 120 }))).toEqual({ minBpm: 100, maxBpm: 120 });
});

test('breaks the line where samples are missing', () => {
  expect(buildLinePath({ 0: 100, 5: 110, 40: 120 })).toBe('M0.0 100.0L5.0 110.0h0M40.0 120.0h0');
});

test('continues the line across a pause', () => {
  expect(buildLinePath({ 45: 100, 205: 110 })).toBe('M45.0 100.0L55.0 110.0h0');
});

test('averages the samples of one column', () => {
  expect(buildLinePath({ 0: 100, 1: 110 })).toBe('M0.0 105.0h0');
});
