export const MAX_ATTACHMENT_BYTES = 200 * 1024 * 1024;

/** The PDF writer decodes a PNG in JavaScript, so one with more pixels than this gets a JPEG rendition. */
export const MAX_DIRECT_PNG_PIXELS = 1_500_000;

export const RENDITION_JPEG_QUALITY = 0.92;
