import { memo, useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { DateField } from '../../components/inputs/DateField';
import { FieldPair } from '../../components/inputs/FieldPair';
import { TextField } from '../../components/inputs/TextField';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Tile } from '../../components/Tile';
import { CONFIDENTIALITY_LABELS } from '../../constants/labels';
import type { PendingImport } from '../../rules/transcripts/pendingImport';
import { formatPageSpan } from '../../rules/transcripts/transcriptLookup';
import { useCaseStore } from '../../stores/StoreProvider';
import type { Transcript } from '../../types/transcript';
import { WitnessLinkField } from '../forms/linkFields';
import { PagePreview } from './PagePreview';

interface PendingImportCardProps {
  pendingImport: PendingImport;
  nameError: string | null;
  startsWithPreview: boolean;
  onChange: (pendingImport: PendingImport) => void;
  onRemove: (transcriptId: string) => void;
}

export const PendingImportCard = memo(function PendingImportCard({
  pendingImport,
  nameError,
  startsWithPreview,
  onChange,
  onRemove,
}: PendingImportCardProps) {
  const { fileName, transcript, newWitnessName, previewPages, warnings } = pendingImport;
  const caseStore = useCaseStore();
  // Read once, so that the witnesses which the import adds don't give every card a new field as it closes.
  const [hasWitnesses] = useState(() => caseStore.getState().caseData.witnesses.length > 0);
  const changeTranscript = (changes: Partial<Transcript>) =>
    onChange({ ...pendingImport, transcript: { ...transcript, ...changes } });

  return (
    <View role="group" aria-label={fileName}>
      <Card>
        <Row
          variant="flat"
          title={fileName}
          facts={formatPageSpan(transcript)}
          leading={<Tile icon="book-outline" />}
          actions={
            <IconButton icon="close" label={`Remove ${fileName}`} onPress={() => onRemove(transcript.id)} />
          }
        />
        {warnings.length > 0 && <Notice message={warnings.join('\n')} />}
        <FieldPair minFieldWidth={170}>
          <TextField
            label="Name"
            hint="Used in cites, as in Lee Dep. 45:12."
            autoCapitalize="words"
            value={transcript.name}
            error={nameError ?? undefined}
            onChange={(name) => changeTranscript({ name })}
          />
          <DateField label="Date" value={transcript.date} onChange={(date) => changeTranscript({ date })} />
        </FieldPair>
        {transcript.witnessId === null && (
          <TextField
            label="New witness"
            hint="Added to your witnesses. Leave it empty to add nobody."
            autoCapitalize="words"
            value={newWitnessName}
            onChange={(name) => onChange({ ...pendingImport, newWitnessName: name })}
          />
        )}
        {hasWitnesses && (
          <WitnessLinkField
            label={transcript.witnessId === null ? 'Or one of your witnesses' : 'Witness'}
            value={transcript.witnessId}
            onChange={(witnessId) => changeTranscript({ witnessId })}
          />
        )}
        <ChoiceField
          label="Confidentiality"
          hint="Its clips and designations get at least this level."
          labels={CONFIDENTIALITY_LABELS}
          value={transcript.confidentiality}
          onChange={(confidentiality) => changeTranscript({ confidentiality })}
        />
        <PagePreview pages={previewPages} startsOpen={startsWithPreview} />
      </Card>
    </View>
  );
});
