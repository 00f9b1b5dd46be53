import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CheckboxIcon } from '../../../components/CheckboxIcon';
import { defineStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { ELEVATION, RADIUS, SPACE } from '../../../constants/scales';
import type { OutlineLine } from '../../../rules/trial/outlineLines';
import { EvidenceButtons, type EvidenceLinks, type EvidenceTarget } from './EvidenceButtons';

interface OutlineRowProps {
  line: OutlineLine;
  isTicked: boolean;
  isNext: boolean;
  findLinks: (text: string) => EvidenceLinks;
  onToggle: (line: OutlineLine) => void;
  onOpenEvidence: (target: EvidenceTarget) => void;
}

export const OutlineRow = memo(function OutlineRow({
  line,
  isTicked,
  isNext,
  findLinks,
  onToggle,
  onOpenEvidence,
}: OutlineRowProps) {
  const styles = useStyles();
  const links = useMemo(() => findLinks(line.text), [findLinks, line.text]);
  if (line.isHeading) {
    return (
      <AppText role="heading" aria-level={3} variant="title" color="tealText" style={styles.heading}>
        {line.text}
      </AppText>
    );
  }
  return (
    <View style={[styles.row, isNext && styles.next]}>
      <Touchable role="checkbox" aria-checked={isTicked} onPress={() => onToggle(line)} style={styles.line}>
        <CheckboxIcon isChecked={isTicked} size={28} />
        <AppText variant="large" color={isTicked ? 'muted' : 'text'} style={styles.text}>
          {line.text}
        </AppText>
      </Touchable>
      {links.exhibits.length + links.citeLinks.length > 0 && (
        <View style={styles.links}>
          <EvidenceButtons {...links} onOpen={onOpenEvidence} />
        </View>
      )}
    </View>
  );
});

const useStyles = defineStyles((palette) => ({
  heading: { paddingTop: SPACE.md },
  row: { borderRadius: RADIUS.control, backgroundColor: palette.card, boxShadow: ELEVATION.card },
  next: { boxShadow: `inset 0 0 0 3px ${palette.accent}` },
  line: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.lg,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
  links: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
}));
