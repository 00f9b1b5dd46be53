import { useMemo } from 'react';
import { createBinder } from '../../rules/binder/binderContents';
import { toCourtCase } from '../../rules/withholding/courtCase';
import { DEFAULT_BINDER_SETTINGS, type BinderSettings } from '../../types/binder';
import type { ExportOptions } from '../../types/exportFormat';
import { useWithholding } from '../export/useWithholding';

/** Returns what a binder of `exhibitIds` holds and leaves out, or null while that is computed. */
export function useBinderPreview(exhibitIds: BinderSettings['exhibitIds'], options: ExportOptions) {
  const withholding = useWithholding(options.includesConfidential);
  const courtCases = useMemo(
    () =>
      withholding && {
        withImpeachment: toCourtCase(withholding, { includesImpeachment: true }),
        withoutImpeachment: toCourtCase(withholding, { includesImpeachment: false }),
      },
    [withholding],
  );

  return useMemo(() => {
    if (!withholding || !courtCases) return null;
    const settings = { ...DEFAULT_BINDER_SETTINGS, exhibitIds };
    const withImpeachment = createBinder(courtCases.withImpeachment, settings).exhibits;
    const withoutImpeachment = createBinder(courtCases.withoutImpeachment, settings).exhibits;
    const selectedIds = exhibitIds && new Set(exhibitIds);
    return {
      exhibits: options.includesImpeachment ? withImpeachment : withoutImpeachment,
      impeachmentCount: withImpeachment.length - withoutImpeachment.length,
      withheldItems: withholding.withheldItems.filter(
        ({ kind, recordId }) =>
          (kind === 'exhibit' || kind === 'file') && (selectedIds?.has(recordId) ?? true),
      ),
    };
  }, [withholding, courtCases, exhibitIds, options.includesImpeachment]);
}
