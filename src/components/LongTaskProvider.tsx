import { createContext, useCallback, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReportProgress } from '../types/progress';
import { CancelledError } from '../utils/errors';
import { useRequiredContext } from '../utils/useRequiredContext';
import { yieldToUi } from '../utils/yieldToUi';
import { ProgressOverlay, type ProgressOverlayProps } from './ProgressOverlay';

const YIELD_INTERVAL_MS = 80;

/** Resolves or rejects as `task` does. After Cancel it rejects with `CancelledError`. */
type RunLongTask = <Result>(
  title: string,
  task: (reportProgress: ReportProgress) => Promise<Result>,
) => Promise<Result>;

const LongTaskContext = createContext<RunLongTask | null>(null);

/** Runs a task under a progress bar with Cancel. Close any sheet first, because a sheet would cover it. */
export function useLongTask(): RunLongTask {
  return useRequiredContext(LongTaskContext, 'LongTaskProvider');
}

export function LongTaskProvider({ children }: PropsWithChildren) {
  const [progress, setProgress] = useState<ProgressOverlayProps | null>(null);

  const runLongTask = useCallback<RunLongTask>(async (title, task) => {
    const controller = new AbortController();
    const onCancel = () => controller.abort();
    let nextYieldTime = 0;

    const reportProgress: ReportProgress = async (completedCount, totalCount) => {
      if (Date.now() >= nextYieldTime) {
        setProgress({ title, fraction: totalCount > 0 ? completedCount / totalCount : 0, onCancel });
        await yieldToUi();
        nextYieldTime = Date.now() + YIELD_INTERVAL_MS;
      }
      if (controller.signal.aborted) throw new CancelledError(`Task "${title}" was cancelled.`);
    };

    try {
      await reportProgress(0, 1);
      return await task(reportProgress);
    } finally {
      setProgress(null);
    }
  }, []);

  return (
    <LongTaskContext value={runLongTask}>
      {/* If this view were flattened, changing aria-hidden would detach every native screen in it. */}
      <View collapsable={false} aria-hidden={progress !== null} inert={progress !== null} style={styles.app}>
        {children}
      </View>
      {progress && <ProgressOverlay {...progress} />}
    </LongTaskContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
