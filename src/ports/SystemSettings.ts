export interface SystemSettings {
  /** Opens this app's page in the phone's settings. */
  openAppSettings(): Promise<void>;
  /** Opens the location services switch, or this app's page where the platform has no link to it. */
  openLocationSettings(): Promise<void>;
}
