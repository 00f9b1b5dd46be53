import { useMemo } from 'react';
import { findAdjacentBoardExhibit } from '../../../rules/board';
import { getDisplayFile } from '../../../rules/presenting/pages';
import { getWorkingScene } from '../../../rules/presenting/scenes';
import { useBoardState } from '../../../stores/board/boardStore';
import { useMirroring } from '../../../stores/mirrorStore';
import { useCaseData } from '../../../stores/StoreProvider';
import type { DisplayFile } from '../../../types/board';
import { useDebouncedValue } from '../../viewer/page/useDebouncedValue';
import { usePagedDocument } from '../../viewer/page/usePagedDocument';
import { CalloutBar } from '../controls/CalloutBar';
import { NeutralCover } from '../cover/NeutralCover';
import { PaneLayout } from './PaneLayout';
import { PresenterPane } from './PresenterPane';

/** Lets the current exhibit paint before the next one's file is opened. */
const PRELOAD_DELAY_MS = 500;

interface DocumentPreloaderProps {
  file: DisplayFile;
}

function DocumentPreloader({ file }: DocumentPreloaderProps) {
  usePagedDocument(file);
  return null;
}

export function PresenterStage() {
  const { panes, activeIndex } = useBoardState(getWorkingScene);
  const { isMirrored } = useMirroring();
  // With an audience window, Blank applies to that window, and the presenter can keep working.
  const isBlank = useBoardState((state) => state.isBlank && (isMirrored || !state.hasAudienceWindow));
  const caseData = useCaseData((value) => value);
  const exhibitId = useDebouncedValue(panes[activeIndex]?.exhibitId ?? null, PRELOAD_DELAY_MS);
  const nextAttachment = useMemo(
    () => findAdjacentBoardExhibit(caseData, exhibitId, 1)?.attachment,
    [caseData, exhibitId],
  );

  return (
    <PaneLayout isBlank={isBlank}>
      {panes.length === 0 && <NeutralCover />}
      {panes.map((pane, index) => (
        <PresenterPane
          key={index}
          pane={pane}
          paneIndex={index}
          isOutlined={panes.length > 1 && index === activeIndex}
        />
      ))}
      <CalloutBar />
      {nextAttachment?.kind === 'pdf' && (
        <DocumentPreloader file={getDisplayFile(caseData.details.id, nextAttachment)} />
      )}
    </PaneLayout>
  );
}
