import { createStore } from 'zustand/vanilla';
import { createEmptyCase } from '../rules/case/emptyCase';
import { removeUnreferencedData } from '../services/caseStorage/cleanup';
import { loadCase, type LoadResult } from '../services/caseStorage/loadCase';
import { replaceDamagedCase } from '../services/caseStorage/recovery';
import { saveCase } from '../services/caseStorage/saveCase';
import type { StoredCase } from '../services/caseStorage/storedCase';
import { createEditContext } from '../services/editContext';
import type { CaseData } from '../types/caseData';
import type { Device } from '../types/device';
import type { EditRule } from '../types/edit';
import type { ReportProgress } from '../types/progress';
import { UserError } from '../utils/errors';
import { createSerialQueue } from '../utils/serialQueue';

const UNDO_HISTORY_LIMIT = 50;
const NO_CASE = createEmptyCase('none', new Date(0).toISOString());

export interface Edit {
  /** Past tense, shown in the Undo toast: "Deleted PX-4". It must hold no title or note. */
  label: string;
  rule: EditRule;
  /** For a reading position or the last backup time: not undoable, and not a change since the last backup. */
  isBookkeeping?: boolean;
  /** For an edit of many records. Cancel ends it like a failed save. */
  reportProgress?: ReportProgress;
}

type HistoryDirection = 'undo' | 'redo';

/** For each direction, the cases that it returns to, nearest last. */
type EditHistory = Record<HistoryDirection, { label: string; caseData: CaseData }[]>;

export interface CaseState {
  /** The id passed to `openCase`, or null while no case is open. */
  caseId: string | null;
  status: LoadResult['status'] | 'loading' | 'locked' | 'unavailable';
  caseData: CaseData;
  openCase: (caseId: string) => Promise<void>;
  closeCase: () => Promise<void>;
  /** Applies and saves an edit. On failure the previous case comes back and the promise rejects. */
  editCase: (edit: Edit) => Promise<void>;
  /** Resolves to the label of the undone edit, or to null when the history is empty. */
  undoEdit: () => Promise<string | null>;
  /** Reverses `undoEdit`. Resolves to null when there is no undo since the last edit. */
  redoEdit: () => Promise<string | null>;
  /** Makes a damaged case editable, keeping what could be read. */
  recoverCase: () => Promise<void>;
}

function setUpdatedAt(caseData: CaseData, updatedAt: string): CaseData {
  return { ...caseData, details: { ...caseData.details, updatedAt } };
}

export function createCaseStore(device: Device) {
  const enqueueOperation = createSerialQueue();
  /** Null unless the open case is intact, which is what makes every other status read-only. */
  let storedCase: StoredCase | null = null;
  let history: EditHistory = { undo: [], redo: [] };
  let releaseLock: (() => void) | null = null;

  return createStore<CaseState>((set, get) => {
    function releaseCase() {
      releaseLock?.();
      releaseLock = null;
      storedCase = null;
      history = { undo: [], redo: [] };
    }

    async function acquireAndLoadCase(caseId: string) {
      releaseLock = await device.acquireCaseLock(caseId);
      if (!releaseLock) return set({ status: 'locked' });

      const result = await loadCase(device, caseId);
      if (result.status !== 'ready') return set(result);
      storedCase = result.storedCase;
      set({ status: 'ready', caseData: storedCase.caseData });
      // Cleanup that fails is repeated when the case is next opened.
      await Promise.allSettled([removeUnreferencedData(device, storedCase)]);
    }

    function getEditableCase(): StoredCase {
      if (!storedCase) throw new UserError('This case is read-only until you choose how to recover it.');
      return storedCase;
    }

    async function commitCase(caseData: CaseData, reportProgress?: ReportProgress) {
      const previous = getEditableCase();
      set({ caseData });
      try {
        storedCase = await saveCase(device, previous, caseData, reportProgress);
      } catch (error) {
        set({ caseData: previous.caseData });
        throw error;
      }
    }

    async function moveInHistory(direction: HistoryDirection) {
      const entry = history[direction].at(-1);
      if (!entry) return null;
      const { caseData } = getEditableCase();
      await commitCase(setUpdatedAt(entry.caseData, createEditContext(device).now));
      history[direction].pop();
      history[direction === 'undo' ? 'redo' : 'undo'].push({ label: entry.label, caseData });
      return entry.label;
    }

    return {
      caseId: null,
      status: 'loading',
      caseData: NO_CASE,

      openCase: (caseId) =>
        enqueueOperation(async () => {
          releaseCase();
          set({ caseId, status: 'loading', caseData: NO_CASE });
          await acquireAndLoadCase(caseId).catch(() => set({ status: 'unavailable' }));
        }),

      closeCase: () =>
        enqueueOperation(async () => {
          releaseCase();
          set({ caseId: null, status: 'loading', caseData: NO_CASE });
        }),

      editCase: ({ label, rule, isBookkeeping = false, reportProgress }) =>
        enqueueOperation(async () => {
          const previous = getEditableCase().caseData;
          const context = createEditContext(device);
          const next = rule(previous, context);
          if (next === previous) return;

          if (isBookkeeping) {
            await commitCase(next);
            for (const entry of [...history.undo, ...history.redo])
              entry.caseData = rule(entry.caseData, context);
          } else {
            await commitCase(setUpdatedAt(next, context.now), reportProgress);
            const undo = [...history.undo, { label, caseData: previous }].slice(-UNDO_HISTORY_LIMIT);
            history = { undo, redo: [] };
          }
        }),

      undoEdit: () => enqueueOperation(() => moveInHistory('undo')),

      redoEdit: () => enqueueOperation(() => moveInHistory('redo')),

      recoverCase: () =>
        enqueueOperation(async () => {
          if (get().status !== 'damaged') return;
          storedCase = await replaceDamagedCase(device, get().caseData);
          set({ status: 'ready' });
        }),
    };
  });
}
