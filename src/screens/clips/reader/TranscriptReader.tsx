import { useMemo, useState } from 'react';
import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Screen } from '../../../components/Screen';
import { useKeyPress } from '../../../components/useKeyPress';
import { useIsShortWindow } from '../../../components/useLayoutSize';
import { getRangeStart } from '../../../rules/cites/cites';
import { listTranscriptDesignations } from '../../../rules/designations/designationList';
import type { MarkSources } from '../../../rules/transcripts/lineMarks';
import {
  findLineIndex,
  getMissingRangeError,
  listCitedLines,
} from '../../../rules/transcripts/transcriptLines';
import { useCaseData } from '../../../stores/StoreProvider';
import type { CitedLine, CitePosition, CiteRange } from '../../../types/cite';
import type { LoadedTranscript } from '../transcripts/TranscriptGate';
import { JumpBox } from './JumpBox';
import { ReaderHeader } from './ReaderHeader';
import { ReaderLineList, type ScrollRequest } from './ReaderLineList';
import { SelectionActions } from './SelectionActions';
import { useLineSelection } from './useLineSelection';
import { useReadingPosition } from './useReadingPosition';

const CONTEXT_LINE_COUNT = 1;

interface TranscriptReaderProps extends LoadedTranscript {
  /** Null opens at the remembered position. */
  initialTarget: CiteRange | null;
}

/** A `target` is shown under a line of context. Without one, `position` becomes the top line. */
function createScrollRequest(
  lines: readonly CitedLine[],
  target: CiteRange | null,
  position?: CitePosition | null,
): ScrollRequest {
  const positionIndex = position ? findLineIndex(lines, position) : 0;
  const index = target ? findLineIndex(lines, getRangeStart(target)) - CONTEXT_LINE_COUNT : positionIndex;
  return { index: Math.max(0, Math.min(index, lines.length - 1)), target };
}

function useMarkSources(transcriptId: string): MarkSources {
  const issues = useCaseData((caseData) => caseData.issues);
  const clips = useCaseData((caseData) => caseData.clips);
  const designations = useCaseData((caseData) =>
    listTranscriptDesignations(caseData.designations, transcriptId),
  );
  return useMemo(
    () => ({ issues, designations, clips: clips.filter((clip) => clip.transcriptId === transcriptId) }),
    [issues, designations, clips, transcriptId],
  );
}

export function TranscriptReader({ transcript, pages, initialTarget }: TranscriptReaderProps) {
  const lines = listCitedLines(pages);
  const markSources = useMarkSources(transcript.id);
  const saveReadingPosition = useReadingPosition(transcript.id);
  const { selection, selectLine, clearSelection } = useLineSelection();
  const [scrollRequest, setScrollRequest] = useState(() =>
    createScrollRequest(lines, initialTarget, transcript.readingPosition),
  );

  // A short window has no room for the jump box, the selection's actions and the lines together.
  const showsJumpBox = !useIsShortWindow() || selection === null;

  useKeyPress(({ key, isDialogOpen }) => {
    if (key === 'Escape' && !isDialogOpen) clearSelection();
  });

  return (
    <Screen>
      <ReaderHeader transcript={transcript} />
      {showsJumpBox && (
        <JumpBox
          pages={pages}
          initialError={initialTarget && getMissingRangeError(pages, initialTarget)}
          onJump={(target) => setScrollRequest(createScrollRequest(lines, target))}
        />
      )}
      <ReaderLineList
        lines={lines}
        markSources={markSources}
        selection={selection}
        scrollRequest={scrollRequest}
        onPressLine={selectLine}
        onTopLineChange={saveReadingPosition}
      />
      <ActionBar>
        {selection ? (
          <SelectionActions
            transcript={transcript}
            pages={pages}
            markSources={markSources}
            selection={selection}
            onDone={clearSelection}
          />
        ) : (
          <AppText variant="caption" color="secondary">
            To clip or designate, tap the first line, then the last.
          </AppText>
        )}
      </ActionBar>
    </Screen>
  );
}
