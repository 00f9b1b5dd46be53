import { useState } from 'react';
import { ListHeader } from '../../components/ListHeader';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { TabStrip } from '../../components/TabStrip';
import { useDetailPane } from '../../components/useDetailPane';
import { findRecord } from '../../rules/records';
import { useCaseData, useCaseStore } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';
import { formatCount } from '../../utils/text';
import { useEditedRecord } from '../forms/useEditedRecord';
import { ClipEditor } from './clipForm/ClipEditor';
import { ClipList } from './ClipList';
import { DesignationEditor } from './designations/DesignationEditor';
import { DesignationList } from './designations/DesignationList';
import { TranscriptList } from './transcripts/TranscriptList';

const SECTION_LABELS = { clips: 'Clips', transcripts: 'Transcripts', designations: 'Designations' };
const SECTION_NOUNS = { clips: 'clip', transcripts: 'transcript', designations: 'designation' };

interface ClipsScreenProps {
  navigation: AppNavigation;
}

export function ClipsScreen({ navigation }: ClipsScreenProps) {
  const caseStore = useCaseStore();
  const [section, setSection] = useState<keyof typeof SECTION_LABELS>('clips');
  const recordCount = useCaseData((caseData) => caseData[section].length);
  const pane = useDetailPane((recordId) => {
    const designation = findRecord(caseStore.getState().caseData.designations, recordId);
    if (designation) navigation.navigate('DesignationForm', { designationId: designation.id });
    else navigation.navigate('ClipForm', { clipId: recordId });
  });

  return (
    <SplitView
      pane={pane}
      renderDetail={(recordId) => <PaneEditor recordId={recordId} onClose={pane.closeDetail} />}
    >
      <Screen>
        <ListHeader title="Transcript Clips" subtitle={formatCount(recordCount, SECTION_NOUNS[section])}>
          <TabStrip labels={SECTION_LABELS} value={section} onChange={setSection} />
        </ListHeader>
        {section === 'clips' && <ClipList pane={pane} />}
        {section === 'transcripts' && <TranscriptList />}
        {section === 'designations' && <DesignationList pane={pane} />}
      </Screen>
    </SplitView>
  );
}

interface PaneEditorProps {
  /** The id of a clip or a designation, or undefined for a new clip. */
  recordId: string | undefined;
  onClose: () => void;
}

function PaneEditor({ recordId, onClose }: PaneEditorProps) {
  const designation = useEditedRecord(
    useCaseData((caseData) => caseData.designations),
    recordId,
  );
  if (designation) return <DesignationEditor designation={designation} onClose={onClose} />;
  return <ClipEditor recordId={recordId} onClose={onClose} />;
}
