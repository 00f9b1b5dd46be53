import { JPEG_BYTES } from '../builders/attachmentFiles';

/** Every conversion yields the same one-pixel JPEG. */
export function createTestMedia(overrides = {}) {
  return {
    pickPhoto: async () => null,
    convertToJpeg: async () => JPEG_BYTES,
    canFlattenTransparency: true,
    ...overrides,
  };
}
