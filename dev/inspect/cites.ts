import { parseCiteList } from '../../src/rules/cites/citeList';
import { UserError } from '../../src/utils/errors';

export function runCommand([text]: string[]) {
  if (text === undefined) throw new UserError('Expected the argument TEXT: a list of cites.');
  const { entries, rejected, skippedRows } = parseCiteList(text);
  return { ranges: entries.map(({ range, remark }) => ({ ...range, remark })), rejected, skippedRows };
}
