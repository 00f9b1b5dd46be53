import type { ListColumn, ListField } from '../../types/exhibitList';
import { foldText } from '../../utils/foldText';

const MAX_HEADING_LENGTH = 120;

// The 1 of "Description1"
const FOOTNOTE_MARK_PATTERN = /(?<=[a-z]{5})\d$/;

const NUMBER = '(no|nos|num|nbr|number|numbers|id|letter|ltr|label)';
const EXHIBIT = '(exhibits?|exhs?|exs?|exhib)';
// "Ex.", "Trial Exhibit No.", "No.", "Exhibit No. or Letter"
const EXHIBIT_NUMBER = `(trial )?(${EXHIBIT} ?${NUMBER}?|${NUMBER})( (or )?${NUMBER})?`;
const PLAINTIFF = '(plaintiff|plf|pltf|pltff|ptf|pla|pl|p|government|govt|gov|petitioner|people|state)s?';
const DEFENDANT = '(defendant|defense|deft|dft|def|d|respondent)s?';
const BATES = '(bates|prod|production|control|doc)';
const START = '(beg|begin|beginning|start|starting|first|from)';
const END = '(end|ending|last|stop|to)';
const DOCUMENT = '(document|doc|exhibit|item|record)';

interface HeadingRule {
  /** Null for a heading that resembles one of a field, and must not be taken for it. */
  field: ListField | null;
  pattern: RegExp;
  /** The heading has other meanings, so the column's values must confirm it. */
  isWeak: boolean;
}

function defineRule(field: ListField | null, source: string, { isWeak = false } = {}): HeadingRule {
  return { field, pattern: new RegExp(`^(?:${source})$`), isWeak };
}

function createBatesSource(edge: string): string {
  return `(${edge} ?${BATES}|(${BATES} ?){1,2}(${NUMBER} |range )?${edge}|${BATES} ?${edge} ?${BATES})( ?${NUMBER})?`;
}

