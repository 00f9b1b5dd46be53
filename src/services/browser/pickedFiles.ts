import type { Device } from '../../types/device';
import type { PickedFile } from '../../types/files';

export function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    // The first read of `size` blocks on the disk, which for hundreds of files would freeze the page.
    get byteSize() {
      return file.size;
    },
    readBytes: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
  };
}

/** expo-document-picker reads the size of every file and gives it an object URL, two blocking calls each. */
export const pickFiles: Device['pickFiles'] = async ({ multiple }) => {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple, hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.dispatchEvent(new MouseEvent('click'));
  });
  input.remove();
  return Array.from(input.files ?? [], toPickedFile);
};

const dropListeners: ((files: PickedFile[]) => void)[] = [];

/** Only the most recent subscriber receives a drop, so that a form beside a list takes precedence. */
export const subscribeToFileDrops: Device['subscribeToFileDrops'] = (listener) => {
  dropListeners.push(listener);
  return () => void dropListeners.splice(dropListeners.indexOf(listener), 1);
};

/** Also stops the browser from navigating to a file that is dropped on a screen with no subscriber. */
export function listenForFileDrops(): void {
  window.addEventListener('dragover', (event) => {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
  });
  window.addEventListener('drop', (event) => {
    const files = [...(event.dataTransfer?.files ?? [])];
    if (files.length === 0) return;
    event.preventDefault();
    dropListeners.at(-1)?.(files.map(toPickedFile));
  });
}
