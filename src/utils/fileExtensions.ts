const EXTENSION_PATTERN = /\.(\w{1,10})$/;

/** Lower case and without the dot. Empty when `fileName` has no extension. */
export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}
