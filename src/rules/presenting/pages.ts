import type { DisplayFile } from '../../types/board';
import type { Attachment, Exhibit } from '../../types/exhibit';
import { UserError } from '../../utils/errors';
import { formatCount } from '../../utils/text';
import { findBatesPage, parseBatesNumber } from '../exhibits/bates';

export function getDisplayFile(caseId: string, attachment: Attachment): DisplayFile {
  const { storedName } = attachment.rendition ?? attachment;
  const { kind, pageCount, hasAnnotations } = attachment;
  return { caseId, storedName, kind, pageCount: pageCount ?? 1, hasAnnotations };
}

export function getPageCount({ attachment }: Pick<Exhibit, 'attachment'>): number {
  return attachment?.pageCount ?? 1;
}

/** Reads the `page` route param. A page that the exhibit lacks gives page 1. */
export function parsePageParam(exhibit: Exhibit, page: string | undefined): number {
  const pageNumber = Number(page);
  return Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= getPageCount(exhibit)
    ? pageNumber
    : 1;
}

/** Reads a page number ("3", "p. 3") or a Bates number. Digits with a leading zero are a Bates number. */
export function parsePageReference(exhibit: Exhibit, text: string): number {
  const pageCount = getPageCount(exhibit);
  const typedPage = Number(/^(?:p(?:age|g)?\.?\s*)?([1-9]\d*)$/i.exec(text.trim())?.[1]);
  if (typedPage <= pageCount) return typedPage;

  const batesPage = findBatesPage(exhibit, parseBatesNumber(text.trim()));
  if (batesPage === null) {
    throw new UserError(`Enter a page from 1 to ${pageCount}, or a Bates number of this exhibit.`);
  }
  if (batesPage > pageCount) {
    throw new UserError(
      `That would be page ${batesPage}, but the file has ${formatCount(pageCount, 'page')}.`,
    );
  }
  return batesPage;
}
