import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { defineStyles, usePalette } from '../../../components/theme';
import { VirtualList } from '../../../components/VirtualList';
import { SPACE } from '../../../constants/scales';
import { compareRanges, containsPosition, formatCitePosition } from '../../../rules/cites/cites';
import {
  expandToQuestionAndAnswer,
  findRangeIndexes,
  getMissingRangeError,
  listCitedLines,
} from '../../../rules/transcripts/transcriptLines';
import { formatSpokenRange } from '../../../rules/trial/spokenCites';
import { useTranscriptPages } from '../../../stores/useTranscriptPages';
import type { CiteRange } from '../../../types/cite';
import type { Transcript } from '../../../types/transcript';
import { SpokenCite } from './SpokenCite';

/** Few enough that the question is in view when the sheet opens. */
const LEADING_LINE_COUNT = 3;
const TRAILING_LINE_COUNT = 12;

interface TranscriptPassageProps {
  transcript: Transcript;
  range: CiteRange;
}

/** The cited lines are marked, the rest of their question and answer is bold, and the context is grey. */
export function TranscriptPassage({ transcript, range }: TranscriptPassageProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { pages, errorMessage } = useTranscriptPages(transcript);
  const problem = errorMessage ?? (pages && getMissingRangeError(pages, range));
  if (problem) return <EmptyState icon="alert-circle-outline" message={problem} />;
  if (!pages) return <ActivityIndicator aria-label="Loading the transcript" color={palette.tealText} />;

  const exchange = expandToQuestionAndAnswer(pages, range);
  const allLines = listCitedLines(pages);
  const { startIndex, endIndex } = findRangeIndexes(allLines, exchange);
  const lines = allLines
    .slice(Math.max(0, startIndex - LEADING_LINE_COUNT), endIndex + TRAILING_LINE_COUNT)
    .map((line) => ({ ...line, id: formatCitePosition(line) }));

  return (
    <VirtualList
      spacing="none"
      tabIndex={0}
      data={lines}
      ListHeaderComponentStyle={styles.spokenCite}
      ListHeaderComponent={
        <SpokenCite source={transcript} range={range}>
          {compareRanges(exchange, range) !== 0 && (
            <AppText variant="detail" color="teal">
              Whole question and answer: {formatSpokenRange(exchange)}
            </AppText>
          )}
        </SpokenCite>
      }
      renderItem={({ item }) => {
        const isInExchange = containsPosition(exchange, item);
        const isCited = containsPosition(range, item);
        return (
          <View style={[styles.line, isCited && styles.cited]}>
            <AppText isFigure variant="caption" color={isCited ? 'text' : 'muted'} style={styles.position}>
              {item.id}
            </AppText>
            <AppText
              variant={isInExchange ? 'heading' : 'body'}
              color={isInExchange ? 'text' : 'secondary'}
              style={styles.text}
            >
              {item.text}
            </AppText>
          </View>
        );
      }}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  spokenCite: { paddingBottom: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm, padding: SPACE.xs },
  cited: { backgroundColor: palette.tones.warning.fill },
  position: { minWidth: 44 },
  text: { flex: 1 },
}));
