import { CoalescingTask } from './CoalescingTask';

function createCountingTask() {
  let runCount = 0;
  return new CoalescingTask(async () => ++runCount);
}

test('shares a run that has not started', async () => {
  const task = createCountingTask();

  expect(await Promise.all([task.requestRun(), task.requestRun()])).toEqual([1, 1]);
});

test('runs again for a request made after the run started', async () => {
  const task = createCountingTask();
  const firstRun = task.requestRun();
  await Promise.resolve();

  expect(await Promise.all([firstRun, task.requestRun()])).toEqual([1, 2]);
});
