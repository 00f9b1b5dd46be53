import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { defineStyles } from '../../../components/theme';
import { RADIUS } from '../../../constants/scales';
import { findCallout } from '../../../rules/presenting/markup';
import { getPaneContent, hasVisiblePages } from '../../../rules/presenting/publicContent';
import { findRecord } from '../../../rules/records';
import { useBoardState, useBoardStore } from '../../../stores/board/boardStore';
import { useCaseData } from '../../../stores/StoreProvider';
import type { Pane } from '../../../types/board';
import type { PageHandlers } from '../../viewer/page/PageGestures';
import { SwipeArea } from '../../viewer/page/SwipeArea';
import { ExhibitPane } from './ExhibitPane';

interface PresenterPaneProps {
  pane: Pane;
  paneIndex: number;
  /** Marks the pane that the controls act on, when there are two. */
  isOutlined: boolean;
}

export function PresenterPane({ pane, paneIndex, isOutlined }: PresenterPaneProps) {
  const styles = useStyles();
  const board = useBoardStore().getState();
  const tool = useBoardState((state) => state.tool);
  const caseId = useCaseData(({ details }) => details.id);
  const exhibit = useCaseData(({ exhibits }) => findRecord(exhibits, pane.exhibitId));
  if (!exhibit) return null;

  /** The store's actions apply to the active pane, so a gesture first activates its own. */
  function bindToPane<Argument>(action: (argument: Argument) => void) {
    return (argument: Argument) => {
      board.activatePane(paneIndex);
      action(argument);
    };
  }

  const content = getPaneContent(caseId, exhibit, pane);
  const hasScrollingText = content.body?.file === null;
  const hasPages = hasVisiblePages(pane, exhibit);
  const hasCallout = findCallout(pane.marks, pane.pageNumber) !== undefined;
  // With the Callout tool, a tap closes the open callout, and the next drag makes another.
  const isToolActive = hasPages && tool !== null && !(tool === 'callout' && hasCallout);
  const handlers: PageHandlers = {
    onViewportChange: bindToPane(board.updateViewport),
    onCloseCallout: bindToPane<void>(board.closeCallout),
    tool: isToolActive
      ? {
          onBegin: bindToPane(board.beginDrag),
          onMove: board.moveDrag,
          onFinish: board.finishDrag,
          onCancel: board.cancelDrag,
        }
      : undefined,
  };
  // Nothing activates this gesture, so it observes each touch without competing for it.
  const touch = Gesture.Pan()
    .runOnJS(true)
    .manualActivation(true)
    .onBegin(() => board.activatePane(paneIndex));

  return (
    <GestureDetector gesture={touch} touchAction="pan-y">
      <View collapsable={false} style={[styles.pane, isOutlined && styles.outlined]}>
        <SwipeArea
          isEnabled={!hasPages || (tool === null && pane.viewport.zoom === 1)}
          onHorizontalSwipe={bindToPane(board.openAdjacentExhibit)}
          onVerticalSwipe={hasScrollingText ? undefined : bindToPane(board.turnPage)}
        >
          <ExhibitPane
            content={content}
            handlers={handlers}
            onRevealChange={bindToPane(board.setIsRevealed)}
          />
        </SwipeArea>
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles((palette) => ({
  pane: { flex: 1, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.tile },
  outlined: { borderColor: palette.tealText },
}));
