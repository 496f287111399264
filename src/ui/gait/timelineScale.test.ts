import { createTimelineScale } from './timelineScale';

/** 100 s of ride time on 200 points, with a pause from 70 s to 500 s. */
const scale = createTimelineScale(
  [
    { startTimestampMs: 10_000, endTimestampMs: 30_000 },
    { startTimestampMs: 30_000, endTimestampMs: 70_000 },
    { startTimestampMs: 500_000, endTimestampMs: 540_000 },
  ],
  200,
);

test('excludes a pause from the ride duration', () => {
  expect(scale.rideDurationMs).toBe(100_000);
});

test('maps a timestamp after a pause to x', () => {
  expect(scale.getX(520_000)).toBe(160);
});

test('maps a timestamp inside a pause to the start of the pause', () => {
  expect(scale.getX(300_000)).toBe(120);
});

test('maps x after a pause to a timestamp', () => {
  expect(scale.getTimestampMs(160)).toBe(520_000);
});

test.each([
  [-5, 10_000],
  [900, 540_000],
])('clamps an x of %d to the ride', (x, expected) => {
  expect(scale.getTimestampMs(x)).toBe(expected);
});

test('maps every timestamp to 0 without segments', () => {
  expect(createTimelineScale([], 200).getX(5000)).toBe(0);
});
