import { useEffect, useState } from 'react';
import { useDevice } from '../../components/DeviceContext';
import { toCourtCase } from '../../rules/withholding/courtCase';
import { preparePaper, type PreparedPaper } from '../../services/exports/preparePaper';
import type { Device } from '../../types/device';
import type { ExportOptions } from '../../types/exportFormat';
import type { Withholding } from '../../types/filteredCase';
import type { Paper } from '../../types/paper';
import type { PaperDefinition } from '../../types/paperDefinition';
import { getUserMessage } from '../../utils/errors';

interface PreviewRequest {
  definition: PaperDefinition;
  options: ExportOptions;
  subjectId: string | undefined;
}

interface PaperPreview extends PreparedPaper {
  omittedImpeachmentCount: number;
  paper?: Paper;
  errorMessage?: string;
}

function preparePreview(
  device: Device,
  withholding: Withholding,
  { definition, options, subjectId }: PreviewRequest,
): PaperPreview {
  const { filteredCase } = withholding;
  const input = { device, caseId: filteredCase.caseData.details.id, subjectId };
  if (definition.audience === 'team')
    return { ...preparePaper(definition, filteredCase, input), omittedImpeachmentCount: 0 };
  const courtCase = toCourtCase(withholding, options);
  return {
    ...preparePaper(definition, courtCase, input),
    omittedImpeachmentCount: courtCase.omittedImpeachmentCount,
  };
}

async function buildPreview(preview: PaperPreview): Promise<PaperPreview> {
  try {
    return { ...preview, paper: await preview.buildPaper() };
  } catch (error) {
    return {
      ...preview,
      errorMessage: getUserMessage(error, 'Couldn’t prepare this paper. Go back and try again.'),
    };
  }
}

/** Returns null at first. The last preview stays while the next is built, so that the controls stay in place. */
export function usePaperPreview(
  withholding: Withholding | null,
  { definition, options, subjectId }: PreviewRequest,
): PaperPreview | null {
  const device = useDevice();
  const [preview, setPreview] = useState<PaperPreview | null>(null);

  useEffect(() => {
    if (!withholding) return;
    let isCurrent = true;
    void buildPreview(preparePreview(device, withholding, { definition, options, subjectId })).then(
      (nextPreview) => {
        if (isCurrent) setPreview(nextPreview);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [device, withholding, definition, options, subjectId]);

  return preview;
}
