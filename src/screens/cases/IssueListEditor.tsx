import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { useDevice } from '../../components/DeviceContext';
import { IconButton } from '../../components/IconButton';
import { Inline } from '../../components/Inline';
import { FieldPair } from '../../components/inputs/FieldPair';
import { SPACE } from '../../constants/scales';
import { countIssueUses, type CaseFormValues } from '../../rules/case/caseDetails';
import { useCaseStore } from '../../stores/StoreProvider';
import { formatCount } from '../../utils/text';
import { FormTextField } from '../forms/FormTextField';
import type { RecordForm } from '../forms/useRecordForm';

interface IssueListEditorProps {
  form: RecordForm<CaseFormValues>;
}

export function IssueListEditor({ form: { control, getValues } }: IssueListEditorProps) {
  const { createId } = useDevice();
  const requestConfirmation = useConfirm();
  const caseStore = useCaseStore();
  const { fields, append, remove } = useFieldArray({ control, name: 'issues' });
  const [focusIndex, setFocusIndex] = useState<number | null>(null);

  function addIssue() {
    setFocusIndex(fields.length);
    append({ id: createId(), code: '', label: '' });
  }

  async function removeIssue(index: number) {
    const { id, code } = getValues(`issues.${index}`);
    const useCount = countIssueUses(caseStore.getState().caseData, id);
    const message = `When you save, it will be removed from ${formatCount(useCount, 'item')}. The items themselves stay.`;
    if (
      useCount === 0 ||
      (await requestConfirmation({
        title: `Remove ${code}?`,
        message,
        confirmLabel: 'Remove',
        isDestructive: true,
      }))
    )
      remove(index);
  }

  return (
    <Card title="Issues">
      {fields.length === 0 && (
        <AppText variant="detail" color="secondary">
          Issue codes, such as Breach or Damages, sort exhibits and testimony by what they prove.
        </AppText>
      )}
      {fields.map((field, index) => (
        <View key={field.id} style={styles.issue}>
          <View style={styles.fields}>
            <FieldPair minFieldWidth={200}>
              <FormTextField
                control={control}
                name={`issues.${index}.code`}
                label={`Issue code ${index + 1}`}
                autoFocus={index === focusIndex}
              />
              <FormTextField
                control={control}
                name={`issues.${index}.label`}
                label={`Issue label ${index + 1}`}
                placeholder="Optional"
              />
            </FieldPair>
          </View>
          <View style={styles.removeButton}>
            <IconButton
              icon="trash-outline"
              label={`Remove issue ${index + 1}`}
              onPress={() => removeIssue(index)}
            />
          </View>
        </View>
      ))}
      <Inline>
        <Button label="Add issue" icon="add" variant="outline" size="small" onPress={addIssue} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  issue: { flexDirection: 'row', gap: SPACE.xs },
  fields: { flex: 1 },
  removeButton: { marginTop: 22, marginRight: -SPACE.sm },
});
