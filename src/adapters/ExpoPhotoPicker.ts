import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '@/ports/PhotoPicker';

const JPEG_QUALITY = 0.8;

/** The system's picker runs outside the app, so it needs no permission. */
export class ExpoPhotoPicker implements PhotoPicker {
  async pickSquarePhoto(maxSizePx: number): Promise<string | null> {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
    });
    const asset = result.assets?.[0];
    if (!asset) return null;

    // The picker may report a size of 0, and its crop is not always square, so the decoded image is measured.
    const original = await ImageManipulator.manipulate(asset.uri).renderAsync();
    const cropSizePx = Math.min(original.width, original.height);
    const outputSizePx = Math.min(cropSizePx, maxSizePx);
    const square = await ImageManipulator.manipulate(asset.uri)
      .crop({
        originX: Math.floor((original.width - cropSizePx) / 2),
        originY: Math.floor((original.height - cropSizePx) / 2),
        width: cropSizePx,
        height: cropSizePx,
      })
      .resize({ width: outputSizePx, height: outputSizePx })
      .renderAsync();
    const { base64 } = await square.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    if (!base64) throw new Error('saveAsync returned no base64 data although base64=true');
    return base64;
  }
}
