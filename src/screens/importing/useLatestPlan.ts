import { useEffect, useEffectEvent, useState } from 'react';
import { showErrorToast } from '../../components/toast';
import type { CaseData } from '../../types/caseData';
import type { ReportProgress } from '../../types/progress';
import { createBackgroundProgress } from '../../utils/progress';

/** A plan with the inputs that it was made from. */
export interface PlanResult<Settings, Plan> {
  caseData: CaseData;
  settings: Settings;
  plan: Plan;
}

/**
 * Holds a preview's settings, and plans again in the background when they or the case change. Meanwhile the
 * previous plan stays on screen with `isCurrent` false, and must not be applied.
 */
export function useLatestPlan<Settings, Plan>(
  initialResult: PlanResult<Settings, Plan>,
  caseData: CaseData,
  createPlan: (
    settings: Settings,
    reportProgress: ReportProgress,
    previous: PlanResult<Settings, Plan>,
  ) => Promise<Plan>,
) {
  const [settings, setSettings] = useState(initialResult.settings);
  const [result, setResult] = useState(initialResult);
  const isCurrent = result.caseData === caseData && result.settings === settings;
  const createCurrentPlan = useEffectEvent((reportProgress: ReportProgress) =>
    createPlan(settings, reportProgress, result),
  );

  useEffect(() => {
    if (isCurrent) return;
    let isCancelled = false;
    createCurrentPlan(createBackgroundProgress(() => isCancelled)).then(
      (plan) => {
        if (!isCancelled) setResult({ caseData, settings, plan });
      },
      (error: unknown) => showErrorToast(error, 'Couldn’t update the preview. Go back and try again.'),
    );
    return () => {
      isCancelled = true;
    };
  }, [caseData, settings, isCurrent]);

  const changeSettings = (changes: Partial<Settings>) => setSettings({ ...settings, ...changes });
  return { plan: result.plan, isCurrent, settings, changeSettings };
}
