import { useDeferredValue, useMemo } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SwitchField } from '../../../components/inputs/SwitchField';
import { Row } from '../../../components/Row';
import { Tile } from '../../../components/Tile';
import { TruncatedList } from '../../../components/TruncatedList';
import { formatCiteRange } from '../../../rules/cites/cites';
import {
  parseDesignationList,
  type DesignationListValues,
} from '../../../rules/designations/designationPaste';
import { findRecord } from '../../../rules/records';
import { getRangeText } from '../../../rules/transcripts/transcriptLines';
import { useCaseData } from '../../../stores/StoreProvider';
import { useTranscriptPages } from '../../../stores/useTranscriptPages';
import { formatCount, joinFacts } from '../../../utils/text';
import { FormField } from '../../forms/FormField';

const EXCERPT_LENGTH = 240;

interface DesignationListPreviewProps {
  control: Control<DesignationListValues>;
}

/** Shows how each piece of the pasted list was read, before anything is saved. */
export function DesignationListPreview({ control }: DesignationListPreviewProps) {
  const [transcriptId, listText, keepsRemarks] = useWatch({
    control,
    name: ['transcriptId', 'listText', 'keepsRemarks'],
  });
  const { pages } = useTranscriptPages(
    useCaseData((caseData) => findRecord(caseData.transcripts, transcriptId)),
  );
  const deferredText = useDeferredValue(listText);
  const list = useMemo(() => pages && parseDesignationList(deferredText, pages), [deferredText, pages]);
  if (!pages || !list) return null;
  const { entries, rejected, skippedRows } = list;

  return (
    <>
      {rejected.length > 0 && (
        <Card title={`${formatCount(rejected.length, 'piece')} can’t be used`}>
          <TruncatedList
            items={[...rejected.entries()]}
            renderItem={([index, { text, reason }]) => (
              <Row
                key={index}
                variant="flat"
                title={text}
                leading={<Tile icon="alert-circle-outline" tone="danger" />}
              >
                <AppText variant="caption" color="danger">
                  {reason}
                </AppText>
              </Row>
            )}
          />
          <FormField control={control} name="omitsRejected">
            {(field) => (
              <SwitchField label="Save without these" hint="Or correct them in the list above." {...field} />
            )}
          </FormField>
        </Card>
      )}
      {entries.length > 0 && (
        <Card title={`${formatCount(entries.length, 'range')} read`}>
          {skippedRows.length > 0 && (
            <AppText variant="caption" color="muted">
              Skipped as headings: {joinFacts(skippedRows)}
            </AppText>
          )}
          {entries.some(({ remark }) => remark !== '') && (
            <FormField control={control} name="keepsRemarks">
              {(field) => (
                <SwitchField
                  label="Text after a cite is its objection"
                  hint="Objections are printed on the designation chart."
                  {...field}
                />
              )}
            </FormField>
          )}
          <TruncatedList
            items={[...entries.entries()]}
            renderItem={([index, { range, remark }]) => (
              <Row
                key={index}
                variant="flat"
                title={formatCiteRange(range)}
                facts={getRangeText(pages, range).slice(0, EXCERPT_LENGTH)}
                leading={<Tile icon="checkmark" tone="success" />}
              >
                {keepsRemarks && remark !== '' && (
                  <AppText variant="caption" color="warning">
                    Objection: {remark}
                  </AppText>
                )}
              </Row>
            )}
          />
        </Card>
      )}
    </>
  );
}
