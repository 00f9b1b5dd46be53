import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRowFrame } from '../../../components/ListRowFrame';
import { defineStyles, usePalette } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { PARTY_LABELS } from '../../../constants/labels';
import type { Tone } from '../../../constants/palette';
import { SPACE } from '../../../constants/scales';
import { getIssueTone } from '../../../constants/tones';
import { formatCitePosition } from '../../../rules/cites/cites';
import { getLineMarks, type LineMarks, type MarkSources } from '../../../rules/transcripts/lineMarks';
import type { CitedLine } from '../../../types/cite';
import { wrapToColumns } from '../../../utils/wrapToColumns';
import { SIDE_TONES } from '../designations/sideTones';
import { LINE_ROLE_COLORS } from '../lineRoleColors';
import { ISSUE_STRIPE_WIDTH, PARTY_MARK_WIDTH, type ReaderLayout } from './readerLayout';

interface ReaderLineProps {
  line: CitedLine;
  height: number;
  layout: ReaderLayout;
  markSources: MarkSources;
  startsPage: boolean;
  isSelected: boolean;
  /** Part of the cite that the reader was opened at or jumped to. */
  isTarget: boolean;
  onPress: (line: CitedLine) => void;
}

/** Says in words what the colours show. */
function describeMarks({ isClipped, issues, parties, isStruck }: LineMarks): string[] {
  return [
    isClipped ? 'clipped' : [],
    issues.map(({ code }) => code),
    parties.map((party) => `designated by ${PARTY_LABELS[party]}`),
    isStruck ? 'objection sustained' : [],
  ].flat();
}

export const ReaderLine = memo(function ReaderLine({
  line,
  height,
  layout,
  markSources,
  startsPage,
  isSelected,
  isTarget,
  onPress,
}: ReaderLineProps) {
  const styles = useStyles();
  const { tones } = usePalette();
  const cite = formatCitePosition(line);
  const marks = getLineMarks(line, markSources);
  const issueTones = marks.issues.map((issue) => getIssueTone(markSources.issues.indexOf(issue)));
  const stripeTones: Tone[] =
    marks.isClipped && issueTones.length === 0 ? ['neutral'] : [...new Set(issueTones)];
  const [fillTone] = stripeTones;
  // Only the fill's own tone and the main text colour have enough contrast on an issue's fill.
  const clippedColor = fillTone && (line.role === 'question' ? fillTone : 'text');

  return (
    <ListRowFrame>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        label={[`${cite} ${line.text}`.trim(), ...describeMarks(marks)].join(', ')}
        onPress={() => onPress(line)}
        style={[styles.row, { width: layout.rowWidth, height }]}
      >
        <View style={[styles.margin, { width: layout.citeWidth }, isTarget && styles.target]}>
          <AppText
            variant={startsPage ? 'smallLabel' : 'caption'}
            color={isTarget ? 'text' : 'secondary'}
            isFigure
          >
            {cite}
          </AppText>
        </View>
        {fillTone && (
          <View style={styles.stripes}>
            {stripeTones.map((tone) => (
              <View key={tone} style={[styles.segment, { backgroundColor: tones[tone].text }]} />
            ))}
          </View>
        )}
        <View
          style={[
            styles.body,
            fillTone ? { backgroundColor: tones[fillTone].fill } : styles.stripeGap,
            marks.parties.length === 0 && styles.partyGap,
            isSelected && styles.selected,
          ]}
        >
          <AppText
            variant="mono"
            color={isSelected ? 'onBand' : (clippedColor ?? LINE_ROLE_COLORS[line.role])}
            allowFontScaling={false}
            style={[
              { fontSize: layout.fontSize, lineHeight: layout.lineHeight },
              marks.isStruck && styles.struck,
            ]}
          >
            {wrapToColumns(line.text, layout.columnCount).join('\n')}
          </AppText>
        </View>
        {marks.parties.length > 0 && (
          <View style={styles.parties}>
            {marks.parties.map((party) => (
              <View key={party} style={[styles.segment, { backgroundColor: tones[SIDE_TONES[party]].fill }]}>
                <AppText variant="smallLabel" color={SIDE_TONES[party]} maxFontSizeMultiplier={1.3}>
                  {PARTY_LABELS[party].charAt(0)}
                </AppText>
              </View>
            ))}
          </View>
        )}
        <View style={[styles.divider, startsPage && styles.pageDivider]} />
      </Touchable>
    </ListRowFrame>
  );
});

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', alignSelf: 'center', backgroundColor: palette.card },
  margin: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xs,
    backgroundColor: palette.well,
  },
  target: {
    borderLeftWidth: 3,
    borderLeftColor: palette.accent,
    backgroundColor: palette.tones.warning.fill,
  },
  stripes: { width: ISSUE_STRIPE_WIDTH },
  parties: { width: PARTY_MARK_WIDTH },
  stripeGap: { marginLeft: ISSUE_STRIPE_WIDTH },
  partyGap: { marginRight: PARTY_MARK_WIDTH },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, justifyContent: 'center', paddingLeft: SPACE.sm },
  selected: { backgroundColor: palette.tealFill },
  struck: { textDecorationLine: 'line-through' },
  divider: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    opacity: 0.15,
    backgroundColor: palette.inputEdge,
  },
  pageDivider: { opacity: 1 },
}));
