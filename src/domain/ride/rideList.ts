import type { StableSelection } from '../stable/stable';
import type { LocalDate } from '../time/localDate';
import type { RouteLine } from '../track/track';
import type { Ride } from './ride';

/** As an id in a `RideFilter`, matches the rides whose item has been deleted. */
export const ANY_DELETED_ITEM = 'deleted';

/** An omitted id matches every ride, and `null` the rides for which none was chosen. */
export interface RideFilter extends Partial<StableSelection> {
  rideId?: string;
  /** Inclusive. */
  startDate?: LocalDate;
  /** Exclusive. */
  endDate?: LocalDate;
  /** As typed. See `getSearchTerms`. */
  searchText?: string;
}

/** Over every ride that a filter matches. */
export interface RideListTotals {
  rideCount: number;
  rideDurationSec: number;
}

/** The position of the last ride of a page. */
export interface RideCursor {
  startTimestampMs: number;
  rideKey: number;
}

export interface RideListItem extends Ride {
  /** Empty for a ride without a track. */
  thumbnailLines: readonly RouteLine[];
}

export interface RidePage {
  rides: RideListItem[];
  /** `null` on the last page. */
  nextCursor: RideCursor | null;
}
