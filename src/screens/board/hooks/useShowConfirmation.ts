import { useConfirm } from '../../../components/ConfirmProvider';
import type { Exhibit } from '../../../types/exhibit';

/** Asks before an Excluded or Withdrawn exhibit opens. The jury may see the question, so it names no status. */
export function useShowConfirmation(): (exhibit: Exhibit) => Promise<boolean> {
  const requestConfirmation = useConfirm();
  return ({ label }) =>
    requestConfirmation({
      title: `Show ${label}?`,
      message: 'This exhibit is marked as not for display. Check the record before you show it.',
      confirmLabel: 'Show anyway',
      isDestructive: true,
    });
}
