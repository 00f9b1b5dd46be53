import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDevice } from '../../components/DeviceContext';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { ListNotice } from '../../components/ListNotice';
import { Notice } from '../../components/Notice';
import { ScrollPage } from '../../components/ScrollPage';
import { Tile } from '../../components/Tile';
import { useLayoutSize } from '../../components/useLayoutSize';
import { applyImport } from '../../rules/importing/applyImport';
import { getDefaultImportOptions, getMappingError, planImport } from '../../rules/importing/planImport';
import { createEditContext } from '../../services/editContext';
import type { ListTable } from '../../types/exhibitList';
import type { AppNavigation } from '../../types/routes/navigation';
import { formatCount } from '../../utils/text';
import { ColumnsCard } from './ColumnsCard';
import { ImportOptionsCard } from './ImportOptionsCard';
import { PlannedRowItem } from './PlannedRowItem';
import { PreviewLayout } from './PreviewLayout';
import { summarizePlan } from './summarizePlan';
import { useImportEdit } from './useImportEdit';

interface ImportPreviewProps {
  /** The likeliest exhibit list first. */
  tables: [ListTable, ...ListTable[]];
  onChooseAnother: () => void;
  onImported: () => void;
}

export function ImportPreview({ tables, onChooseAnother, onImported }: ImportPreviewProps) {
  const navigation = useNavigation<AppNavigation>();
  const device = useDevice();
  const isDesktop = useLayoutSize() === 'desktop';
  const { caseData, status, runEdit, resetEdit } = useImportEdit();
  const [table, setTable] = useState(tables[0]);
  const [options, setOptions] = useState(() => getDefaultImportOptions(caseData));

  const plan = useMemo(
    () => planImport(caseData, table, options, createEditContext(device)),
    [caseData, table, options, device],
  );
  const summary = useMemo(() => summarizePlan(caseData, plan), [caseData, plan]);
  const mappingError = getMappingError(table);
  const countText = formatCount(summary.importedCount, 'exhibit');

  async function importRows() {
    const isSaved = await runEdit(`Imported ${countText}`, (currentCase, context) => {
      const currentPlan = currentCase === caseData ? plan : planImport(currentCase, table, options, context);
      return applyImport(currentCase, currentPlan, context);
    });
    if (isSaved) onImported();
  }

  if (status === 'saved') {
    return (
      <>
        <ScrollPage>
          <Card
            title={`${countText} imported`}
            action={<Tile variant="round" tone="success" icon="checkmark" />}
          >
            <AppText variant="detail" color="secondary">
              Next, add their PDFs and photos. Files are matched by the exhibit or Bates number in their
              names.
            </AppText>
            {tables.length > 1 && (
              <Button label="Import another sheet" variant="outline" onPress={resetEdit} />
            )}
          </Card>
          <ListNotice tone="danger" message="These rows were not imported:" items={summary.rejections} />
        </ScrollPage>
        <ActionBar>
          <Button label="Attach files" icon="attach" onPress={() => navigation.replace('AttachFiles')} />
          <Button label="Done" variant="ghost" onPress={navigation.goBack} />
        </ActionBar>
      </>
    );
  }

  return (
    <>
      <PreviewLayout
        groups={mappingError ? [] : summary.groups}
        renderItem={({ row }) => <PlannedRowItem row={row} linkTargets={summary.linkTargets} />}
      >
        {tables.length > 1 && (
          <Card>
            <ChoiceField
              label="Sheet or table"
              hint="One is imported at a time."
              labels={Object.fromEntries(tables.map(({ name }) => [name, name]))}
              value={table.name}
              onChange={(chosenName) => setTable(tables.find(({ name }) => name === chosenName) ?? table)}
            />
          </Card>
        )}
        {mappingError ? (
          <Notice tone="danger" message={`${mappingError} Choose what each column holds.`} />
        ) : (
          <>
            {!!summary.warningText && <Notice message={summary.warningText} />}
            {!!summary.effectsText && (
              <Notice tone="info" icon="information-circle-outline" message={summary.effectsText} />
            )}
            <ImportOptionsCard
              options={options}
              relevantOptions={summary.relevantOptions}
              onChange={setOptions}
            />
          </>
        )}
        <ColumnsCard
          table={table}
          isFolded={!isDesktop && !getMappingError(tables[0])}
          onChange={(columns) => setTable({ ...table, columns })}
        />
      </PreviewLayout>
      <ActionBar>
        {summary.importedCount > 0 ? (
          <Button
            label={status === 'saving' ? 'Importing…' : `Import ${countText}`}
            disabled={status === 'saving'}
            onPress={importRows}
          />
        ) : (
          <Button label="Choose another list" variant="outline" onPress={onChooseAnother} />
        )}
      </ActionBar>
    </>
  );
}
