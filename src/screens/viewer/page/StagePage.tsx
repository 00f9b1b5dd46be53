import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_COLORS } from '../../../constants/board';
import type { PageState } from '../../../types/board';
import type { PagePlacement, Size } from '../../../types/geometry';
import type { PagedDocument } from '../../../types/presentation';
import { getBoundingBox, getCalloutLayout, getPagePlacement } from '../../../utils/pageGeometry';
import { FilePlaceholder } from './FilePlaceholder';
import { MarkLayer } from './MarkLayer';
import { PageGestures, type PageHandlers } from './PageGestures';
import { PageRaster } from './PageRaster';

interface StagePageProps extends PageState {
  document: PagedDocument;
  stageSize: Size;
  accessibleName: string;
  /** False for a page that is rendered ahead of a page turn. */
  isVisible: boolean;
  handlers?: PageHandlers;
  onLoad: () => void;
}

/** One page with its mark-up, its callout and its gestures. `marks` are those of this page only. */
export function StagePage(props: StagePageProps) {
  const { document, stageSize, pageNumber, viewport, marks, pendingMark, pointer } = props;
  const { accessibleName, isVisible, handlers, onLoad } = props;
  const [pageSize, setPageSize] = useState<Size | null>(null);
  const [status, setStatus] = useState<'loading' | 'ready' | 'unreadable'>('loading');

  useEffect(() => {
    document.getPageSize(pageNumber).then(setPageSize, () => setStatus('unreadable'));
  }, [document, pageNumber]);

  function handleLoad() {
    setStatus('ready');
    onLoad();
  }

  if (status === 'unreadable') return isVisible && <FilePlaceholder status="unreadable" />;
  if (!pageSize) return isVisible && <FilePlaceholder status="loading" />;

  const geometry = { pageSize, stageSize };
  const pagePlacement = getPagePlacement(geometry, viewport);
  const calloutMark = marks.find(({ kind }) => kind === 'callout');
  const callout =
    calloutMark && getCalloutLayout(geometry, viewport.rotation, getBoundingBox(calloutMark.points));
  const drawnMarks = pendingMark ? [...marks, pendingMark] : marks;

  const renderPage = (placement: PagePlacement) => (
    <>
      <PageRaster
        document={document}
        pageNumber={pageNumber}
        placement={placement}
        onLoad={handleLoad}
        onError={() => setStatus('unreadable')}
      />
      <MarkLayer placement={placement} marks={drawnMarks} pointer={pointer} />
    </>
  );

  return (
    <View
      accessible={isVisible}
      role="img"
      aria-label={accessibleName}
      aria-hidden={!isVisible}
      aria-busy={status === 'loading'}
      style={[StyleSheet.absoluteFill, !isVisible && styles.preloaded]}
    >
      {renderPage(pagePlacement)}
      {callout && (
        <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <View
            testID="callout"
            style={[styles.callout, { width: callout.frame.width, height: callout.frame.height }]}
          >
            <View style={[styles.calloutStage, stageSize, { left: -callout.frame.x, top: -callout.frame.y }]}>
              {renderPage(callout.placement)}
            </View>
          </View>
        </View>
      )}
      {handlers && (
        <PageGestures
          {...handlers}
          geometry={geometry}
          placement={callout?.placement ?? pagePlacement}
          isZoomed={viewport.zoom > 1}
          hasCallout={callout !== undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preloaded: { opacity: 0, pointerEvents: 'none' },
  backdrop: { alignItems: 'center', justifyContent: 'center', backgroundColor: PAGE_COLORS.calloutBackdrop },
  callout: { overflow: 'hidden', boxShadow: `0 0 0 3px ${PAGE_COLORS.calloutEdge}` },
  calloutStage: { position: 'absolute' },
});
