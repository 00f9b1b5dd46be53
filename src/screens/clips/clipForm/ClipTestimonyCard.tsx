import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Inline } from '../../../components/Inline';
import { FieldPair } from '../../../components/inputs/FieldPair';
import { Notice } from '../../../components/Notice';
import { parseClipRange, type ClipFormValues } from '../../../rules/clips/clipForm';
import { hasSameWords } from '../../../rules/clips/clips';
import { findRecord } from '../../../rules/records';
import { getMissingRangeError, getRangeText } from '../../../rules/transcripts/transcriptLines';
import { useCaseData } from '../../../stores/StoreProvider';
import { useTranscriptPages } from '../../../stores/useTranscriptPages';
import { isBlank } from '../../../utils/text';
import { FormDateField } from '../../forms/FormDateField';
import { FormTextField } from '../../forms/FormTextField';
import { TranscriptLinkField } from '../../forms/linkFields';
import type { RecordForm } from '../../forms/useRecordForm';
import { CITE_INPUT_PROPS } from '../citeInputProps';
import { OpenInTranscriptButton } from '../transcripts/OpenInTranscriptButton';
import { useCopyQuotation } from '../useCopyQuotation';
import { useClipTranscript } from './useClipTranscript';
import { useTranscriptAutofill } from './useTranscriptAutofill';

interface ClipTestimonyCardProps {
  form: RecordForm<ClipFormValues>;
}

export function ClipTestimonyCard({ form }: ClipTestimonyCardProps) {
  const { control, setValue } = form;
  const copyQuotation = useCopyQuotation();
  const transcripts = useCaseData((caseData) => caseData.transcripts);
  const transcript = useClipTranscript(control);
  const { pages, errorMessage } = useTranscriptPages(transcript);
  const [source, start, end, text] = useWatch({ control, name: ['source', 'start', 'end', 'text'] });

  const { range } = useMemo(() => parseClipRange(start, end), [start, end]);
  const missingRangeError = pages && range && getMissingRangeError(pages, range);
  const transcriptText = useMemo(
    () => pages && (range && !missingRangeError ? getRangeText(pages, range) : ''),
    [pages, range, missingRangeError],
  );
  const fillFromTranscript = useTranscriptAutofill(form, transcript, transcriptText);

  function linkTranscript(transcriptId: string | null) {
    setValue('transcriptId', transcriptId);
    setValue('source', findRecord(transcripts, transcriptId)?.name ?? '');
  }

  return (
    <Card title="Testimony">
      {transcripts.length > 0 && (
        <TranscriptLinkField
          label="Transcript"
          hint={transcript ? undefined : 'Optional. With a transcript, the cite fills in the quoted text.'}
          value={transcript?.id ?? null}
          onChange={linkTranscript}
        />
      )}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <FieldPair minFieldWidth={170}>
        <FormTextField
          control={control}
          name="source"
          label="Source"
          placeholder="Lee Dep."
          autoCapitalize="words"
        />
        <FormDateField control={control} name="date" label="Date" />
      </FieldPair>
      <FieldPair>
        <FormTextField
          control={control}
          name="start"
          label="Start page:line"
          placeholder="45:3"
          {...CITE_INPUT_PROPS}
        />
        <FormTextField
          control={control}
          name="end"
          label="End page:line"
          placeholder="45:20"
          {...CITE_INPUT_PROPS}
        />
      </FieldPair>
      <FormTextField
        control={control}
        name="text"
        label="Quoted text"
        multiline
        autoCorrect={false}
        style={styles.quote}
      />
      {missingRangeError && <Notice message={`The text can’t be filled in. ${missingRangeError}`} />}
      {!!transcriptText && !hasSameWords(text, transcriptText) && (
        <Notice
          message="The quoted text differs from the transcript at this cite."
          actions={[{ label: 'Use the transcript’s text', onPress: fillFromTranscript }]}
        />
      )}
      {range && !isBlank(text) && (
        <Inline>
          <Button
            label="Copy"
            icon="copy-outline"
            variant="outline"
            size="small"
            onPress={() => copyQuotation(source.trim(), range, text)}
          />
          {transcript && !!transcriptText && (
            <OpenInTranscriptButton transcriptId={transcript.id} range={range} />
          )}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ quote: { minHeight: 168 } });
