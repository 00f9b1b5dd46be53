import { useEffect, useState } from 'react';
import { useDevice } from '../../../components/DeviceContext';
import { acquireDocument, type OpenResult } from '../../../services/pagedDocuments';
import type { DisplayFile } from '../../../types/board';

/** Keeps `file` open while the caller is mounted. Returns null while it loads. */
export function usePagedDocument({
  caseId,
  storedName,
  kind,
  hasAnnotations,
}: DisplayFile): OpenResult | null {
  const device = useDevice();
  const [loaded, setLoaded] = useState<{ storedName: string; result: OpenResult } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const handle = acquireDocument(device, { caseId, storedName, kind, hasAnnotations });
    void handle.result.then((result) => isCurrent && setLoaded({ storedName, result }));
    return () => {
      isCurrent = false;
      void handle.release();
    };
  }, [device, caseId, storedName, kind, hasAnnotations]);

  return loaded?.storedName === storedName ? loaded.result : null;
}
