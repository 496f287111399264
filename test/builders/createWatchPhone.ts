import { randomUUID } from 'node:crypto';

import { FakeWatch } from '../../dev/watch/FakeWatch';
import { createTestServices, type TestServices } from '../createTestServices';

type Phone = Pick<TestServices, 'clock' | 'watch' | 'watchLink'>;

/** A phone that may use location from the background, with its sync running and a fake watch in reach. */
export async function createWatchPhone({ isPremium = true, isWatchLinked = true } = {}) {
  const phone = createTestServices();
  await phone.locationSource.requestAccess();
  await phone.notifier.requestPermission();
  await phone.settings.updateSettings({ isPremium, isWatchLinked });
  const fakeWatch = new FakeWatch(phone.watchLink, phone.clock, phone.idGenerator);
  await phone.watch.sync.startSync();
  return { ...phone, fakeWatch };
}

export type WatchPhone = Awaited<ReturnType<typeof createWatchPhone>>;

/** Waits for a message, the answer that it causes, and the answer to that. */
export async function flushWatchMessages({ watch }: Phone) {
  for (let roundIndex = 0; roundIndex < 3; roundIndex++) await watch.sync.synchronize();
}

/** Delivers a message that no fake watch composed. By default it is new and was sent now. */
export async function deliverMessage(phone: Phone, fields: object) {
  const message = { messageId: randomUUID(), sentAtMs: phone.clock.getTimeMs(), ...fields };
  phone.watchLink.sendToPhone(JSON.stringify(message), 'queued');
  await flushWatchMessages(phone);
}

export function deliverHeartRate(phone: Phone, rideId: string | undefined, heartRateBpm: number) {
  return deliverMessage(phone, { type: 'hr', rideId, timestampMs: phone.clock.getTimeMs(), heartRateBpm });
}

/** Lets time pass while the fake watch sends its samples. */
export async function advanceWorkout(phone: WatchPhone, durationSec: number) {
  await flushWatchMessages(phone);
  phone.clock.advanceTimeMs(durationSec * 1000);
  phone.fakeWatch.emitDueSamples();
  await flushWatchMessages(phone);
}

/** Presses a button of the fake watch, or changes the link, and waits for the messages. */
export async function operateWatch(phone: WatchPhone, operation: (fakeWatch: FakeWatch) => unknown) {
  await operation(phone.fakeWatch);
  await flushWatchMessages(phone);
}

/** Launches a new process on the same phone, as a message from the watch does. */
export async function relaunchWatchPhone(phone: WatchPhone) {
  phone.watchLink.removeListeners();
  const relaunchedPhone = { ...createTestServices(phone.adapters), fakeWatch: phone.fakeWatch };
  await relaunchedPhone.watch.sync.startSync();
  await flushWatchMessages(relaunchedPhone);
  return relaunchedPhone;
}

/** Newest first. */
export async function getSavedRides({ context, rides }: Pick<TestServices, 'context' | 'rides'>) {
  const rows = await context.database
    .selectFrom('rides')
    .select('id')
    .where('state', '=', 'finished')
    .orderBy('startTimestampMs', 'desc')
    .execute();
  return Promise.all(rows.map(({ id }) => rides.getRide(id)));
}
