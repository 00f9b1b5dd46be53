import { useMemo, useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { FieldPair } from '../../components/inputs/FieldPair';
import { TextField, type TextFieldProps } from '../../components/inputs/TextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { getSeriesStyle } from '../../rules/numbering/exhibitNumbers';
import { planRenumbering, type RenumberValues } from '../../rules/numbering/planRenumbering';
import { renumberExhibits } from '../../rules/numbering/renumberExhibits';
import { listPrefixes } from '../../rules/numbering/series';
import { useWholeCase } from '../../stores/StoreProvider';
import { useCaseEdits } from '../../stores/useCaseEdits';
import type { CaseData } from '../../types/caseData';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/text';
import { NumberChangesPreview } from './NumberChangesPreview';

const ORDER_LABELS: Record<RenumberValues['order'], string> = {
  number: 'Close gaps',
  keepGaps: 'Keep gaps',
  date: 'By date',
  bates: 'By Bates',
};

function getInitialValues(caseData: CaseData): RenumberValues {
  const prefix =
    listPrefixes(caseData).find((candidate) =>
      caseData.exhibits.some((exhibit) => exhibit.prefix === candidate),
    ) ?? caseData.details.defaultPrefix;
  return {
    sourcePrefix: prefix,
    targetPrefix: prefix,
    fromNumber: '',
    toNumber: '',
    startNumber: '',
    order: 'number',
  };
}

export function RenumberScreen({ navigation }: ScreenProps<'Renumber'>) {
  const caseData = useWholeCase();
  const { tryEditCase } = useCaseEdits();
  const [values, setValues] = useState(() => getInitialValues(caseData));
  const [isSaving, setIsSaving] = useState(false);
  const prefixes = useMemo(() => listPrefixes(caseData), [caseData]);
  const { changes, errors } = useMemo(() => planRenumbering(caseData, values), [caseData, values]);

  const prefixLabels = Object.fromEntries(prefixes.map((prefix) => [prefix, prefix]));
  const countText = formatCount(changes.length, 'exhibit');
  const changeValues = (changedValues: Partial<RenumberValues>) => setValues({ ...values, ...changedValues });

  function getNumberFieldProps(
    name: 'fromNumber' | 'toNumber' | 'startNumber',
    prefix: string,
  ): Omit<TextFieldProps, 'label'> {
    return {
      value: values[name],
      error: errors[name],
      onChange: (text) => changeValues({ [name]: text }),
      inputMode: getSeriesStyle(caseData.numberSeries, prefix).style === 'numbers' ? 'numeric' : 'text',
      autoCapitalize: 'characters',
      autoCorrect: false,
    };
  }

  async function saveNumbers() {
    setIsSaving(true);
    const isSaved = await tryEditCase({
      label: `Renumbered ${countText}`,
      offersUndo: true,
      rule: (currentCase, context) => renumberExhibits(currentCase, changes, context),
    });
    if (isSaved) navigation.goBack();
    else setIsSaving(false);
  }

  return (
    <Screen>
      <DetailHeader title="Renumber exhibits" onBack={navigation.goBack} />
      <ScrollPage>
        <Card title="Which exhibits">
          {prefixes.length > 1 && (
            <ChoiceField
              label="Series"
              labels={prefixLabels}
              value={values.sourcePrefix}
              onChange={(prefix) => changeValues({ sourcePrefix: prefix, targetPrefix: prefix })}
            />
          )}
          <FieldPair>
            <TextField
              label="From"
              placeholder="First"
              {...getNumberFieldProps('fromNumber', values.sourcePrefix)}
            />
            <TextField
              label="To"
              placeholder="Last"
              {...getNumberFieldProps('toNumber', values.sourcePrefix)}
            />
          </FieldPair>
        </Card>
        <Card title="New numbers">
          {prefixes.length > 1 && (
            <ChoiceField
              label="Into series"
              labels={prefixLabels}
              value={values.targetPrefix}
              onChange={(targetPrefix) => changeValues({ targetPrefix })}
            />
          )}
          <ChoiceField
            label="Order"
            labels={ORDER_LABELS}
            value={values.order}
            onChange={(order) => changeValues({ order })}
          />
          <TextField
            label="Start at"
            placeholder="First free"
            {...getNumberFieldProps('startNumber', values.targetPrefix)}
          />
        </Card>
        {changes.length === 0 && Object.keys(errors).length === 0 && !isSaving && (
          <Notice
            tone="info"
            icon="information-circle-outline"
            message="With these choices, no number changes."
          />
        )}
        {!isSaving && <NumberChangesPreview caseData={caseData} changes={changes} />}
      </ScrollPage>
      <ActionBar>
        <Button
          label={changes.length > 0 ? `Renumber ${countText}` : 'Renumber'}
          disabled={changes.length === 0 || isSaving}
          onPress={saveNumbers}
        />
      </ActionBar>
    </Screen>
  );
}
