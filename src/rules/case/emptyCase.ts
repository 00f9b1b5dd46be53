import type { CaseData } from '../../types/caseData';

export function createEmptyCase(id: string, createdAt: string): CaseData {
  return {
    details: {
      id,
      name: '',
      matterNo: '',
      court: '',
      trialDate: null,
      docketNumber: '',
      plaintiffs: '',
      defendants: '',
      judge: '',
      ourSide: null,
      defaultPrefix: 'PX',
      createdAt,
      updatedAt: createdAt,
      lastBackupAt: null,
    },
    issues: [],
    numberSeries: [],
    exhibits: [],
    witnesses: [],
    clips: [],
    transcripts: [],
    designations: [],
    events: [],
    steps: [],
    boardItems: [],
    recordEntries: [],
    courtDays: [],
    clockEntries: [],
    paperLayouts: [],
    deletedExhibits: [],
  };
}