/** The first rule that matches wins, and its index is the column's rank. */
const HEADING_RULES = [
  defineRule(null, '.*(attach|\\b(parent|family|response|reply|former|old|prior|previous|anticipated)).*'),
  defineRule(null, '(case|civil action|docket|ecf|matter)( no| number| name| title)?|(trial|hearing) dates?'),
  defineRule('depositionNumbers', `(dep|depo|deposition) ?${EXHIBIT_NUMBER}`),
  defineRule('batesEnd', `(?!.*\\b${START}\\b)(.* )?(${createBatesSource(END)})|end ?${NUMBER}`),
  defineRule('batesStart', `${createBatesSource(START)}|(beg|begin) ?${NUMBER}`),
  defineRule('neutralDescription', '(neutral|court|public) (description|title)'),
  defineRule(
    'description',
    '(?!.*objection)\\D*\\bdescription\\b\\D*|(doc )?(desc|descr)|identification of .*',
  ),
  defineRule(
    'batesStart',
    `(?!.*(prefix|count))\\D*bates\\D*|(bate|prod|production) (${NUMBER}|range|stamp)`,
  ),
  defineRule('batesStart', `control ?${NUMBER}`),
  defineRule('number', `((trial|court|hearing|proposed|new) ?)?${EXHIBIT}( ?(or )?${NUMBER}){0,2}|trial no`),
  defineRule('number', `([pdjgt]|[pdj]t)x( ${EXHIBIT_NUMBER})?`),
  defineRule('jointNumber', `(joint|jt) ${EXHIBIT_NUMBER}|${EXHIBIT_NUMBER} joint`),
  defineRule('plaintiffNumber', `${PLAINTIFF} ${EXHIBIT_NUMBER}|${EXHIBIT_NUMBER} ${PLAINTIFF}`),
  defineRule('defendantNumber', `${DEFENDANT} ${EXHIBIT_NUMBER}|${EXHIBIT_NUMBER} ${DEFENDANT}`),
  defineRule('plaintiffNumber', PLAINTIFF, { isWeak: true }),
  defineRule('defendantNumber', DEFENDANT, { isWeak: true }),
  defineRule('number', 'no|num|nbr|number|letter'),
  defineRule('number', `(tab|item)( ${NUMBER})?|\\D* ${EXHIBIT}( ${NUMBER})?`, { isWeak: true }),
  defineRule('batesStart', `(doc|document) ?${NUMBER}|id|${START}`, { isWeak: true }),
  defineRule('batesEnd', END, { isWeak: true }),
  defineRule('prefix', `(${EXHIBIT} )?(prefix|series)`),
  defineRule('title', `(${DOCUMENT} ?|short )?title|${DOCUMENT} ?name|(title|name) of ${DOCUMENT}`),
  defineRule('title', '(e ?mail ?)?subject( line| matter)?|re'),
  defineRule('title', 'documents?|name|evidence'),
  defineRule('title', '(original |native )?file ?name', { isWeak: true }),
  defineRule('description', 'summary|details?'),
  defineRule('rulingDate', 'date (offered|of ruling)|(offered|offer|ruling) date'),
  defineRule('status', '(date )?(withdrawn|excluded|refused|rejected)'),
  defineRule(
    'status',
    '(date )?(admitted|admit|adm|evid|((received|recd) )?in evid(ence)?)( date| in(to)? evidence| y n| yes no)?',
  ),
  defineRule('status', `(${EXHIBIT} |admission |trial )?status|(courts? )?ruling|disposition`),
  defineRule('date', `(${DOCUMENT} ?)?dated?|dates|date of ${DOCUMENT}|(master|sort|primary) ?date`),
  defineRule('date', '(e ?mail )?(date ?(time )?sent|sent ?(date|on)( time)?|sent)'),
  defineRule('date', 'date ?(time )?created|(created?|creation) ?date'),
  defineRule(
    'confidentiality',
    '\\D*confidential\\D*|conf|(conf |po |protective order )?designation|protective order',
  ),
  defineRule('confidentiality', 'aeo|attorneys? eyes only|sealed|under seal|privileged?'),
  defineRule('custodian', `(${DOCUMENT} |all ?)?custodians?( name)?`),
  defineRule('source', `(${DOCUMENT} )?source|produced by|producing party`),
  defineRule('issueIds', 'issues?( ?(codes?|tags?))?'),
  defineRule('servedObjection', '(?!.*(ruling|without|no obj)).*\\bobjections?\\b.*|objs?'),
  defineRule('authNotes', '(authentication|authenticity|auth) ?notes?|authentication'),
  defineRule('foundationNotes', 'foundation( ?notes?)?|(attorney )?(notes?|comments?|remarks)'),
  defineRule('offeringParty', '(offering |sponsoring )?party|(offered|presented) by|proponent|side'),
  defineRule(
    'plannedUse',
    '(planned|expected|intended) use|use|(expects?|will|may)\\b.*|impeachment( only)?',
  ),
  defineRule('sponsorWitnessId', '(sponsor(ing)? )?witness(es| name)?|sponsor|(identified|sponsored) by'),
];

/** "BegBates", "BEG_BATES" and "Beg. Bates (if any)" all become "beg bates". */
export function normalizeHeading(heading: string): string {
  return foldText(heading.replace(/([a-z]{2})([A-Z])/g, '$1 $2'))
    .replace(/\((beg\w*|start|end\w*|from|to)\)/, ' $1')
    .replace(/\([^()]*\)|'/g, '')
    .replace(/#/g, ' no ')
    .replace(/[^a-z\d]+/g, ' ')
    .replace(FOOTNOTE_MARK_PATTERN, '')
    .trim();
}

/** Returns null for a heading that no rule knows. */
export function matchHeading(heading: string): ListColumn | null {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) return null;
  const normalizedHeading = normalizeHeading(heading);
  const rank = HEADING_RULES.findIndex(({ pattern }) => pattern.test(normalizedHeading));
  const rule = HEADING_RULES[rank];
  return rule ? { heading, field: rule.field, rank } : null;
}

export function createUnmappedColumn(heading: string): ListColumn {
  return { heading, field: null, rank: HEADING_RULES.length };
}

export function hasWeakHeading({ rank }: ListColumn): boolean {
  return HEADING_RULES[rank]?.isWeak ?? false;
}
