const OFFICE_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument';

/** By file extension. Android's share sheet chooses the apps that it offers by this type. */
const MIME_TYPES: ReadonlyMap<string, string> = new Map(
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

export function getMimeType(extension: string): string {
  return MIME_TYPES.get(extension) ?? 'application/octet-stream';
}
