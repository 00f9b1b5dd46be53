import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { defineStyles } from '../../../components/theme';
import { RADIUS, SPACE } from '../../../constants/scales';
import { createThirdCallout } from '../../../rules/presenting/markup';
import { useBoardState, useBoardStore } from '../../../stores/board/boardStore';
import { useActivePaneSummary } from '../hooks/useActivePaneSummary';

const THIRD_LABELS = ['Top', 'Middle', 'Bottom'];

/** Opens and closes a callout without dragging. It floats, so that showing it does not resize the page. */
export function CalloutBar() {
  const styles = useStyles();
  const { addMark, closeCallout } = useBoardStore().getState();
  const isCalloutTool = useBoardState((state) => state.tool === 'callout');
  const pane = useActivePaneSummary();
  if (!pane?.hasPages || !(isCalloutTool || pane.hasCallout)) return null;

  return (
    <View style={styles.anchor}>
      <View style={styles.bar}>
        {pane.hasCallout ? (
          <Button label="Close callout" icon="close" variant="ghost" size="small" onPress={closeCallout} />
        ) : (
          <>
            <AppText variant="detail" color="secondary" style={styles.hint}>
              Drag a box, or
            </AppText>
            {THIRD_LABELS.map((label, index) => (
              <Button
                key={label}
                label={label}
                variant="ghost"
                size="small"
                onPress={() => addMark(createThirdCallout(pane.pageNumber, index, pane.rotation))}
              />
            ))}
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  anchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
  },
  hint: { paddingLeft: SPACE.md },
}));
