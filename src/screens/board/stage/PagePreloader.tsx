import { useEffect } from 'react';
import { getDisplayFile } from '../../../rules/presenting/pages';
import { findRecord } from '../../../rules/records';
import { useCaseData } from '../../../stores/StoreProvider';
import type { DisplayFile } from '../../../types/board';
import { usePagedDocument } from '../../viewer/page/usePagedDocument';

interface PagePreloaderProps {
  exhibitId: string;
  pageNumber: number;
  /** Rasterizing can block input, so it waits for more urgent work. */
  delayMs: number;
}

function FilePreloader({ file, pageNumber, delayMs }: PagePreloaderProps & { file: DisplayFile }) {
  const result = usePagedDocument(file);

  useEffect(() => {
    if (result?.status !== 'ready') return;
    let cancelPreload: (() => void) | undefined;
    const timeout = setTimeout(() => {
      cancelPreload = result.document.preloadPage?.(pageNumber);
    }, delayMs);
    return () => {
      clearTimeout(timeout);
      cancelPreload?.();
    };
  }, [result, pageNumber, delayMs]);

  return null;
}

/** Keeps an exhibit's file open and one page ready in memory. It puts nothing on the screen. */
export function PagePreloader(props: PagePreloaderProps) {
  const caseId = useCaseData(({ details }) => details.id);
  const attachment = useCaseData(({ exhibits }) => findRecord(exhibits, props.exhibitId)?.attachment);
  if (!attachment || attachment.kind === 'other') return null;
  return <FilePreloader {...props} file={getDisplayFile(caseId, attachment)} />;
}
