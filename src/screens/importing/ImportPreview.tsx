import { useMemo } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDevice } from '../../components/DeviceContext';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { Notice } from '../../components/Notice';
import { useLayoutSize } from '../../components/useLayoutSize';
import { applyImport } from '../../rules/importing/applyImport';
import { getMappingError, planImport } from '../../rules/importing/planImport';
import { createEditContext } from '../../services/editContext';
import type { ListPreview } from '../../services/listImport';
import { UserError } from '../../utils/errors';
import { formatCount } from '../../utils/text';
import { ColumnsCard } from './ColumnsCard';
import { ImportOptionsCard } from './ImportOptionsCard';
import { ImportResult } from './ImportResult';
import { PlannedRowItem } from './PlannedRowItem';
import { PreviewLayout } from './PreviewLayout';
import { summarizePlan } from './summarizePlan';
import { useImportEdit } from './useImportEdit';
import { useLatestPlan } from './useLatestPlan';

interface ImportPreviewProps {
  preview: ListPreview;
  onChooseAnother: () => void;
  onImported: () => void;
}

export function ImportPreview({ preview, onChooseAnother, onImported }: ImportPreviewProps) {
  const device = useDevice();
  const isDesktop = useLayoutSize() === 'desktop';
  const { caseData, status, runEdit, resetEdit } = useImportEdit();
  const { plan, isCurrent, settings, changeSettings } = useLatestPlan(
    preview,
    caseData,
    ({ table, options }, reportProgress) =>
      planImport(caseData, table, options, createEditContext(device), reportProgress),
  );
  const { tables } = preview;
  const { table, options } = settings;
  const summary = useMemo(() => summarizePlan(caseData, plan), [caseData, plan]);
  const mappingError = getMappingError(table);
  const countText = formatCount(summary.importedCount, 'exhibit');

  async function importRows() {
    const isSaved = await runEdit(`Imported ${countText}`, (currentCase, context) => {
      if (currentCase !== caseData)
        throw new UserError('The case has changed. Check the preview and import again.');
      return applyImport(currentCase, plan, context);
    });
    if (isSaved) onImported();
  }

  if (status === 'saved') {
    return (
      <ImportResult
        countText={countText}
        rejections={summary.rejections}
        onImportAnotherSheet={tables.length > 1 ? resetEdit : undefined}
      />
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
              onChange={(chosenName) =>
                changeSettings({ table: tables.find(({ name }) => name === chosenName) ?? table })
              }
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
              onChange={(nextOptions) => changeSettings({ options: nextOptions })}
            />
          </>
        )}
        <ColumnsCard
          table={table}
          isFolded={!isDesktop && !getMappingError(tables[0])}
          onChange={(columns) => changeSettings({ table: { ...table, columns } })}
        />
      </PreviewLayout>
      <ActionBar>
        {summary.importedCount > 0 ? (
          <Button
            label={status === 'saving' ? 'Importing…' : `Import ${countText}`}
            disabled={status === 'saving' || !isCurrent}
            onPress={importRows}
          />
        ) : (
          <Button label="Choose another list" variant="outline" onPress={onChooseAnother} />
        )}
      </ActionBar>
    </>
  );
}
