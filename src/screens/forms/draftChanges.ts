import isEqual from 'fast-deep-equal';
import type { FieldValues } from 'react-hook-form';
import type { RewriteFields } from '../../rules/numbering/recordText';
import { captureNumbering, createNumberingUpdater } from '../../rules/numbering/textNumbering';
import type { Draft } from '../../services/drafts';
import type { CaseData } from '../../types/caseData';
import { listStrings } from '../../utils/json';

export function createDraft(values: FieldValues, savedValues: FieldValues): Draft {
  const draft: Draft = {};
  for (const [name, savedValue] of Object.entries(savedValues)) {
    if (!(name in values) || isEqual(values[name], savedValue)) continue;
    draft[name] = { value: values[name], savedItems: Array.isArray(savedValue) ? savedValue : undefined };
  }
  return draft;
}

/** A link is its own id. An objection or a custody entry has none. */
function getItemId(item: unknown): unknown {
  if (typeof item !== 'object' || item === null) return item;
  return 'id' in item ? item.id : undefined;
}

/** Items added to a saved list after `draft` was made are appended, so that saving it does not remove them. */
export function applyDraft<Values extends FieldValues>(draft: Draft, savedValues: Values): Values {
  const values: FieldValues = { ...savedValues };
  for (const [name, { value, savedItems }] of Object.entries(draft)) {
    const savedValue: unknown = savedValues[name];
    if (savedItems && Array.isArray(value) && Array.isArray(savedValue)) {
      const knownIds = new Set([undefined, ...savedItems, ...value].map(getItemId));
      values[name] = [...value, ...savedValue.filter((item) => !knownIds.has(getItemId(item)))];
    } else if (name in savedValues) {
      values[name] = value;
    }
  }
  return values as Values;
}

export function addDraftNumbering(draft: Draft, caseData: CaseData): Draft {
  return Object.fromEntries(
    Object.entries(draft).map(([name, field]) => [
      name,
      { ...field, numbering: captureNumbering(caseData, listStrings(field.value)) },
    ]),
  );
}

/** Brings the exhibit numbers in the fields of `values` that came from `draft` up to date. */
export function updateDraftedNumbers<Values extends FieldValues>(
  values: Values,
  draft: Draft,
  caseData: CaseData,
  rewriteFields: RewriteFields<Values>,
): Values {
  const changes: FieldValues = {};
  for (const [name, { numbering }] of Object.entries(draft)) {
    const rewriteText = numbering && createNumberingUpdater(numbering, caseData);
    if (rewriteText) changes[name] = rewriteFields(values, rewriteText, caseData)[name] ?? values[name];
  }
  return { ...values, ...changes };
}
