import type { CourtCase } from '../../types/courtCase';
import type { ExportOptions } from '../../types/exportFormat';
import type { Withholding } from '../../types/filteredCase';
import { compareExhibitNumbers } from '../numbering/exhibitNumbers';
import { isUnofferedImpeachment, toCourtExhibit } from './courtExhibits';
import { toCourtTranscripts } from './courtTranscripts';

/** Reduces the filtered copy to the court allow-list, and adds back the stubs of withheld records. */
export function toCourtCase(
  { filteredCase: { caseData }, courtStubs }: Withholding,
  { includesImpeachment }: Pick<ExportOptions, 'includesImpeachment'>,
): CourtCase {
  const { id: caseId, name, court, docketNumber, plaintiffs, defendants, judge, ourSide } = caseData.details;
  const exhibits = [
    ...caseData.exhibits
      .filter((exhibit) => includesImpeachment || !isUnofferedImpeachment(caseData, exhibit))
      .map((exhibit) => toCourtExhibit(caseData, exhibit, courtStubs.withheldFileExhibitIds.has(exhibit.id))),
    ...courtStubs.exhibits
      .filter((stub) => includesImpeachment || !stub.isUnofferedImpeachment)
      .map((stub) => stub.exhibit),
  ];
  const transcripts = [
    ...toCourtTranscripts(caseData, { isWithheld: false, clipRanges: courtStubs.clipRanges }),
    ...courtStubs.transcripts,
  ];
  return {
    caseId,
    caption: { name, court, docketNumber, plaintiffs, defendants, judge, ourSide },
    exhibits: exhibits.sort(compareExhibitNumbers),
    witnesses: caseData.witnesses.map((witness) => ({
      id: witness.id,
      name: witness.name,
      role: witness.role,
      callPlan: witness.callPlan,
      appearance: witness.appearance,
      isListed: witness.side === 'ours' || witness.callPlan !== null,
    })),
    transcripts: transcripts.sort((first, second) => first.name.localeCompare(second.name, 'en')),
    paperLayouts: caseData.paperLayouts,
    omittedImpeachmentCount: caseData.exhibits.length + courtStubs.exhibits.length - exhibits.length,
  };
}
