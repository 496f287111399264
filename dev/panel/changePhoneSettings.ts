import type { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';

/** Applies `change` while the app is in the background, as a visit to the phone's settings does. */
export function changePhoneSettings(appLifecycle: FakeAppLifecycle, change: () => void): void {
  const previousState = appLifecycle.getState();
  appLifecycle.setState('background');
  change();
  appLifecycle.setState(previousState);
}
