import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ExpoPhotoPicker } from './ExpoPhotoPicker';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const deletedUris = [];

beforeEach(() => {
  deletedUris.length = 0;
  File.mockImplementation((uri) => ({ delete: () => deletedUris.push(uri) }));
});

function arrangePhoto(width, height) {
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async () => ({ uri: 'file:///square.jpg', base64: 'anBlZw==' }),
    }),
  };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///photo.heic' }] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('resolves to null when the rider cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await new ExpoPhotoPicker().pickSquarePhoto(480)).toBeNull();
});

test('crops the central square', async () => {
  const { crop } = arrangePhoto(4032, 3024);

  await new ExpoPhotoPicker().pickSquarePhoto(480);

  expect(crop).toHaveBeenCalledWith({ originX: 504, originY: 0, width: 3024, height: 3024 });
});

test.each([
  [3024, 480],
  [200, 200],
])('resizes a side of %i px to %i px', async (sizePx, expectedSizePx) => {
  const { resize } = arrangePhoto(sizePx, sizePx);

  await new ExpoPhotoPicker().pickSquarePhoto(480);

  expect(resize).toHaveBeenCalledWith({ width: expectedSizePx, height: expectedSizePx });
});

test('deletes both cached copies', async () => {
  arrangePhoto(4032, 3024);

  await new ExpoPhotoPicker().pickSquarePhoto(480);

  expect(deletedUris).toEqual(['file:///square.jpg', 'file:///photo.heic']);
});
