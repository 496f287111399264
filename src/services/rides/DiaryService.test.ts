import { insertTestRide } from '../../../test/builders/buildRide';
import { flushBackgroundWork } from '../../../test/builders/startTestRide';
import { createTestServices } from '../../../test/createTestServices';

function buildDiary(notes: string) {
  return { rating: null, notes, nextRideGoal: null };
}

async function createRideWithDraft() {
  const testServices = createTestServices();
  const rideId = await insertTestRide(testServices);
  testServices.diary.setDraft(rideId, buildDiary('First'));
  return { ...testServices, rideId };
}

test('stores a draft 800 ms after its last change', async () => {
  const { clock, rides, rideId } = await createRideWithDraft();

  clock.advanceTimeMs(800);
  await flushBackgroundWork();

  expect(await rides.getRide(rideId)).toMatchObject({ notes: 'First' });
});

test('keeps a change that arrives during a write', async () => {
  const { context, diary, rideId } = await createRideWithDraft();
  context.changeNotifier.subscribe(() => diary.setDraft(rideId, buildDiary('Second')));

  await diary.saveDrafts();

  expect(diary.drafts.getSnapshot().get(rideId)?.diary.notes).toBe('Second');
});

test('drops the draft of a deleted ride', async () => {
  const { diary, rides, rideId } = await createRideWithDraft();
  await rides.deleteRide(rideId);

  await diary.saveDrafts();

  expect(diary.drafts.getSnapshot().size).toBe(0);
});
