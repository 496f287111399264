import { insertTestRide } from '../../test/builders/buildRide';
import { createTestServices } from '../../test/createTestServices';
import { clearSampleData, loadSampleData } from './sampleData';

async function getHorseNames(services) {
  return (await services.stable.getStable()).horses.map((horse) => horse.name);
}

test('starts the list with a hack, an indoor lesson and an arena lesson', async () => {
  const { services } = createTestServices();

  await loadSampleData(services.context, 7);

  const rides = await services.context.database
    .selectFrom('rides')
    .innerJoin('disciplines', 'disciplines.id', 'disciplineId')
    .select(['name', 'hasTrack'])
    .orderBy('startTimestampMs', 'desc')
    .limit(3)
    .execute();
  expect(rides).toEqual([
    { name: 'Hacking', hasTrack: 1 },
    { name: 'Dressage', hasTrack: 0 },
    { name: 'Jumping', hasTrack: 1 },
  ]);
});

test("uses the rider's horse of the same name, and keeps it when clearing", async () => {
  const { services } = createTestServices();
  await services.stable.addItem('horse', { name: 'biscuit' });
  await loadSampleData(services.context, 7);

  await clearSampleData(services.context);

  expect(await getHorseNames(services)).toEqual(['biscuit']);
});

test("clearing keeps the rider's own ride and its sample horse", async () => {
  const { services } = createTestServices();
  await loadSampleData(services.context, 7);
  const [biscuit] = (await services.stable.getStable()).horses;
  const rideId = await insertTestRide(services, { horseId: biscuit.id });

  await clearSampleData(services.context);

  expect(await services.context.database.selectFrom('rides').select('id').execute()).toEqual([
    { id: rideId },
  ]);
  expect(await getHorseNames(services)).toEqual(['Biscuit']);
});
