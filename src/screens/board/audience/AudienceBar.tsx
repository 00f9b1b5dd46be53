import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { defineStyles } from '../../../components/theme';
import { MIN_TARGET_SIZE, SPACE } from '../../../constants/scales';
import { getAudienceFrame } from '../../../rules/presenting/publicContent';
import { useBoardState, useBoardStore } from '../../../stores/board/boardStore';
import { useWholeCase } from '../../../stores/StoreProvider';
import type { AudienceFrame } from '../../../types/board';

function describeFrame({ isBlank, panes }: AudienceFrame): string {
  if (isBlank) return 'The audience sees a blank screen.';
  const paneNames = panes.map(
    ({ label, body }) => `${label} (${body ? `p. ${body.pageNumber}` : 'not revealed'})`,
  );
  return `The audience sees ${paneNames.join(' and ') || 'the cover'}.`;
}

/** Says what the audience window shows, and publishes the preview. */
export function AudienceBar() {
  const styles = useStyles();
  const { details, exhibits } = useWholeCase();
  const { publishPreview, discardPreview } = useBoardStore().getState();
  const hasAudienceWindow = useBoardState((state) => state.hasAudienceWindow);
  const hasPreview = useBoardState((state) => state.preview !== null);
  const description = useBoardState((state) => describeFrame(getAudienceFrame(details.id, exhibits, state)));
  if (!hasAudienceWindow && !hasPreview) return null;

  return (
    <View style={styles.bar}>
      {hasPreview ? (
        <Badge label="Preview" tone="warning" icon="eye-outline" />
      ) : (
        <Badge label="Live" tone="success" icon="radio-outline" />
      )}
      <AppText role="status" variant="detail" style={styles.description}>
        {hasAudienceWindow ? description : 'The audience window is closed.'}
      </AppText>
      {hasPreview && (
        <>
          <Button label="Cancel preview" variant="onBand" size="small" onPress={discardPreview} />
          <Button label="Publish" icon="tv-outline" variant="amber" size="small" onPress={publishPreview} />
        </>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    // The height is the same with and without buttons, so that publishing does not resize the page.
    minHeight: MIN_TARGET_SIZE + 2 * SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    backgroundColor: palette.well,
  },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
}));
