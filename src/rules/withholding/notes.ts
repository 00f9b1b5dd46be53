import type { Exhibit } from '../../types/exhibit';
import type { NoteKind, WithheldItem } from '../../types/filteredCase';

export const WITHHELD_TEXT = '[withheld]';

/** The state of one pass over a case. */
export interface WithholdingContext {
  /** Returns why a text of the record is withheld, such as "Names PX-4", or null. */
  findNamingReason: (text: string, recordId: string) => string | null;
  /** The number of each withheld exhibit and the cite of each withheld clip, by id. */
  withheldLabels: ReadonlyMap<string, string>;
  reportItem: (item: Omit<WithheldItem, 'id'>) => void;
}

/** Returns a function that replaces a text of one record with "[withheld]" if it names a withheld exhibit. */
export function createNoteFilter(context: WithholdingContext, recordId: string, recordName: string) {
  return function filterNote(kind: NoteKind, text: string): string {
    const reason = context.findNamingReason(text, recordId);
    if (!reason) return text;
    const title = `${recordName}: ${kind}`;
    context.reportItem({ kind, recordId, title, reason });
    return WITHHELD_TEXT;
  };
}

/** The number, title and Bates range of an exhibit that is not confidential always stay. */
export function filterExhibitNotes(exhibit: Exhibit, context: WithholdingContext): Exhibit {
  const filterNote = createNoteFilter(context, exhibit.id, exhibit.label);
  const { attachment } = exhibit;
  return {
    ...exhibit,
    description: filterNote('description', exhibit.description),
    source: filterNote('source', exhibit.source),
    custodian: filterNote('custodian', exhibit.custodian),
    authNotes: filterNote('authentication notes', exhibit.authNotes),
    foundationNotes: filterNote('foundation notes', exhibit.foundationNotes),
    objectionResponses: exhibit.objectionResponses.map(({ objection, response }) => ({
      objection: filterNote('anticipated objection', objection),
      response: filterNote('objection response', response),
    })),
    custodyEntries: exhibit.custodyEntries.map(({ date, from, to, note }) => ({
      date,
      from: filterNote('custody entry', from),
      to: filterNote('custody entry', to),
      note: filterNote('custody entry', note),
    })),
    flag: { open: exhibit.flag.open, text: filterNote('flag', exhibit.flag.text) },
    attachment: attachment && {
      ...attachment,
      originalName: filterNote('file name', attachment.originalName),
    },
    // No export prints these, and "Lee Dep. Ex. 7" would be reported as naming trial exhibit 7.
    depositionNumbers: '',
    neutralDescription: filterNote('neutral description', exhibit.neutralDescription),
    servedObjection: filterNote('served objection', exhibit.servedObjection),
  };
}
