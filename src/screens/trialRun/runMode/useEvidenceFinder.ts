import { useCallback, useMemo, useState } from 'react';
import { createCiteLinkFinder } from '../../../rules/trial/citeLinks';
import { createExhibitLinkFinder } from '../../../rules/trial/exhibitLinks';
import { useCaseData } from '../../../stores/StoreProvider';
import type { Exhibit } from '../../../types/exhibit';
import type { EvidenceLinks } from './EvidenceButtons';

function hasSameButton(first: Exhibit, second: Exhibit | undefined): boolean {
  return (
    first === second ||
    (first.id === second?.id &&
      first.label === second.label &&
      first.confidentiality === second.confidentiality)
  );
}

/** The exhibits as of the last change to what their buttons show, so that a ruling rebuilds no index. */
function useLinkableExhibits(): Exhibit[] {
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const [snapshot, setSnapshot] = useState(exhibits);
  const isCurrent = useMemo(
    () =>
      snapshot.length === exhibits.length &&
      snapshot.every((exhibit, index) => hasSameButton(exhibit, exhibits[index])),
    [snapshot, exhibits],
  );
  if (!isCurrent) setSnapshot(exhibits);
  return snapshot;
}

/** Returns a function that finds the exhibits and cites in one outline line. */
export function useEvidenceFinder(witnessId: string | null): (text: string) => EvidenceLinks {
  const exhibits = useLinkableExhibits();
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
