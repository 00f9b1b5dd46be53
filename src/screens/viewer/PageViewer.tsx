import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { defineStyles } from '../../components/theme';
import { useKeyPress } from '../../components/useKeyPress';
import { SPACE } from '../../constants/scales';
import type { DisplayFile } from '../../types/board';
import type { Exhibit } from '../../types/exhibit';
import { FIT_VIEWPORT, fitViewport } from '../../utils/pageGeometry';
import { GoToPageSheet } from './GoToPageSheet';
import { DocumentStage } from './page/DocumentStage';
import { getViewportUpdateForKey, PAGE_OFFSET_BY_KEY } from './page/pageKeys';
import { SwipeArea } from './page/SwipeArea';
import { ViewportButtons } from './page/ViewportButtons';

interface PageViewerProps {
  exhibit: Exhibit;
  file: DisplayFile;
  initialPageNumber: number;
}

export function PageViewer({ exhibit, file, initialPageNumber }: PageViewerProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const [viewport, setViewport] = useState(FIT_VIEWPORT);
  const [isGoToOpen, setIsGoToOpen] = useState(false);
  const position = `${pageNumber} of ${file.pageCount}`;

  function openPage(nextPageNumber: number) {
    if (nextPageNumber < 1 || nextPageNumber > file.pageCount) return;
    setPageNumber(nextPageNumber);
    setViewport(fitViewport);
  }

  const turnPage = (offset: 1 | -1) => openPage(pageNumber + offset);

  useKeyPress((keyPress) => {
    if (isGoToOpen || keyPress.hasCommandModifier) return;
    const viewportUpdate = getViewportUpdateForKey(keyPress);
    const pageOffset = PAGE_OFFSET_BY_KEY[keyPress.key];
    if (viewportUpdate) setViewport(viewportUpdate);
    else if (pageOffset) turnPage(pageOffset);
  });

  return (
    <>
      <View style={styles.stage}>
        <SwipeArea isEnabled={viewport.zoom === 1} onHorizontalSwipe={turnPage} onVerticalSwipe={turnPage}>
          <DocumentStage
            file={file}
            label={exhibit.label}
            pageNumber={pageNumber}
            viewport={viewport}
            handlers={{ onViewportChange: setViewport }}
          />
        </SwipeArea>
      </View>
      <View style={[styles.toolbar, { paddingBottom: bottom + SPACE.sm }]}>
        <View style={styles.group}>
          <IconButton
            icon="chevron-back"
            label="Previous page"
            variant="well"
            disabled={pageNumber === 1}
            onPress={() => turnPage(-1)}
          />
          <Button
            label={position}
            accessibleName={`${position}, go to page`}
            variant="ghost"
            size="small"
            onPress={() => setIsGoToOpen(true)}
          />
          <IconButton
            icon="chevron-forward"
            label="Next page"
            variant="well"
            disabled={pageNumber === file.pageCount}
            onPress={() => turnPage(1)}
          />
        </View>
        <View style={styles.group}>
          <ViewportButtons zoom={viewport.zoom} onViewportChange={setViewport} />
        </View>
      </View>
      <GoToPageSheet
        exhibit={exhibit}
        isOpen={isGoToOpen}
        onClose={() => setIsGoToOpen(false)}
        onSelectPage={openPage}
      />
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  stage: { flex: 1, padding: SPACE.sm, backgroundColor: palette.border },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.lg,
    padding: SPACE.sm,
    backgroundColor: palette.card,
  },
  group: { flexDirection: 'row', alignItems: 'center' },
}));
