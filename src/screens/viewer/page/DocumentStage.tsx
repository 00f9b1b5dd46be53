import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { DisplayFile, PageState } from '../../../types/board';
import type { Size } from '../../../types/geometry';
import { FIT_VIEWPORT, fitViewport } from '../../../utils/pageGeometry';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { FilePlaceholder } from './FilePlaceholder';
import type { PageHandlers } from './PageGestures';
import { StagePage } from './StagePage';
import { usePagedDocument } from './usePagedDocument';

/** Lets a page turn paint before work on the page after it starts. */
const PRELOAD_DELAY_MS = 60;

interface DocumentStageProps extends Partial<PageState> {
  file: DisplayFile;
  /** Starts the accessible name of each page: "PX-4" gives "PX-4, page 2 of 9". */
  label: string;
  handlers?: PageHandlers;
  preloadsAdjacentPages?: boolean;
}

function DocumentPages({
  file,
  label,
  stageSize,
  pageNumber = 1,
  viewport = FIT_VIEWPORT,
  marks = [],
  pendingMark = null,
  pointer = null,
  handlers,
  preloadsAdjacentPages = true,
}: DocumentStageProps & { stageSize: Size | null }) {
  const result = usePagedDocument(file);
  const [hasLoadedPage, setHasLoadedPage] = useState(false);
  const preloadOrigin = useDebouncedValue(
    hasLoadedPage && preloadsAdjacentPages ? pageNumber : null,
    PRELOAD_DELAY_MS,
  );

  if (result?.status !== 'ready') return <FilePlaceholder status={result?.status ?? 'loading'} />;
  if (!stageSize) return null;

  const preloadedPages = preloadOrigin === null ? [] : [preloadOrigin - 1, preloadOrigin, preloadOrigin + 1];
  const mountedPages = [...new Set([...preloadedPages, pageNumber])].filter(
    (mountedPage) => mountedPage >= 1 && mountedPage <= file.pageCount,
  );
  return mountedPages.map((mountedPage) => {
    const isVisible = mountedPage === pageNumber;
    return (
      <StagePage
        key={mountedPage}
        document={result.document}
        stageSize={stageSize}
        pageNumber={mountedPage}
        accessibleName={`${label}, page ${mountedPage} of ${file.pageCount}`}
        isVisible={isVisible}
        viewport={isVisible ? viewport : fitViewport(viewport)}
        marks={isVisible ? marks.filter((mark) => mark.pageNumber === pageNumber) : []}
        pendingMark={isVisible ? pendingMark : null}
        pointer={isVisible ? pointer : null}
        handlers={isVisible ? handlers : undefined}
        onLoad={() => setHasLoadedPage(true)}
      />
    );
  });
}

/** Fills its parent with one page of a PDF or an image, or with a placeholder. */
export function DocumentStage(props: DocumentStageProps) {
  const [stageSize, setStageSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen under the current one measures zero in a browser.
    if (layout.width > 0 && layout.height > 0) setStageSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="document-stage" onLayout={handleLayout} style={styles.stage}>
      {props.file.kind === 'other' ? (
        <FilePlaceholder status="unsupported" />
      ) : (
        <DocumentPages key={props.file.storedName} {...props} stageSize={stageSize} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
