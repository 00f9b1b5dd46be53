import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipScroller } from '../../../components/ChipScroller';
import { usePalette } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import type { Tone } from '../../../constants/palette';
import { RADIUS, SPACE } from '../../../constants/scales';
import { getIssueTone } from '../../../constants/tones';
import type { Issue } from '../../../types/issue';

interface ClipIssueButtonsProps {
  issues: readonly Issue[];
  onClip: (issueIds: string[]) => void;
}

/** One button for each issue, in the colour that the clip will have in the reader. */
export function ClipIssueButtons({ issues, onClip }: ClipIssueButtonsProps) {
  const { tones } = usePalette();
  const choices: { label: string; tone: Tone; issueIds: string[] }[] = [
    ...issues.map(({ id, code }, index) => ({ label: code, tone: getIssueTone(index), issueIds: [id] })),
    { label: 'No issue', tone: 'neutral', issueIds: [] },
  ];
  return (
    <ChipScroller>
      <AppText variant="smallLabel" color="secondary">
        Clip as
      </AppText>
      {choices.map(({ label, tone, issueIds }) => (
        <Touchable key={issueIds.join()} label={label} onPress={() => onClip(issueIds)} style={styles.target}>
          <View style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
            <AppText variant="label" color={tone}>
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', borderRadius: RADIUS.pill },
  pill: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: RADIUS.pill },
});
