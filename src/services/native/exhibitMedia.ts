import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { RENDITION_JPEG_QUALITY } from '../../constants/attachments';
import type { ExhibitMedia } from '../../types/exhibitMedia';
import { UserError } from '../../utils/errors';
import { toPickedFile } from './pickedFiles';

export const nativeMedia: ExhibitMedia = {
  pickPhoto: async () => {
    // Android 13 and later grant this with no prompt. On iOS, limited access counts as granted.
    const { granted } = await requestMediaLibraryPermissionsAsync();
    if (!granted) throw new UserError('Photo access was denied. Allow it in Settings, or use Choose file.');

    // With these options both platforms copy the original file. With any others they encode a new one.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    const asset = assets?.[0];
    return asset ? toPickedFile(asset.uri, asset.fileName ?? new File(asset.uri).name) : null;
  },

  convertToJpeg: async (uri) => {
    const context = ImageManipulator.manipulate(uri);
    const image = await context.renderAsync().finally(() => context.release());
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: RENDITION_JPEG_QUALITY })
      .finally(() => image.release());
    const cacheFile = new File(result.uri);
    return cacheFile.bytes().finally(() => cacheFile.delete());
  },

  // Android's Bitmap.compress drops the alpha channel, and the manipulator has no background option there.
  canFlattenTransparency: Platform.OS !== 'android',
};
