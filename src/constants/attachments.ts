export const MAX_ATTACHMENT_BYTES = 200 * 1024 * 1024;

/** The PDF writer decodes a PNG in JavaScript, so one with more pixels than this gets a JPEG rendition. */
export const MAX_DIRECT_PNG_PIXELS = 1_500_000;

export const RENDITION_JPEG_QUALITY = 0.92;

const OFFICE_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument';

/** By file extension. Android's share sheet chooses the apps that it offers by this type. */
export const MIME_TYPES: ReadonlyMap<string, string> = new Map(
  Object.entries({
    pdf: 'application/pdf',
    jpg: 'image/jpeg',
    png: 'image/png',
    gif: 'image/gif',
    webp: 'image/webp',
    heic: 'image/heic',
    tif: 'image/tiff',
    tiff: 'image/tiff',
    txt: 'text/plain',
    csv: 'text/csv',
    eml: 'message/rfc822',
    doc: 'application/msword',
    xls: 'application/vnd.ms-excel',
    docx: `${OFFICE_TYPE_PREFIX}.wordprocessingml.document`,
    xlsx: `${OFFICE_TYPE_PREFIX}.spreadsheetml.sheet`,
    pptx: `${OFFICE_TYPE_PREFIX}.presentationml.presentation`,
    mp3: 'audio/mpeg',
    m4a: 'audio/mp4',
    wav: 'audio/wav',
    mp4: 'video/mp4',
    mov: 'video/quicktime',
    zip: 'application/zip',
  }),
);
