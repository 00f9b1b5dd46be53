import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ExhibitMedia } from '../../types/exhibitMedia';
import { toPickedFile } from './pickedFiles';

export const nativeMedia: ExhibitMedia = {
  pickPhoto: async () => {
    const asset = (await launchImageLibraryAsync()).assets?.[0];
    return asset ? toPickedFile(asset.uri, asset.fileName ?? 'Photo.jpg') : null;
  },
};
