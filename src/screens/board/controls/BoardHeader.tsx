import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useDevice } from '../../../components/DeviceContext';
import { IconButton } from '../../../components/IconButton';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { SPACE } from '../../../constants/scales';
import { listBoardExhibits } from '../../../rules/board';
import { getActivePane } from '../../../rules/presenting/scenes';
import { useBoardState, useBoardStore } from '../../../stores/board/boardStore';
import { useMirroring } from '../../../stores/mirrorStore';
import { useCaseData } from '../../../stores/StoreProvider';
import { joinFacts } from '../../../utils/text';
import { ViewportButtons } from '../../viewer/page/ViewportButtons';
import { useActivePaneSummary } from '../hooks/useActivePaneSummary';

interface BoardHeaderProps {
  onLeave: () => void;
  onOpenMenu: () => void;
}

export function BoardHeader({ onLeave, onOpenMenu }: BoardHeaderProps) {
  const { audience } = useDevice().presentation;
  const isDesktop = useLayoutSize() === 'desktop';
  const { isMirrored } = useMirroring();
  const { updateViewport } = useBoardStore().getState();
  const hasAudienceWindow = useBoardState((state) => state.hasAudienceWindow);
  const zoom = useBoardState((state) => getActivePane(state)?.viewport.zoom ?? 1);
  const pane = useActivePaneSummary();
  const { boardItems, exhibits } = useCaseData((caseData) => caseData);
  const boardExhibits = useMemo(() => listBoardExhibits({ boardItems, exhibits }), [boardItems, exhibits]);
  const boardIndex = pane ? boardExhibits.indexOf(pane.exhibit) : -1;

  return (
    <View style={styles.header}>
      <IconButton icon="close" label="Leave the board" variant="well" onPress={onLeave} />
      <AppText variant="smallLabel" color="secondary" numberOfLines={2} style={styles.position}>
        {joinFacts([
          boardIndex >= 0 && `${boardIndex + 1} of ${boardExhibits.length}`,
          isMirrored && 'Mirrored',
        ])}
      </AppText>
      {audience && isDesktop && hasAudienceWindow === false && (
        <Button
          label="Open audience window"
          icon="tv-outline"
          variant="ghost"
          size="small"
          onPress={audience.openWindow}
        />
      )}
      <ViewportButtons zoom={zoom} disabled={!pane?.hasPages} onViewportChange={updateViewport} />
      <IconButton icon="ellipsis-horizontal" label="Board options" onPress={onOpenMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm, paddingTop: SPACE.xs },
  position: { flex: 1, marginLeft: SPACE.md },
});
