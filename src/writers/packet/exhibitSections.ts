import { toBase64 } from '@exodus/bytes/base64.js';
import { CONFIDENTIALITY_LABELS, EXHIBIT_STATUS_LABELS } from '../../constants/labels';
import { formatBatesRange } from '../../rules/exhibits/bates';
import { isConfidential } from '../../rules/confidentiality';
import { sortExhibits } from '../../rules/numbering/exhibitNumbers';
import { formatIssueCodes } from '../../rules/papers/cells';
import type { CaseData } from '../../types/caseData';
import type { Attachment, Exhibit } from '../../types/exhibit';
import { formatCalendarDate } from '../../utils/calendarDates';
import { formatCount, isBlank, joinFacts } from '../../utils/text';
import { removeImageMetadata } from '../imageMetadata';
import { renderFacts, renderHtml, type Markup } from './html';
import { createTableSection, type PacketSection } from './section';

const MAX_IMAGE_BYTES = 2 * 1024 * 1024;

/** Resolves to null when the file is missing. */
export type ReadStoredFile = (storedName: string) => Promise<Uint8Array | null>;

export function createExhibitTable(caseData: CaseData): PacketSection {
  return createTableSection({
    id: 'exhibits',
    title: 'Exhibits',
    widthsByHeading: { Number: 10, Title: 32, Status: 13, Bates: 17, Custodian: 14, Issues: 14 },
    items: sortExhibits(caseData.exhibits),
    listCells: (exhibit) => [
      hasDetails(exhibit)
        ? renderHtml`<a href="#exhibit-${exhibit.label}">${exhibit.label}</a>`
        : exhibit.label,
      [
        exhibit.title,
        exhibit.date && renderHtml`<br><span class="muted">${formatCalendarDate(exhibit.date)}</span>`,
        isConfidential(exhibit) && renderHtml`<br><b>${CONFIDENTIALITY_LABELS[exhibit.confidentiality]}</b>`,
      ],
      EXHIBIT_STATUS_LABELS[exhibit.status],
      formatBatesRange(exhibit),
      exhibit.custodian,
      formatIssueCodes(caseData, exhibit.issueIds),
    ],
  });
}

function listDetails(exhibit: Exhibit): Record<string, string> {
  return {
    Description: exhibit.description,
    Source: exhibit.source,
    Authentication: exhibit.authNotes,
    Foundation: exhibit.foundationNotes,
    'Anticipated objections': exhibit.objectionResponses
      .map(({ objection, response }) => [objection, response].filter(Boolean).join(' — '))
      .join('\n'),
    Custody: exhibit.custodyEntries
      .map(({ date, from, to, note }) =>
        joinFacts([formatCalendarDate(date), from && `From ${from}`, to && `To ${to}`, note]),
      )
      .join('\n'),
    'Open flag': exhibit.flag.open ? exhibit.flag.text : '',
  };
}

function hasDetails(exhibit: Exhibit): boolean {
  return exhibit.attachment !== null || !Object.values(listDetails(exhibit)).every(isBlank);
}

async function renderAttachment(
  label: string,
  attachment: Attachment,
  readStoredFile: ReadStoredFile,
): Promise<Markup> {
  const { kind, originalName, pageCount, rendition } = attachment;
  const renderNote = (note: string) => renderHtml`<p class="muted">${note}</p>`;
  if (kind === 'pdf') {
    return renderNote(
      `PDF, not embedded: ${originalName}${pageCount === null ? '' : ` (${formatCount(pageCount, 'page')})`}`,
    );
  }
  if (kind === 'other') return renderNote(`File, not embedded: ${originalName}`);

  const imageFile = rendition ?? attachment;
  if (Math.max(attachment.byteSize, imageFile.byteSize) > MAX_IMAGE_BYTES) {
    return renderNote(`Image omitted, larger than 2 MB: ${originalName}`);
  }
  const storedBytes = await readStoredFile(imageFile.storedName);
  const bytes = storedBytes && (await removeImageMetadata(storedBytes));
  if (!bytes) return renderNote(`Image omitted, its file is missing or damaged: ${originalName}`);
  const mimeType = rendition ? 'image/jpeg' : attachment.mimeType;
  return renderHtml`<img alt="Image of ${label}" src="data:${mimeType};base64,${{ markup: toBase64(bytes) }}">`;
}

export function createExhibitDetails({ exhibits }: CaseData, readStoredFile: ReadStoredFile): PacketSection {
  return {
    id: 'exhibit-details',
    title: 'Exhibit notes and images',
    pieces: sortExhibits(exhibits)
      .filter(hasDetails)
      .map((exhibit) => async () => {
        const { label, title, attachment } = exhibit;
        return renderHtml`<h3 id="exhibit-${label}">${label} ${title}</h3>${[
          isConfidential(exhibit) &&
            renderHtml`<p class="notice">${CONFIDENTIALITY_LABELS[exhibit.confidentiality]}</p>`,
          renderFacts(listDetails(exhibit)),
          attachment && (await renderAttachment(label, attachment, readStoredFile)),
        ]}\n`;
      }),
  };
}
