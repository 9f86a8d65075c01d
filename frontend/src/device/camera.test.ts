import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { camera } from './camera';
import { uploadSize } from './uploadSize';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

test('a refused camera stays shut, and the library still opens', async () => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] });
  expect(await camera.pick('camera', 5)).toBe('refused');
  expect(launchCameraAsync).not.toHaveBeenCalled();
  expect(await camera.pick('library', 5)).toEqual(['file:///a.heic']);
});

test('backing out of the camera gives no photos', async () => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
  (launchCameraAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });
  expect(await camera.pick('camera', 1)).toEqual([]);
});

test('a HEIC photo is shrunk, saved as JPEG and released', async () => {
  const image = { width: 8000, height: 2000, saveAsync: jest.fn(), release: jest.fn() };
  const editing = {
    renderAsync: () => Promise.resolve(image),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(editing);
  await camera.shrink('file:///a.heic');
  expect(editing.resize).toHaveBeenCalledWith({ width: 4000, height: 1000 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(image.release).toHaveBeenCalledTimes(2);
});

test('a long receipt keeps its width', () => {
  expect(uploadSize({ width: 700, height: 5600 })).toEqual({ width: 700, height: 5600 });
});
