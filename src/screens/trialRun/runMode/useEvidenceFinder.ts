import { useCallback, useMemo } from 'react';
import { createCiteLinkFinder } from '../../../rules/trial/citeLinks';
import { createExhibitLinkFinder } from '../../../rules/trial/exhibitLinks';
import { useCaseData } from '../../../stores/StoreProvider';
import type { EvidenceLinks } from './EvidenceButtons';

/** Returns a function that finds the exhibits and cites in one outline line. */
export function useEvidenceFinder(witnessId: string | null): (text: string) => EvidenceLinks {
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const numberSeries = useCaseData((caseData) => caseData.numberSeries);
  const defaultPrefix = useCaseData((caseData) => caseData.details.defaultPrefix);
  const transcripts = useCaseData((caseData) => caseData.transcripts);
  const clips = useCaseData((caseData) => caseData.clips);
  const findExhibitLinks = useMemo(
    () => createExhibitLinkFinder({ exhibits, numberSeries, details: { defaultPrefix } }),
    [exhibits, numberSeries, defaultPrefix],
  );
  const findCiteLinks = useMemo(
    () => createCiteLinkFinder({ transcripts, clips }, witnessId),
    [transcripts, clips, witnessId],
  );
  return useCallback(
    (text) => ({ exhibits: findExhibitLinks(text), citeLinks: findCiteLinks(text) }),
    [findExhibitLinks, findCiteLinks],
  );
}
