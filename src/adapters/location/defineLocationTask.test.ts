import { defineTask } from 'expo-task-manager';

import { defineLocationTask } from './defineLocationTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function defineTestTask() {
  const recordLocations = jest.fn().mockResolvedValue(undefined);
  const logger = { logError: jest.fn() };
  defineLocationTask(recordLocations, logger);
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall;
  return { taskName, executeTask, recordLocations, logger };
}

function buildLocation(timestamp) {
  return { timestamp, coords: { latitude: 51.5, longitude: -1.25, accuracy: 5, speed: -1, altitude: 80 } };
}

test('defines the task that startUpdates starts', () => {
  expect(defineTestTask().taskName).toBe('ride-location');
});

test('records a batch in one call', async () => {
  const { executeTask, recordLocations } = defineTestTask();

  await executeTask({ data: { locations: [buildLocation(1000), buildLocation(2000)] }, error: null });

  expect(recordLocations).toHaveBeenCalledWith([
    { timestampMs: 1000, latitude: 51.5, longitude: -1.25, accuracyM: 5, speedMps: -1 },
    { timestampMs: 2000, latitude: 51.5, longitude: -1.25, accuracyM: 5, speedMps: -1 },
  ]);
});

test('rounds a fractional timestamp', async () => {
  const { executeTask, recordLocations } = defineTestTask();

  await executeTask({ data: { locations: [buildLocation(1000.6)] }, error: null });

  expect(recordLocations).toHaveBeenCalledWith([expect.objectContaining({ timestampMs: 1001 })]);
});

test('settles only after the batch is recorded', async () => {
  const { executeTask, recordLocations } = defineTestTask();
  let isRecorded = false;
  recordLocations.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    isRecorded = true;
  });

  await executeTask({ data: { locations: [buildLocation(1000)] }, error: null });

  expect(isRecorded).toBe(true);
});

test('logs an error event, which has no data', async () => {
  const { executeTask, logger } = defineTestTask();
  const error = { code: 0, message: 'kCLErrorDomain' };

  await executeTask({ data: null, error });

  expect(logger.logError).toHaveBeenCalledWith('Task ride-location received an error', error);
});
