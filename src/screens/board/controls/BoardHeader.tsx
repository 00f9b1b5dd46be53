import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { SPACE } from '../../../constants/scales';
import { listBoardExhibits } from '../../../rules/presenting/board';
import { getActivePane } from '../../../rules/presenting/scenes';
import { useBoardState, useBoardStore } from '../../../stores/board/boardStore';
import { useMirroring } from '../../../stores/mirrorStore';
import { useWholeCase } from '../../../stores/StoreProvider';
import { joinFacts } from '../../../utils/text';
import { ViewportButtons } from '../../viewer/page/ViewportButtons';
import { AudienceWindowButton } from '../audience/AudienceWindowButton';
import { useActivePaneSummary } from '../hooks/useActivePaneSummary';
import { CalloutButtons } from './CalloutButtons';

interface BoardHeaderProps {
  onLeave: () => void;
  onOpenMenu: () => void;
}

export function BoardHeader({ onLeave, onOpenMenu }: BoardHeaderProps) {
  const { isMirrored } = useMirroring();
  const { updateViewport } = useBoardStore().getState();
  const hasAudienceWindow = useBoardState((state) => state.hasAudienceWindow);
  const zoom = useBoardState((state) => getActivePane(state)?.viewport.zoom ?? 1);
  const isCalloutTool = useBoardState((state) => state.tool === 'callout');
  const pane = useActivePaneSummary();
  const { boardItems, exhibits } = useWholeCase();
  const boardExhibits = useMemo(() => listBoardExhibits({ boardItems, exhibits }), [boardItems, exhibits]);
  const boardIndex = pane ? boardExhibits.indexOf(pane.exhibit) : -1;
  const status = joinFacts([
    boardIndex >= 0 && `${boardIndex + 1} of ${boardExhibits.length}`,
    isMirrored && 'Mirrored',
  ]);
  const hasCalloutButtons = pane !== null && pane.hasPages && (isCalloutTool || pane.hasCallout);
  const hasCalloutHint = hasCalloutButtons && !pane.hasCallout;

  return (
    <View style={styles.header}>
      <IconButton icon="close" label="Leave the board" variant="well" onPress={onLeave} />
      <AppText
        variant="smallLabel"
        color="secondary"
        numberOfLines={2}
        style={[styles.status, hasCalloutHint && styles.hint]}
      >
        {hasCalloutHint ? 'Drag a box, or:' : status}
      </AppText>
      {hasCalloutButtons ? (
        <CalloutButtons {...pane} />
      ) : (
        <>
          {hasAudienceWindow === false && <AudienceWindowButton />}
          <ViewportButtons zoom={zoom} disabled={!pane?.hasPages} onViewportChange={updateViewport} />
        </>
      )}
      <IconButton icon="ellipsis-horizontal" label="Board actions" onPress={onOpenMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.xs,
  },
  status: { flex: 1, marginLeft: SPACE.sm },
  hint: { textAlign: 'right' },
});
