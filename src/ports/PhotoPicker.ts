export interface PhotoPicker {
  /**
   * Lets the rider choose a photo from the phone's library. Resolves to base64 JPEG data of a square with
   * a side of at most `maxSizePx`, or to `null` when the rider cancels.
   */
  pickSquarePhoto(maxSizePx: number): Promise<string | null>;
}
