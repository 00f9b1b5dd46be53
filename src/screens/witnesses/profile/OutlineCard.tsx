import { useMemo, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Inline } from '../../../components/Inline';
import { TextField } from '../../../components/inputs/TextField';
import { Notice } from '../../../components/Notice';
import { TEXT_STYLES } from '../../../constants/scales';
import { generateOutline } from '../../../rules/witnesses/outline';
import {
  appendNewOutlineLines,
  createOutlineDraft,
  haveOutlineSourcesChanged,
  isOutlineEdited,
  listNewOutlineSections,
  type OutlineDraft,
} from '../../../rules/witnesses/outlineEdits';
import type { WitnessFormValues } from '../../../rules/witnesses/witnessEdits';
import { useCaseData } from '../../../stores/StoreProvider';

interface OutlineCardProps {
  control: Control<WitnessFormValues>;
  outline: OutlineDraft;
  onChange: (outline: OutlineDraft) => void;
}

export function OutlineCard({ control, outline, onChange }: OutlineCardProps) {
  const requestConfirmation = useConfirm();
  const issues = useCaseData((caseData) => caseData.issues);
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const clips = useCaseData((caseData) => caseData.clips);
  const [exhibitIds, clipIds] = useWatch({ control, name: ['exhibitIds', 'clipIds'] });
  const generatedText = useMemo(
    () => generateOutline({ issues, exhibits, clips }, { exhibitIds, clipIds }),
    [issues, exhibits, clips, exhibitIds, clipIds],
  );
  const [wasGenerateRequested, setWasGenerateRequested] = useState(false);
  const isEdited = isOutlineEdited(outline);

  async function replaceOutline() {
    setWasGenerateRequested(true);
    if (generatedText === '') return;
    const isConfirmed =
      !isEdited ||
      (await requestConfirmation({
        title: 'Overwrite your edits?',
        message: 'This outline has been edited. Generating it again replaces all of its text.',
        confirmLabel: 'Overwrite',
        cancelLabel: 'Keep my edits',
        isDestructive: true,
      }));
    if (isConfirmed) onChange(createOutlineDraft(generatedText, { exhibitIds, clipIds }));
  }

  /** The ways to answer changed sources without losing edits. */
  function listMergeActions() {
    if (!isEdited) return [];
    const keepAction = { label: 'Keep as is', onPress: () => onChange({ ...outline, generatedText }) };
    if (listNewOutlineSections(outline, generatedText).length === 0) return [keepAction];
    const appendLines = () =>
      onChange(appendNewOutlineLines(outline, generatedText, { exhibitIds, clipIds }));
    return [{ label: 'Add new lines at the end', onPress: appendLines }, keepAction];
  }

  return (
    <Card title="Examination outline" action={isEdited && <Badge label="Edited" tone="info" />}>
      {wasGenerateRequested && generatedText === '' && <Notice message="Link exhibits or clips first." />}
      {haveOutlineSourcesChanged(outline, generatedText) && (
        <Notice
          message="The sources have changed since this outline was written."
          actions={listMergeActions()}
        />
      )}
      <Inline>
        <Button
          label="Generate outline"
          icon="list-outline"
          variant="outline"
          size="small"
          onPress={replaceOutline}
        />
      </Inline>
      <TextField
        label="Outline"
        hint="Generated from the linked clips and exhibits, by issue. Edit it as you like; Save keeps it."
        multiline
        style={outline.text !== '' && styles.filledInput}
        value={outline.text}
        onChange={(text) => onChange({ ...outline, text })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  filledInput: { minHeight: 400, lineHeight: TEXT_STYLES.body.lineHeight },
});
