import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ExhibitMedia } from '../../types/exhibitMedia';
import { toPickedFile } from './pickedFiles';

export const browserMedia: ExhibitMedia = {
  pickPhoto: async () => {
    const file = (await launchImageLibraryAsync()).assets?.[0]?.file;
    return file ? toPickedFile(file) : null;
  },
};
