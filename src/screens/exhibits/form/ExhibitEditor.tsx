import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { IconButton } from '../../../components/IconButton';
import {
  createExhibitFormValues,
  saveExhibitForm,
  toExhibitFormValues,
  type ExhibitFormValues,
} from '../../../rules/exhibits/exhibitForm';
import { parseExhibitNumber, suggestExhibitNumber } from '../../../rules/numbering/exhibitNumbers';
import { rewriteExhibitText } from '../../../rules/numbering/recordText';
import { useCaseData, useCaseStore } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { CaseData } from '../../../types/caseData';
import type { Exhibit } from '../../../types/exhibit';
import type { AppNavigation } from '../../../types/navigation';
import { DeleteRecordButton } from '../../forms/DeleteRecordButton';
import { FlagCard } from '../../forms/FlagCard';
import { FormField } from '../../forms/FormField';
import { FormScreen } from '../../forms/FormScreen';
import { useEditedRecord, type RecordEditorProps } from '../../forms/useEditedRecord';
import { useRecordForm } from '../../forms/useRecordForm';
import { UsedByCard } from '../../links/UsedByCard';
import { AttachmentCard } from './AttachmentCard';
import { CustodyCard } from './CustodyCard';
import { DetailsCard } from './DetailsCard';
import { FoundationCard } from './FoundationCard';
import { ObjectionsCard } from './ObjectionsCard';
import { OptionalCards } from './OptionalCards';

/** A save that rewrites other records or drops a file offers Undo. */
function describeSave(caseData: CaseData, exhibit: Exhibit | undefined, values: ExhibitFormValues) {
  if (!exhibit) return { label: 'Added exhibit' };
  const newLabel = parseExhibitNumber(values.label, caseData)?.label ?? exhibit.label;
  if (newLabel !== exhibit.label) {
    return { label: `Renumbered ${exhibit.label} to ${newLabel}`, offersUndo: true };
  }
  if (exhibit.attachment && exhibit.attachment.storedName !== values.attachment?.storedName) {
    return {
      label: `${values.attachment ? 'Replaced' : 'Removed'} the file of ${exhibit.label}`,
      offersUndo: true,
    };
  }
  return { label: `Edited ${exhibit.label}` };
}

export function ExhibitEditor({ recordId, onClose }: RecordEditorProps) {
  const navigation = useNavigation<AppNavigation>();
  const caseStore = useCaseStore();
  const { editCase } = useCaseEdits();
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const numberSeries = useCaseData((caseData) => caseData.numberSeries);
  const defaultPrefix = useCaseData((caseData) => caseData.details.defaultPrefix);
  const exhibit = useEditedRecord(exhibits, recordId);
  const savedValues = useMemo(
    () =>
      exhibit
        ? toExhibitFormValues(exhibit)
        : createExhibitFormValues(suggestExhibitNumber({ exhibits, numberSeries }, defaultPrefix).label),
    [exhibit, exhibits, numberSeries, defaultPrefix],
  );
  const form = useRecordForm({
    draftKey: `exhibit:${recordId ?? 'new'}`,
    savedValues,
    rewriteFields: rewriteExhibitText,
    saveValues: (values) =>
      editCase({
        ...describeSave(caseStore.getState().caseData, exhibit, values),
        rule: (caseData, context) =>
          saveExhibitForm(caseData, exhibit?.id ?? context.createId(), values, context),
      }),
    onClose,
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={exhibit?.label ?? 'New exhibit'}
      subtitle={exhibit?.title}
      headerActions={
        exhibit?.attachment && (
          <IconButton
            icon="eye-outline"
            label="Open in viewer"
            variant="well"
            onPress={() => navigation.navigate('ExhibitViewer', { exhibitId: exhibit.id })}
          />
        )
      }
    >
      <DetailsCard control={control} savedLabel={savedValues.label} />
      <AttachmentCard form={form} savedExhibit={exhibit} />
      <FoundationCard control={control} exhibitId={exhibit?.id} />
      <ObjectionsCard control={control} />
      <CustodyCard control={control} />
      <FormField control={control} name="flag">
        {(field) => <FlagCard {...field} />}
      </FormField>
      <OptionalCards control={control} />
      {exhibit && (
        <>
          <UsedByCard recordId={exhibit.id} />
          <DeleteRecordButton
            recordId={exhibit.id}
            noun="exhibit"
            message={`${exhibit.label} will be removed with its file, its entries in the trial record, and its links to witnesses, events, steps and the board.`}
            onDeleted={form.closeForm}
          />
        </>
      )}
    </FormScreen>
  );
}
