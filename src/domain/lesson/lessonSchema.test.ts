import { FakeClock } from '../../../dev/fakes/FakeClock';
import { buildLessonInput } from '../../../test/builders/saveTestLesson';
import { createLessonSchema, type LessonInput } from './lessonSchema';

const schema = createLessonSchema({ clock: new FakeClock(Date.parse('2027-06-09T10:00')), original: null });

function getInvalidFields(overrides: Partial<LessonInput>) {
  return schema.safeParse(buildLessonInput(overrides)).error?.issues.map((issue) => issue.path[0]) ?? [];
}

test.each([
  ['15', 15],
  [' 45 ', 45],
  ['240', 240],
])('parses durationText=%j', (durationText, expectedDurationMin) => {
  expect(schema.parse(buildLessonInput({ durationText })).fields.durationMin).toBe(expectedDurationMin);
});

test.each(['', '14', '241', '45,5', 'an hour'])('rejects durationText=%j', (durationText) => {
  expect(getInvalidFields({ durationText })).toEqual(['durationText']);
});

test.each(['', '1', '105', '2.5'])('rejects repeatCountText=%j', (repeatCountText) => {
  expect(getInvalidFields({ repeatIntervalWeeks: 1, repeatCountText })).toEqual(['repeatCountText']);
});

test('ignores the repeat count of a lesson that does not repeat', () => {
  expect(getInvalidFields({ repeatCountText: '' })).toEqual([]);
});

test.each(['2027-06-01T10:00', '2027-06-16T10:00', '2029-06-07T10:00'])(
  'rejects repeating until %s',
  (until) => {
    const invalidFields = getInvalidFields({
      repeatIntervalWeeks: 1,
      repeatEnd: 'date',
      repeatUntilTimestampMs: Date.parse(until),
    });

    expect(invalidFields).toEqual(['repeatUntilTimestampMs']);
  },
);

test('rejects a reminder offset that is not offered', () => {
  expect(getInvalidFields({ reminderMin: 45 })).toEqual(['reminderMin']);
});

test('rejects a past start with a reminder', () => {
  expect(getInvalidFields({ startTimestampMs: Date.parse('2027-06-09T09:59') })).toEqual(['reminderMin']);
});

test('accepts a past start without a reminder', () => {
  expect(getInvalidFields({ startTimestampMs: Date.parse('2027-06-09T09:59'), reminderMin: 0 })).toEqual([]);
});
