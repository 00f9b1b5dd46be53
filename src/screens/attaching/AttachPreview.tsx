import { useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { useDevice } from '../../components/DeviceContext';
import { PickerSheet } from '../../components/inputs/PickerSheet';
import { ListNotice } from '../../components/ListNotice';
import { useLongTask } from '../../components/LongTaskProvider';
import { Row } from '../../components/Row';
import { Tile } from '../../components/Tile';
import { useItemSheet } from '../../components/useItemSheet';
import { applyAttachments } from '../../rules/attaching/applyAttachments';
import type { PlannedFile } from '../../rules/attaching/planAttachments';
import { formatBatesRange } from '../../rules/exhibits/bates';
import { storeAttachments, type StoreResult } from '../../services/attachments/bulkAttachments';
import type { Exhibit } from '../../types/exhibit';
import { formatCount } from '../../utils/text';
import { EXHIBIT_SOURCE } from '../forms/pickerSources';
import { PreviewLayout } from '../importing/PreviewLayout';
import { useImportEdit } from '../importing/useImportEdit';
import { AttachOptionsCard } from './AttachOptionsCard';
import { AttachResult } from './AttachResult';
import { PlannedFileItem } from './PlannedFileItem';
import { useAttachmentPlan, type FileMatches } from './useAttachmentPlan';

interface AttachPreviewProps {
  matches: FileMatches;
  zipFailures: readonly string[];
  onChooseMore: () => void;
  onDone: () => void;
}

function describeRenumberedMatch({ file, exhibit, number, formerHolder }: PlannedFile): string[] {
  return formerHolder
    ? [`${file.name} goes to ${exhibit?.label}. The former ${number?.label} is now ${formerHolder.label}.`]
    : [];
}

export function AttachPreview({ matches, zipFailures, onChooseMore, onDone }: AttachPreviewProps) {
  const device = useDevice();
  const runLongTask = useLongTask();
  const { caseData, status, runEdit } = useImportEdit();
  const planState = useAttachmentPlan(caseData, matches);
  const { plan, isCurrent, options, changeOptions, barePrefix } = planState;
  const [result, setResult] = useState<StoreResult | null>(null);
  const picker = useItemSheet<PlannedFile>();

  async function attachFiles() {
    const storeResult = await runLongTask('Attaching files', (reportProgress) =>
      storeAttachments(device, caseData.details.id, plan.filesToStore, reportProgress),
    );
    const { storedFiles } = storeResult;
    setResult(storeResult);
    if (storedFiles.length === 0) return;
    await runEdit(`Attached ${formatCount(storedFiles.length, 'file')}`, (currentCase, context) =>
      applyAttachments(currentCase, storedFiles, barePrefix, context),
    );
  }

  function toggleExhibit(exhibitId: string) {
    const plannedFile = picker.item;
    if (!plannedFile) return;
    const assignedId = plannedFile.exhibitId === exhibitId ? null : exhibitId;
    changeOptions({ assignments: new Map(options.assignments).set(plannedFile.id, assignedId) });
    picker.closeSheet();
  }

  const failureNotice = (
    <ListNotice
      tone="danger"
      message="These couldn’t be attached:"
      items={[...zipFailures, ...(result?.failures ?? [])]}
    />
  );

  if (status === 'saved' && result) {
    return (
      <AttachResult plan={plan} result={result} onChooseMore={onChooseMore} onDone={onDone}>
        {failureNotice}
      </AttachResult>
    );
  }

  return (
    <>
      <PreviewLayout<PlannedFile | Exhibit>
        groups={[
          { label: 'Matched', items: plan.matchedFiles },
          { label: 'Unmatched', items: plan.unmatchedFiles },
          { label: 'Exhibits with no file', items: plan.exhibitsWithoutFile },
        ]}
        renderItem={(item) =>
          'file' in item ? (
            <PlannedFileItem plannedFile={item} onPress={() => picker.openSheet(item)} />
          ) : (
            <Row
              title={item.title}
              facts={formatBatesRange(item)}
              leading={<Tile text={item.label} tone="neutral" />}
            />
          )
        }
      >
        {failureNotice}
        <ListNotice
          message="These names hold a number that a renumbering changed. Check that each file has the right exhibit:"
          items={plan.matchedFiles.flatMap(describeRenumberedMatch)}
        />
        <AttachOptionsCard {...planState} />
      </PreviewLayout>
      <ActionBar>
        {plan.filesToStore.length > 0 ? (
          <Button
            label={
              status === 'saving' ? 'Saving…' : `Attach ${formatCount(plan.filesToStore.length, 'file')}`
            }
            disabled={status === 'saving' || !isCurrent}
            onPress={attachFiles}
          />
        ) : (
          <Button label="Choose other files" variant="outline" onPress={onChooseMore} />
        )}
      </ActionBar>
      <PickerSheet
        title={`Exhibit for ${picker.item?.file.name ?? 'this file'}`}
        isOpen={picker.isOpen}
        onClose={picker.closeSheet}
        source={{ ...EXHIBIT_SOURCE, items: caseData.exhibits }}
        selectedIds={picker.item?.exhibitId ? [picker.item.exhibitId] : []}
        onToggle={toggleExhibit}
      />
    </>
  );
}
