import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Inline } from '../../../components/Inline';
import { defineStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { INPUT_HEIGHT, RADIUS, SPACE } from '../../../constants/scales';
import { isConfidential } from '../../../rules/confidentiality';
import type { CiteLink } from '../../../rules/trial/citeLinks';
import type { Exhibit } from '../../../types/exhibit';
import { RecordStateBadge } from '../record/RecordStateBadge';

export type EvidenceTarget = { exhibitId: string } | { citeLink: CiteLink };

export interface EvidenceLinks {
  exhibits: readonly Exhibit[];
  citeLinks: readonly CiteLink[];
}

interface EvidenceButtonsProps extends EvidenceLinks {
  onOpen: (target: EvidenceTarget) => void;
}

/** Links are buttons beside the text, because a word inside a line is too small to hit while standing. */
export function EvidenceButtons({ exhibits, citeLinks, onOpen }: EvidenceButtonsProps) {
  const styles = useStyles();
  return (
    <Inline>
      {exhibits.map((exhibit) => (
        <Touchable key={exhibit.id} onPress={() => onOpen({ exhibitId: exhibit.id })} style={styles.button}>
          <Icon name={isConfidential(exhibit) ? 'lock-closed' : 'document-text-outline'} color="teal" />
          <AppText variant="button" color="teal" style={styles.label}>
            {exhibit.label}
          </AppText>
          <RecordStateBadge exhibitId={exhibit.id} />
        </Touchable>
      ))}
      {citeLinks.map((citeLink, index) => (
        <Touchable key={index} onPress={() => onOpen({ citeLink })} style={styles.button}>
          <Icon name="chatbox-ellipses-outline" color="teal" />
          <AppText variant="button" color="teal" style={styles.label}>
            {citeLink.label}
          </AppText>
        </Touchable>
      ))}
    </Inline>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: palette.tones.teal.fill,
  },
  label: { flexShrink: 1 },
}));
