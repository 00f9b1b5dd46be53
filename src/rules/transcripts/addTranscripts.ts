import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import { WITNESS_DEFAULTS } from '../../types/witness';
import { UserError } from '../../utils/errors';
import { foldText } from '../../utils/foldText';
import { upsertClips } from '../clips/clipEdits';
import { upsertRecords } from '../links';
import { findRecord } from '../records';
import type { PendingImport } from './pendingImport';
import { getTranscriptNameError } from './transcriptEdits';
import { findClipTranscript } from './transcriptLookup';

/** Adds the transcripts and their new witnesses. Typed clips that name one are raised to its level. */
export function addTranscripts(
  caseData: CaseData,
  imports: readonly PendingImport[],
  context: EditContext,
): CaseData {
  const witnesses = [...caseData.witnesses];

  function findOrAddWitnessId(name: string): string | null {
    if (name === '') return null;
    const existingWitness = witnesses.find((witness) => foldText(witness.name) === foldText(name));
    if (existingWitness) return existingWitness.id;
    const id = context.createId();
    // A transcript does not say whose witness this is.
    witnesses.push({ ...WITNESS_DEFAULTS, id, name, side: 'neutral' });
    return id;
  }

  const transcripts = imports.map(({ transcript, newWitnessName }) => ({
    ...transcript,
    name: transcript.name.trim(),
    witnessId: transcript.witnessId ?? findOrAddWitnessId(newWitnessName.trim()),
  }));
  const caseWithWitnesses = upsertRecords(caseData, 'witnesses', witnesses.slice(caseData.witnesses.length));
  const nextCase = upsertRecords(caseWithWitnesses, 'transcripts', transcripts);

  for (const { transcript, fileName } of imports) {
    const nameError = getTranscriptNameError(transcript, nextCase.transcripts);
    if (nameError) throw new UserError(`${fileName}: ${nameError}`);
  }

  const namingClips = nextCase.clips.filter((clip) =>
    findRecord(transcripts, findClipTranscript(nextCase.transcripts, clip)?.id),
  );
  return upsertClips(nextCase, namingClips);
}
