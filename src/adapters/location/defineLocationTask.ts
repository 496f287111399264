import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationFix } from '@/domain/track/track';
import type { Logger } from '@/ports/Logger';

import { convertLocation } from './convertLocation';

/** The platform stores this name across launches and app updates. */
export const LOCATION_TASK_NAME = 'ride-location';

/**
 * Must be called at the module scope of the entry point: a headless start renders no component, and
 * expo-task-manager unregisters a task that is undefined when its event arrives.
 */
export function defineLocationTask(
  recordLocations: (fixes: LocationFix[]) => Promise<void>,
  logger: Logger,
): void {
  defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
    // iOS reports a lost signal as an error without data, and keeps the updates running.
    if (error) {
      logger.logError(`Task ${LOCATION_TASK_NAME} received an error`, error);
      return;
    }
    // The platform can suspend the process as soon as this promise settles.
    await recordLocations(data.locations.map(convertLocation));
  });
}
