import { getWorkingScene } from '../../../rules/presenting/scenes';
import { useBoardState } from '../../../stores/board/boardStore';
import { useMirroring } from '../../../stores/mirrorStore';
import { useWholeCase } from '../../../stores/StoreProvider';
import { NeutralCover } from '../cover/NeutralCover';
import { PagePreloader } from './PagePreloader';
import { PaneLayout } from './PaneLayout';
import { PresenterPane } from './PresenterPane';

/** Lets the current exhibit and its next page render first. */
const PRELOAD_DELAY_MS = 800;

export function PresenterStage() {
  const { panes, activeIndex } = useBoardState(getWorkingScene);
  const { isMirrored } = useMirroring();
  // With an audience window, Blank applies to that window, and the presenter can keep working.
  const isBlank = useBoardState((state) => state.isBlank && (isMirrored || !state.hasAudienceWindow));
  const caseData = useWholeCase();
  const nextExhibit = useBoardState((state) => state.findAdjacentExhibit(caseData, 1));

  return (
    <>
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
      </PaneLayout>
      {/* These keep each page ready behind Blank and before Reveal. */}
      {panes.map(({ exhibitId, pageNumber }, index) => (
        <PagePreloader key={index} exhibitId={exhibitId} pageNumber={pageNumber} delayMs={PRELOAD_DELAY_MS} />
      ))}
      {nextExhibit && <PagePreloader exhibitId={nextExhibit.id} pageNumber={1} delayMs={PRELOAD_DELAY_MS} />}
    </>
  );
}
