import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { nativeMedia } from '../../../src/services/native/exhibitMedia';

const mockDeletedUris = [];

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return {
      name: uri.split('/').at(-1),
      size: 3,
      bytes: async () => new Uint8Array([1, 2, 3]),
      delete: () => mockDeletedUris.push(uri),
    };
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
});

test('denied access rejects without opening the picker', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(nativeMedia.pickPhoto()).rejects.toThrow('Photo access was denied.');
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('a cancelled picker resolves to null', async () => {
  expect(await nativeMedia.pickPhoto()).toBeNull();
});

test('asks the picker for the original file', async () => {
  await nativeMedia.pickPhoto();
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    quality: 1,
    preferredAssetRepresentationMode: 'current',
  });
});

test.each([
  ['IMG_1.HEIC', 'IMG_1.HEIC'],
  [null, 'copy.heic'],
])('a photo with fileName %s is named %s', async (fileName, expectedName) => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/copy.heic', fileName }] });
  expect(await nativeMedia.pickPhoto()).toMatchObject({ name: expectedName, byteSize: 3 });
});

test('a conversion leaves no native image or cache file behind', async () => {
  const image = { saveAsync: async () => ({ uri: 'file:///cache/out.jpg' }), release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  expect(await nativeMedia.convertToJpeg('file:///a.heic')).toEqual(new Uint8Array([1, 2, 3]));
  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
  expect(mockDeletedUris).toEqual(['file:///cache/out.jpg']);
});
