import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useFileDrop } from '../../components/useFileDrop';
import type { PickedFile } from '../../types/files';
import type { AppNavigation } from '../../types/navigation';

const LIST_FILE_PATTERN = /\.(xls[xm]?|ods|[ct]sv|txt|dat|docx)$/i;

/** Route params must be strings, so files dropped on the binder wait here for the screen that reads them. */
const pendingFiles: PickedFile[] = [];

/** Returns the binder's drop handler. One list file opens the import, and anything else Attach files. */
export function useImportDroppedFiles(): (files: PickedFile[]) => void {
  const navigation = useNavigation<AppNavigation>();
  return (files) => {
    pendingFiles.push(...files);
    const isList = files.length === 1 && files.every(({ name }) => LIST_FILE_PATTERN.test(name));
    navigation.navigate(isList ? 'ImportExhibits' : 'AttachFiles');
  };
}

/** Receives the files whose drop opened the calling screen, and those dropped on it later. */
export function useDroppedFiles(onDrop: (files: PickedFile[]) => void): void {
  useFileDrop(onDrop);
  const handleDrop = useEffectEvent(onDrop);
  useEffect(() => {
    const files = pendingFiles.splice(0);
    if (files.length > 0) handleDrop(files);
  }, []);
}
