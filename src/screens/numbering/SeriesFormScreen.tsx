import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldPair } from '../../components/inputs/FieldPair';
import { LabeledField } from '../../components/inputs/LabeledField';
import { SwitchField } from '../../components/inputs/SwitchField';
import {
  previewSeries,
  saveSeries,
  toSeriesFormValues,
  type SeriesFormValues,
} from '../../rules/numbering/seriesForm';
import { useWholeCase } from '../../stores/StoreProvider';
import { useCaseEdits } from '../../stores/useCaseEdits';
import type { ScreenProps } from '../../types/navigation';
import type { NumberSeries } from '../../types/numberSeries';
import { DeleteRecordButton } from '../forms/DeleteRecordButton';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormField } from '../forms/FormField';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { useRecordForm } from '../forms/useRecordForm';
import { NumberChangesPreview } from './NumberChangesPreview';

const STYLE_LABELS: Record<NumberSeries['style'], string> = {
  numbers: 'Numbers',
  letters: 'Letters: Z, AA, AB',
  repeatedLetters: 'Letters: Z, AA, BB',
};

export function SeriesFormScreen({ navigation, route }: ScreenProps<'SeriesForm'>) {
  const savedPrefix = route.params?.prefix;
  const caseData = useWholeCase();
  const { editCase } = useCaseEdits();
  const isSavedDefault = savedPrefix === caseData.details.defaultPrefix;
  const hasExhibits = caseData.exhibits.some(({ prefix }) => prefix === savedPrefix);
  const seriesId = caseData.numberSeries.find(({ prefix }) => prefix === savedPrefix)?.id;

  const form = useRecordForm({
    draftKey: `series:${savedPrefix ?? 'new'}`,
    savedValues: toSeriesFormValues(caseData, savedPrefix),
    saveValues: (values) =>
      editCase({
        label: 'Changed numbering',
        offersUndo: hasExhibits,
        rule: (currentCase, context) => saveSeries(currentCase, savedPrefix, values, context),
      }),
    onClose: navigation.goBack,
  });
  const { control } = form;
  const values = useWatch({ control, compute: (formValues: SeriesFormValues) => ({ ...formValues }) });
  const preview = useMemo(
    () => previewSeries(caseData, savedPrefix, values),
    [caseData, savedPrefix, values],
  );
  const usesNumbers = values.style === 'numbers';

  return (
    <FormScreen form={form} title={savedPrefix ? `${savedPrefix} series` : 'New series'}>
      <Card>
        <FormTextField
          control={control}
          name="prefix"
          label="Prefix"
          hint="Such as DX, JX or PTX."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormChoiceField control={control} name="style" label="Style" labels={STYLE_LABELS} />
        <FieldPair>
          <FormTextField
            control={control}
            name="firstNumber"
            label="Starts at"
            hint={usesNumbers ? undefined : 'A letter, or its position: 1 is A.'}
            inputMode={usesNumbers ? 'numeric' : 'text'}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {usesNumbers && (
            <FormTextField
              control={control}
              name="padding"
              label="Digits"
              hint="3 shows 7 as 007."
              inputMode="numeric"
            />
          )}
        </FieldPair>
        {!isSavedDefault && (
          <FormField control={control} name="isDefault">
            {(field) => (
              <SwitchField
                {...field}
                label="Default series"
                hint="For new exhibits and numbers with no prefix."
              />
            )}
          </FormField>
        )}
        {preview && (
          <LabeledField label="Looks like">
            <AppText variant="cardTitle" color="tealText">
              {preview.example}
            </AppText>
          </LabeledField>
        )}
      </Card>
      <NumberChangesPreview caseData={caseData} changes={preview?.changes ?? []} />
      {seriesId !== undefined && !hasExhibits && !isSavedDefault && (
        <DeleteRecordButton
          recordId={seriesId}
          noun="series"
          message="It has no exhibits."
          onDeleted={form.closeForm}
        />
      )}
    </FormScreen>
  );
}
