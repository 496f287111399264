import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '@/ports/PhotoPicker';

const JPEG_QUALITY = 0.8;

async function saveCentralSquare(uri: string, maxSizePx: number): Promise<ImageResult> {
  // The picker may report a size of 0, and its crop is not always square, so the decoded image is measured.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const cropSizePx = Math.min(original.width, original.height);
  const outputSizePx = Math.min(cropSizePx, maxSizePx);
  const square = await ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((original.width - cropSizePx) / 2),
      originY: Math.floor((original.height - cropSizePx) / 2),
      width: cropSizePx,
      height: cropSizePx,
    })
    .resize({ width: outputSizePx, height: outputSizePx })
    .renderAsync();
  return square.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
}

/** Both libraries write their result to the app's cache, where it would outlive a deleted horse. */
function deleteCachedCopy(uri: string): void {
  if (uri.startsWith('file:')) new File(uri).delete();
}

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
    try {
      const { uri, base64 } = await saveCentralSquare(asset.uri, maxSizePx);
      deleteCachedCopy(uri);
      if (!base64) throw new Error('saveAsync returned no base64 data although base64=true');
      return base64;
    } finally {
      deleteCachedCopy(asset.uri);
    }
  }
}
