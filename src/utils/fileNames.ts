/** At up to 4 bytes a character, this leaves room for an extension within the usual limit of 255 bytes. */
const DEFAULT_MAX_LENGTH = 60;

// Reserved on Windows, control and bidirectional-override characters, and the two that break a file URI.
const UNSAFE_CHARACTERS = /[<>:"/\\|?*#%\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Converts user text to a non-empty file or directory name that is valid on every platform. Append the extension. */
export function toSafeFileName(text: string, maxLength = DEFAULT_MAX_LENGTH): string {
  const safeText = text
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const name = [...safeText]
    .slice(0, maxLength)
    .join('')
    .replace(/[. ]+$/, '');
  return name === '' ? 'Untitled' : name.replace(WINDOWS_DEVICE_NAME, '$1 file');
}
