import { launchImageLibraryAsync } from 'expo-image-picker';
import { RENDITION_JPEG_QUALITY } from '../../constants/attachments';
import type { ExhibitMedia } from '../../types/exhibitMedia';
import { toPickedFile } from './pickedFiles';

export const browserMedia: ExhibitMedia = {
  pickPhoto: async () => {
    const asset = (await launchImageLibraryAsync()).assets?.[0];
    if (!asset?.file) return null;
    URL.revokeObjectURL(asset.uri);
    return toPickedFile(asset.file);
  },

  // In a browser, expo-image-manipulator also encodes each image as a PNG blob that it never releases.
  convertToJpeg: async (uri) => {
    const image = new Image();
    image.src = uri;
    await image.decode();
    const canvas = new OffscreenCanvas(image.naturalWidth, image.naturalHeight);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('OffscreenCanvas.getContext("2d") returned null.');
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(image, 0, 0);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: RENDITION_JPEG_QUALITY });
    return new Uint8Array(await blob.arrayBuffer());
  },

  canFlattenTransparency: true,
};
