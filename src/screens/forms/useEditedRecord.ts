import { useState } from 'react';
import { findRecord } from '../../rules/records';

/** A route and a detail pane both render an editor with these. */
export interface RecordEditorProps {
  /** Undefined for a new record. */
  recordId: string | undefined;
  onClose: () => void;
}

/**
 * Returns the record that a form edits. If it is deleted while the form is open, this keeps returning its
 * last value, so that typed text survives and Save can put the record back.
 */
export function useEditedRecord<Item extends { id: string }>(
  records: readonly Item[],
  id: string | undefined,
): Item | undefined {
  const currentRecord = findRecord(records, id);
  const [lastRecord, setLastRecord] = useState(currentRecord);
  if (currentRecord && currentRecord !== lastRecord) setLastRecord(currentRecord);
  return currentRecord ?? lastRecord;
}
