import { useState } from 'react';
import { useLongTask } from '../../components/LongTaskProvider';
import { useWholeCase } from '../../stores/StoreProvider';
import { useCaseEdits } from '../../stores/useCaseEdits';
import type { CaseData } from '../../types/caseData';
import type { EditRule } from '../../types/edit';

/**
 * Runs the one edit of an import. From then on `caseData` stays the case before that edit, so that the
 * preview is not planned again. Undo restores the same exhibits, which returns `status` to `idle`.
 */
export function useImportEdit() {
  const currentCase = useWholeCase();
  const { tryEditCase } = useCaseEdits();
  const runLongTask = useLongTask();
  const [edit, setEdit] = useState<{ previousCase: CaseData; status: 'saving' | 'saved' } | null>(null);
  const isUndone = edit?.status === 'saved' && edit.previousCase.exhibits === currentCase.exhibits;
  if (isUndone) setEdit(null);

  async function runEdit(label: string, rule: EditRule) {
    setEdit({ previousCase: currentCase, status: 'saving' });
    const isSaved = await runLongTask('Saving', (reportProgress) =>
      tryEditCase({ label, rule, offersUndo: true, reportProgress }),
    ).catch(() => false);
    setEdit(isSaved ? { previousCase: currentCase, status: 'saved' } : null);
    return isSaved;
  }

  return {
    caseData: edit?.previousCase ?? currentCase,
    status: edit?.status ?? 'idle',
    runEdit,
    resetEdit: () => setEdit(null),
  };
}
