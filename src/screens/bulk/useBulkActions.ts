import { useConfirm } from '../../components/ConfirmProvider';
import { showToast } from '../../components/toast';
import { CONFIDENTIALITY_LABELS, EXHIBIT_STATUS_LABELS } from '../../constants/labels';
import { isLowerConfidentiality } from '../../rules/confidentiality';
import {
  addIssues,
  linkExhibitsToWitness,
  removeIssues,
  sortExhibitIds,
  updateExhibits,
  type GetExhibitChanges,
} from '../../rules/exhibits/bulkEdits';
import { deleteRecords } from '../../rules/links';
import { addBoardItems } from '../../rules/presenting/board';
import { findRecords } from '../../rules/records';
import { useCaseStore } from '../../stores/StoreProvider';
import { useCaseEdits } from '../../stores/useCaseEdits';
import type { EditRule } from '../../types/edit';
import type { ExhibitStatus } from '../../types/exhibit';
import type { Confidentiality } from '../../types/fields';
import { formatCount } from '../../utils/text';

/** Each action is one edit with one Undo. */
export function useBulkActions(exhibitIds: readonly string[], onDeleted: () => void) {
  const caseStore = useCaseStore();
  const requestConfirmation = useConfirm();
  const { tryEditCase } = useCaseEdits();
  const countText = formatCount(exhibitIds.length, 'exhibit');

  async function runEdit(label: string, rule: EditRule) {
    const previousCase = caseStore.getState().caseData;
    const isSaved = await tryEditCase({ label, rule, offersUndo: true });
    // Replaces the Undo toast, which would undo the edit before this one.
    if (isSaved && caseStore.getState().caseData === previousCase) showToast('Nothing needed changing.');
    return isSaved;
  }

  const runUpdate = (label: string, getChanges: GetExhibitChanges) =>
    runEdit(label, (caseData, context) => updateExhibits(caseData, exhibitIds, getChanges, context));

  async function setConfidentiality(confidentiality: Confidentiality) {
    const levelLabel = CONFIDENTIALITY_LABELS[confidentiality];
    const loweredCount = findRecords(caseStore.getState().caseData.exhibits, exhibitIds).filter((exhibit) =>
      isLowerConfidentiality(confidentiality, exhibit.confidentiality),
    ).length;
    const isConfirmed =
      loweredCount === 0 ||
      (await requestConfirmation({
        title: 'Lower confidentiality?',
        message: `This lowers ${formatCount(loweredCount, 'exhibit')} to ${levelLabel}. An exhibit at None goes into exports and shows on the Courtroom Board without a banner.`,
        confirmLabel: 'Lower',
        isDestructive: true,
      }));
    if (isConfirmed) await runUpdate(`Set ${countText} to ${levelLabel}`, () => ({ confidentiality }));
  }

  async function deleteExhibits() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${countText}?`,
      message: 'Files, notes, rulings and links to witnesses, events, steps and the board are deleted too.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await runEdit(`Deleted ${countText}`, (caseData) => deleteRecords(caseData, exhibitIds))) onDeleted();
  }

  return {
    setConfidentiality,
    deleteExhibits,
    setStatus: (status: ExhibitStatus) =>
      runUpdate(`Set ${countText} to ${EXHIBIT_STATUS_LABELS[status]}`, () => ({ status })),
    addIssues: (issueIds: string[]) => runUpdate(`Added issues to ${countText}`, addIssues(issueIds)),
    removeIssues: (issueIds: string[]) =>
      runUpdate(`Removed issues from ${countText}`, removeIssues(issueIds)),
    linkWitness: (witnessId: string) =>
      runEdit(`Linked ${countText} to a witness`, (caseData) =>
        linkExhibitsToWitness(caseData, exhibitIds, witnessId),
      ),
    addToBoard: () =>
      runEdit(`Added ${countText} to the board`, (caseData, context) =>
        addBoardItems(caseData, sortExhibitIds(caseData, exhibitIds), context),
      ),
  };
}
