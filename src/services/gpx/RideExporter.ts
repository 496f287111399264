import { selectHeartRateSamples } from '@/database/rides/heartRateRepository';
import { selectRideInputs } from '@/database/rides/rideAnalysisRepository';
import { selectRide, selectRideKey } from '@/database/rides/rideRepository';
import { createRideFileName } from '@/domain/gpx/rideFileName';
import { writeGpx } from '@/domain/gpx/writeGpx';
import type { Ride } from '@/domain/ride/ride';
import { FILE_TYPES } from '@/ports/FileExchange';

import type { ServiceContext } from '../ServiceContext';

/** Hands one ride to the share sheet. `title` names the file. */
export class RideExporter {
  constructor(private readonly context: ServiceContext) {}

  /** Rejects when no finished ride has `rideId`. */
  async shareGpx(rideId: string, title: string): Promise<void> {
    const exported = await this.context.database.transaction().execute(async (transaction) => {
      const ride = await selectRide(transaction, rideId);
      const rideKey = await selectRideKey(transaction, rideId);
      if (!ride || rideKey === null) throw new Error(`No finished ride has id=${rideId}`);
      const inputs = await selectRideInputs(transaction, rideKey);
      return { title, ride, inputs, heartRateSamples: await selectHeartRateSamples(transaction, rideId) };
    });
    const fileName = createRideFileName(exported.ride, title, 'gpx');
    await this.context.fileExchange.shareText(fileName, FILE_TYPES.gpx, writeGpx(exported));
  }

  sharePicture(ride: Ride, title: string, imageUri: string): Promise<void> {
    return this.context.fileExchange.shareImage(createRideFileName(ride, title, 'png'), imageUri);
  }
}
