import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { DetailHeader } from '../../../components/DetailHeader';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Inline } from '../../../components/Inline';
import { Screen } from '../../../components/Screen';
import { VirtualList } from '../../../components/VirtualList';
import { CENTERED_COLUMN, SPACE } from '../../../constants/scales';
import { formatCitePosition, formatCiteRange } from '../../../rules/cites/cites';
import { listTranscriptDesignations } from '../../../rules/designations/designationList';
import { buildReadInScript, SCRIPT_SIDE_LABELS } from '../../../rules/designations/readInScript';
import { useCaseData } from '../../../stores/StoreProvider';
import type { AppNavigation, ScreenProps } from '../../../types/navigation';
import { TestimonyLine } from '../TestimonyLine';
import { TranscriptGate, type LoadedTranscript } from '../transcripts/TranscriptGate';
import { ReadInSummary } from './ReadInSummary';
import { SIDE_TONES } from './sideTones';

export function ReadInScriptScreen({ route }: ScreenProps<'ReadInScript'>) {
  return (
    <TranscriptGate transcriptId={route.params.transcriptId}>
      {(loaded) => <ReadInScriptView {...loaded} />}
    </TranscriptGate>
  );
}

function ReadInScriptView({ transcript, pages }: LoadedTranscript) {
  const navigation = useNavigation<AppNavigation>();
  const designations = useCaseData((caseData) =>
    listTranscriptDesignations(caseData.designations, transcript.id),
  );
  const script = useMemo(() => buildReadInScript(pages, designations), [pages, designations]);
  const rows = useMemo(
    () =>
      script.passages.flatMap((passage) =>
        passage.lines.map((line) => ({ id: formatCitePosition(line), line, passage })),
      ),
    [script],
  );

  return (
    <Screen>
      <DetailHeader
        title={script.pendingRulingCount > 0 ? 'Read-in script (draft)' : 'Read-in script'}
        subtitle={transcript.name}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon="share-outline"
            label="Export read-in script"
            disabled={rows.length === 0}
            onPress={() =>
              navigation.navigate('ExportPaper', { paperKey: 'readInScript', subjectId: transcript.id })
            }
          />
        }
      />
      <VirtualList
        spacing="none"
        tabIndex={0}
        data={rows}
        renderItem={({ item: { line, passage } }) => (
          <View style={styles.column}>
            {line === passage.lines[0] && (
              <Inline style={styles.passageHeading}>
                <AppText role="heading" aria-level={2} variant="cardTitle">
                  {formatCiteRange(passage.range)}
                </AppText>
                <Badge label={SCRIPT_SIDE_LABELS[passage.side]} tone={SIDE_TONES[passage.side]} />
              </Inline>
            )}
            <TestimonyLine line={line} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.column}>
            <ReadInSummary script={script} confidentiality={transcript.confidentiality} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="mic-off-outline"
            message="Nothing to read in."
            detail="Designated lines appear here unless they are withdrawn or an objection to them is sustained."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: CENTERED_COLUMN,
  passageHeading: { paddingTop: SPACE.section, paddingBottom: SPACE.xs },
});
