import { screen } from '@testing-library/react-native';

import { createFilledPhone } from '../builders/buildBackup';
import { insertTestRide } from '../builders/buildRide';
import { startTestRide } from '../builders/startTestRide';
import { createTestServices, type TestServices } from '../createTestServices';
import { pressButton, renderApp } from '../renderApp';

async function exportLines(phone: TestServices) {
  await renderApp(phone, { initialUrl: '/data' });
  await pressButton(/^Export a spreadsheet/);
  return phone.fileExchange.readLastSharedFile().toString().trim().split('\r\n');
}

test('exports a ride with its local start time and its time per gait', async () => {
  const phone = createTestServices();
  await insertTestRide(phone, { legs: [{ speedMps: 1.5, durationSec: 120 }], rating: 4 });

  expect(await exportLines(phone)).toEqual([
    '"Date","Start time","Horse","Instructor","Discipline","Indoor","Ride time (min)","Walk (min)","Trot (min)","Canter (min)","Halt (min)","Gait not recorded (min)","Distance (km)","Average speed (km/h)","Top speed (km/h)","Average heart rate (bpm)","Maximum heart rate (bpm)","Calories (kcal)","Weather","Temperature (°C)","Rating","Notes","Work on next time"',
    '"2027-06-09","10:00",,,,"No",2,2,0,0,0,0,0.18,5.4,5.4,,,,,,4,,',
  ]);
});

test('keeps a horse named =1+1 as text', async () => {
  const phone = createTestServices();
  await insertTestRide(phone, { horseId: await phone.stable.addItem('horse', { name: '=1+1' }) });

  expect((await exportLines(phone))[1]).toContain(`,"'=1+1",`);
});

test("uses the rider's units", async () => {
  const phone = createTestServices();
  await phone.settings.updateSettings({ distanceUnit: 'mi' });
  await insertTestRide(phone, { legs: [{ speedMps: 1.5, durationSec: 120 }] });

  const [headings, row] = await exportLines(phone);

  expect(headings).toContain('"Distance (mi)","Average speed (mph)"');
  expect(row).toContain(',0.11,3.4,');
});

test('marks weather that comes from the climate table', async () => {
  expect((await exportLines(await createFilledPhone()))[2]).toContain('"Clouds (typical)",18');
});

test('leaves out an open ride', async () => {
  const phone = await startTestRide();
  await insertTestRide(phone);

  await phone.csvExporter.shareRides();

  expect(phone.fileExchange.readLastSharedFile().toString().trim().split('\r\n')).toHaveLength(2);
});

test('names a full disk', async () => {
  const phone = await createFilledPhone();
  phone.fileExchange.writeError = new Error('write failed: ENOSPC (No space left on device)');
  await renderApp(phone, { initialUrl: '/data' });

  await pressButton(/^Export a spreadsheet/);

  expect(screen.getByText(/storage is full, so nothing was exported/)).toBeOnTheScreen();
});

test('is unavailable without a ride', async () => {
  await renderApp(createTestServices(), { initialUrl: '/data' });

  expect(screen.getByText('Available after your first ride')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Export a spreadsheet/ })).toBeNull();
});
