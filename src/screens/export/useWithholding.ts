import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { showErrorToast } from '../../components/toast';
import { loadWithholding } from '../../services/exports/loadWithholding';
import { useCaseStore } from '../../stores/StoreProvider';
import type { CaseData } from '../../types/caseData';
import type { Withholding } from '../../types/filteredCase';
import { createBackgroundProgress } from '../../utils/progress';
import { waitForPaint } from '../../utils/waitForPaint';

/**
 * Filters the open case in the background while the screen has focus, for previews only. Returns null
 * until the result for `includesConfidential` is ready.
 */
export function useWithholding(includesConfidential: boolean): Withholding | null {
  const caseStore = useCaseStore();
  const [result, setResult] = useState<{ includesConfidential: boolean; withholding: Withholding }>();

  useFocusEffect(
    useCallback(() => {
      let currentCase: CaseData | null = null;

      async function refreshResult({ caseData }: { caseData: CaseData }) {
        if (caseData === currentCase) return;
        currentCase = caseData;
        const isCancelled = () => currentCase !== caseData;
        // The screen paints before the rule builds its indexes.
        await waitForPaint();
        try {
          const withholding = await loadWithholding(
            caseData,
            { includesConfidential },
            createBackgroundProgress(isCancelled),
          );
          if (!isCancelled()) setResult({ includesConfidential, withholding });
        } catch (error) {
          showErrorToast(error, 'Couldn’t check what is withheld.');
        }
      }

      void refreshResult(caseStore.getState());
      const unsubscribe = caseStore.subscribe(refreshResult);
      return () => {
        currentCase = null;
        unsubscribe();
      };
    }, [caseStore, includesConfidential]),
  );

  return result?.includesConfidential === includesConfidential ? result.withholding : null;
}
