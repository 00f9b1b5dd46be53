import { useMemo, useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { SwitchField } from '../../components/inputs/SwitchField';
import { TextField } from '../../components/inputs/TextField';
import { ScrollPage } from '../../components/ScrollPage';
import { showErrorToast } from '../../components/toast';
import { BATES_SEQUENCE_ERROR, parseBatesSequence } from '../../rules/binder/batesSequence';
import { resolveBinderScope } from '../../rules/binder/binderContents';
import { isConfidential } from '../../rules/confidentiality';
import { createBinderFormat } from '../../services/binder/binderFormat';
import { useWholeCase } from '../../stores/StoreProvider';
import type { BinderScope, BinderSettings } from '../../types/binder';
import { formatCount, isBlank } from '../../utils/text';
import { CaptionNotice } from '../export/CaptionNotice';
import { ConfidentialSwitch } from '../export/ConfidentialSwitch';
import { useExportOptions } from '../export/useExportOptions';
import { useShareExport } from '../export/useShareExport';
import { WithheldCard } from '../export/WithheldCard';
import { BinderContentsCard } from './BinderContentsCard';
import { BinderScopeCard } from './BinderScopeCard';
import { useBinderPreview } from './useBinderPreview';

const OUTPUT_LABELS: Record<BinderSettings['output'], string> = {
  binder: 'One PDF',
  separateFiles: 'Separate files',
};

const OUTPUT_HINTS: Record<BinderSettings['output'], string> = {
  binder: 'With a cover, a linked index, bookmarks and a sticker on each exhibit.',
  separateFiles: 'A zip with one stamped PDF for each exhibit.',
};

export function BinderForm() {
  const shareExport = useShareExport();
  const caseData = useWholeCase();
  const { options, changeOptions } = useExportOptions();
  const [scope, setScope] = useState<BinderScope>({
    kind: 'all',
    selectedIds: [],
    rangeText: '',
    witnessId: null,
  });
  const [output, setOutput] = useState<BinderSettings['output']>('binder');
  const [batesText, setBatesText] = useState('');
  const [batesError, setBatesError] = useState<string>();
  const { exhibitIds, witnessId } = useMemo(() => resolveBinderScope(caseData, scope), [caseData, scope]);
  const preview = useBinderPreview(exhibitIds, options);

  function changeBatesText(text: string) {
    setBatesText(text);
    setBatesError(undefined);
  }

  function shareBinder() {
    if (scope.kind === 'selection' && !isBlank(scope.rangeText)) {
      return showErrorToast(null, 'Some exhibit numbers are typed but not added. Add or clear them first.');
    }
    const batesSequence = parseBatesSequence(batesText);
    if (!batesSequence && !isBlank(batesText)) {
      setBatesError(BATES_SEQUENCE_ERROR);
      // The field may be scrolled out of view.
      return showErrorToast(null, 'Check the first Bates number.');
    }
    void shareExport(
      'Stamping exhibits',
      createBinderFormat({ exhibitIds, witnessId, output, batesSequence }),
      options,
    );
  }

  return (
    <>
      <ScrollPage>
        <CaptionNotice />
        <BinderScopeCard scope={scope} onChange={setScope}>
          {caseData.exhibits.some(isConfidential) && (
            <ConfidentialSwitch
              value={options.includesConfidential}
              onChange={(includesConfidential) => changeOptions({ includesConfidential })}
            />
          )}
          {preview && preview.impeachmentCount > 0 && (
            <SwitchField
              label="Include impeachment-only exhibits"
              hint={`${formatCount(preview.impeachmentCount, 'has', 'have')} not been offered yet.`}
              value={options.includesImpeachment}
              onChange={(includesImpeachment) => changeOptions({ includesImpeachment })}
            />
          )}
        </BinderScopeCard>
        <Card>
          <ChoiceField
            label="Format"
            labels={OUTPUT_LABELS}
            hint={OUTPUT_HINTS[output]}
            value={output}
            onChange={setOutput}
          />
          <TextField
            label="First Bates number"
            hint="Optional, such as ABC000001. Numbers already on the pages stay visible."
            autoCapitalize="characters"
            autoCorrect={false}
            value={batesText}
            error={batesError}
            onChange={changeBatesText}
          />
        </Card>
        <WithheldCard
          items={preview?.withheldItems}
          explanation="The binder has no page, index row or bookmark for a withheld exhibit. A withheld file gets a slip sheet."
        />
        {preview && <BinderContentsCard exhibits={preview.exhibits} output={output} />}
      </ScrollPage>
      <ActionBar>
        <Button
          label={output === 'binder' ? 'Export binder' : 'Export stamped files'}
          icon="share-outline"
          disabled={!preview?.exhibits.length}
          onPress={shareBinder}
        />
      </ActionBar>
    </>
  );
}
