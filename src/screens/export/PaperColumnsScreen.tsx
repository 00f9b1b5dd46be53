import { useFieldArray } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDevice } from '../../components/DeviceContext';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import {
  listColumnSettings,
  listDefaultColumnSettings,
  saveColumnSettings,
} from '../../rules/papers/columns';
import { findPaper } from '../../rules/papers/papers';
import { useCaseData } from '../../stores/StoreProvider';
import { useCaseEdits } from '../../stores/useCaseEdits';
import type { ScreenProps } from '../../types/navigation';
import type { PaperDefinition } from '../../types/paperDefinition';
import type { ColumnSetting } from '../../types/paperLayout';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { useRecordForm } from '../forms/useRecordForm';
import { UnknownPaper } from './UnknownPaper';

const MODE_LABELS: Record<ColumnSetting['mode'], string> = {
  filled: 'Filled in',
  blank: 'Blank',
  hidden: 'Hidden',
};

interface ColumnsEditorProps {
  definition: PaperDefinition;
  onClose: () => void;
}

function ColumnsEditor({ definition: { key: paperKey, name, columns }, onClose }: ColumnsEditorProps) {
  const { createId } = useDevice();
  const { editCase } = useCaseEdits();
  const paperLayouts = useCaseData((caseData) => caseData.paperLayouts);
  const form = useRecordForm({
    draftKey: `columns-${paperKey}`,
    savedValues: { columns: listColumnSettings(columns, paperLayouts, paperKey) },
    saveValues: (values) =>
      editCase({
        label: 'Changed a paper’s columns',
        rule: (caseData, context) => saveColumnSettings(caseData, { paperKey, ...values }, context),
      }),
    onClose,
  });
  const { control } = form;
  const { fields, append, move, remove, replace } = useFieldArray({ control, name: 'columns' });

  return (
    <FormScreen form={form} title="Columns" subtitle={name}>
      <Notice
        tone="info"
        icon="information-circle-outline"
        message="Columns print in this order. A blank one keeps its heading, to be filled in by hand. This case remembers your choice."
      />
      {fields.map((field, index) => {
        const column = columns.find(({ key }) => key === field.key);
        const columnName = column?.heading ?? `Blank column ${index + 1}`;
        return (
          <Card
            key={field.id}
            title={columnName}
            action={
              <>
                <IconButton
                  icon="arrow-up"
                  label={`Move ${columnName} up`}
                  disabled={index === 0}
                  onPress={() => move(index, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={`Move ${columnName} down`}
                  disabled={index === fields.length - 1}
                  onPress={() => move(index, index + 1)}
                />
              </>
            }
          >
            <FormTextField
              control={control}
              name={`columns.${index}.heading`}
              label={`Heading for ${columnName}`}
              autoCapitalize="words"
            />
            {column ? (
              <FormChoiceField
                control={control}
                name={`columns.${index}.mode`}
                label={`Print ${columnName} as`}
                labels={MODE_LABELS}
              />
            ) : (
              <Button
                label="Remove"
                accessibleName={`Remove ${columnName}`}
                icon="trash-outline"
                variant="ghostRed"
                size="small"
                onPress={() => remove(index)}
              />
            )}
          </Card>
        );
      })}
      <Button
        label="Add a blank column"
        icon="add"
        variant="outline"
        onPress={() => append({ key: createId(), heading: '', mode: 'blank' })}
      />
      <Button
        label="Restore the standard columns"
        variant="ghost"
        onPress={() => replace(listDefaultColumnSettings(columns))}
      />
    </FormScreen>
  );
}

export function PaperColumnsScreen({ navigation, route }: ScreenProps<'PaperColumns'>) {
  const definition = findPaper(route.params?.paperKey);
  return definition ? (
    <ColumnsEditor definition={definition} onClose={navigation.goBack} />
  ) : (
    <UnknownPaper onClose={navigation.goBack} />
  );
}
