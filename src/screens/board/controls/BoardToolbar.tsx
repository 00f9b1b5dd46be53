import { View } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { defineStyles } from '../../../components/theme';
import { RADIUS, SPACE } from '../../../constants/scales';
import { useBoardState, useBoardStore } from '../../../stores/board/boardStore';
import { useWholeCase } from '../../../stores/StoreProvider';
import type { BoardTool } from '../../../types/board';
import { useActivePaneSummary } from '../hooks/useActivePaneSummary';
import { ToolButton } from './ToolButton';

const TOOLS: { tool: BoardTool; label: string; icon: IconName }[] = [
  { tool: 'callout', label: 'Callout', icon: 'scan-outline' },
  { tool: 'highlight', label: 'Highlight', icon: 'brush-outline' },
  { tool: 'stroke', label: 'Draw', icon: 'pencil-outline' },
  { tool: 'pointer', label: 'Pointer', icon: 'radio-button-on-outline' },
];

interface BoardToolbarProps {
  /** `rail` stands beside the exhibit, for a phone that is held sideways. */
  variant: 'bar' | 'rail';
  onCallUp: () => void;
  onSideBySide: () => void;
}

export function BoardToolbar({ variant, onCallUp, onSideBySide }: BoardToolbarProps) {
  const styles = useStyles();
  const board = useBoardStore().getState();
  const selectedTool = useBoardState((state) => state.tool);
  const isBlank = useBoardState((state) => state.isBlank);
  const pane = useActivePaneSummary();
  const caseData = useWholeCase();
  const previousExhibit = useBoardState((state) => state.findAdjacentExhibit(caseData, -1));
  const nextExhibit = useBoardState((state) => state.findAdjacentExhibit(caseData, 1));

  return (
    <View style={[styles.toolbar, styles[variant]]}>
      <View style={styles.group}>
        {TOOLS.map(({ tool, label, icon }) => (
          <ToolButton
            key={tool}
            icon={icon}
            label={label}
            isOn={tool === selectedTool}
            disabled={!pane?.hasPages}
            onPress={() => board.selectTool(tool === selectedTool ? null : tool)}
          />
        ))}
        <ToolButton
          icon="arrow-undo-outline"
          label="Undo"
          disabled={!pane?.canUndo}
          onPress={board.undoMarkChange}
        />
        <ToolButton
          icon="copy-outline"
          label="Compare side by side"
          caption="Compare"
          isOn={pane?.isSideBySide ?? false}
          disabled={!pane}
          onPress={pane?.isSideBySide ? board.removeInactivePane : onSideBySide}
        />
      </View>
      <View style={styles.group}>
        <ToolButton
          icon="play-skip-back-outline"
          label="Previous exhibit"
          caption="Exhibit"
          disabled={!previousExhibit}
          onPress={() => board.openAdjacentExhibit(-1)}
        />
        <ToolButton
          icon="chevron-back"
          label="Previous page"
          caption="Page"
          disabled={!pane?.hasPreviousPage}
          onPress={() => board.turnPage(-1)}
        />
        <ToolButton icon="keypad-outline" label="Call up" isPrimary onPress={onCallUp} />
        <ToolButton
          icon="eye-off-outline"
          label="Blank"
          isPrimary
          isOn={isBlank}
          onPress={board.toggleBlank}
        />
        <ToolButton
          icon="chevron-forward"
          label="Next page"
          caption="Page"
          disabled={!pane?.hasNextPage}
          onPress={() => board.turnPage(1)}
        />
        <ToolButton
          icon="play-skip-forward-outline"
          label="Next exhibit"
          caption="Exhibit"
          disabled={!nextExhibit}
          onPress={() => board.openAdjacentExhibit(1)}
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACE.lg,
    rowGap: SPACE.xs,
    margin: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  bar: {},
  rail: { width: 190 },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 330,
    maxWidth: 520,
    gap: 2,
  },
}));
