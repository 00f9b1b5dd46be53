import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useDevice } from '../../../components/DeviceContext';
import { IconButton } from '../../../components/IconButton';
import { Inline } from '../../../components/Inline';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { Notice } from '../../../components/Notice';
import { SPACE } from '../../../constants/scales';
import { formatCiteRange } from '../../../rules/cites/cites';
import { clipTranscriptRange } from '../../../rules/clips/clipEdits';
import { addDesignations } from '../../../rules/designations/designationEdits';
import { formatDesignationKind } from '../../../rules/designations/designationRulings';
import type { MarkSources } from '../../../rules/transcripts/lineMarks';
import { getMissingRangeError, getRangeText } from '../../../rules/transcripts/transcriptLines';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { CiteRange } from '../../../types/cite';
import type { Designator } from '../../../types/designation';
import type { EditRule } from '../../../types/edit';
import type { LoadedTranscript } from '../transcripts/TranscriptGate';
import { useCopyQuotation } from '../useCopyQuotation';
import { ClipIssueButtons } from './ClipIssueButtons';
import { OverlappingRecordLinks } from './OverlappingRecordLinks';

const DESIGNATORS: Designator[] = [
  { party: 'plaintiff', kind: 'designation' },
  { party: 'plaintiff', kind: 'counter' },
  { party: 'defendant', kind: 'designation' },
  { party: 'defendant', kind: 'counter' },
];

interface SelectionActionsProps extends LoadedTranscript {
  markSources: MarkSources;
  selection: CiteRange;
  onDone: () => void;
}

export function SelectionActions({
  transcript,
  pages,
  markSources,
  selection,
  onDone,
}: SelectionActionsProps) {
  const { playHapticFeedback } = useDevice();
  const { tryEditCase } = useCaseEdits();
  const copyQuotation = useCopyQuotation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const transcriptId = transcript.id;
  const cite = formatCiteRange(selection);
  // In an excerpt, a selection can span pages that are not there.
  const gapError = getMissingRangeError(pages, selection);

  async function saveSelection(label: string, rule: EditRule) {
    if (!(await tryEditCase({ label, rule, offersUndo: true }))) return;
    playHapticFeedback();
    onDone();
  }

  function clipSelection(issueIds: string[]) {
    return saveSelection(`Clipped ${cite}`, (caseData, context) =>
      clipTranscriptRange(caseData, { transcriptId, pages, range: selection, issueIds }, context),
    );
  }

  function designateSelection(designator: Designator) {
    return saveSelection(`Designated ${cite}`, (caseData, context) =>
      addDesignations(caseData, { ...designator, transcriptId }, [{ range: selection, remark: '' }], context),
    );
  }

  const menuItems = DESIGNATORS.map((designator): MenuItem => ({
    label: formatDesignationKind(designator),
    icon: designator.kind === 'counter' ? 'return-down-back-outline' : 'reader-outline',
    onPress: () => designateSelection(designator),
  }));

  return (
    <View style={styles.container}>
      <Inline style={styles.toolbar}>
        <AppText variant="cardTitle" style={styles.cite}>
          {cite}
        </AppText>
        <Button
          label="Designate"
          variant="ghost"
          size="small"
          disabled={!!gapError}
          onPress={() => setIsMenuOpen(true)}
        />
        <IconButton
          icon="copy-outline"
          label="Copy"
          disabled={!!gapError}
          onPress={() => copyQuotation(transcript.name, selection, getRangeText(pages, selection))}
        />
        <IconButton icon="close" label="Clear selection" onPress={onDone} />
      </Inline>
      {gapError ? (
        <Notice tone="danger" message={`${gapError} Select lines on one side of the gap.`} />
      ) : (
        <ClipIssueButtons issues={markSources.issues} onClip={clipSelection} />
      )}
      <OverlappingRecordLinks markSources={markSources} selection={selection} />
      <MenuSheet
        title={`Designate ${cite}`}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={menuItems}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: -SPACE.sm },
  toolbar: { gap: 0, marginRight: -SPACE.md },
  cite: { flexGrow: 1 },
});
