import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDevice } from '../../components/DeviceContext';
import { useCaseData } from '../../stores/StoreProvider';
import type { StoredFile } from '../../types/storedFile';

/** For previews only: until the directory has been listed no file counts as missing. An export checks each file itself. */
export function useMissingFileCheck(): (file: StoredFile | null) => boolean {
  const { files } = useDevice();
  const caseId = useCaseData((caseData) => caseData.details.id);
  const [storedNames, setStoredNames] = useState<ReadonlySet<string> | null>(null);

  useFocusEffect(
    useCallback(() => {
      files.listFileNames(caseId).then(
        (fileNames) => setStoredNames(new Set(fileNames)),
        () => setStoredNames(null),
      );
    }, [files, caseId]),
  );

  return (file) => file !== null && storedNames?.has(file.storedName) === false;
}
