import '../../utils/polyfills';
import { PDF, type PdfRef } from '@libpdf/core';
import { formatBatesNumber } from '../../rules/binder/batesSequence';
import { countExhibitPages, getPrintableFile } from '../../rules/binder/binderContents';
import type { Binder, ReadExhibitFile } from '../../types/binder';
import type { CourtExhibit } from '../../types/courtCase';
import type { ReportProgress } from '../../types/progress';
import { countBytes } from '../../utils/bytes';
import { CancelledError } from '../../utils/errors';
import { scaleProgress } from '../../utils/progress';
import { embedPdfFonts, type PdfFontFiles } from '../pdf/pdfFonts';
import { serializePdf } from '../pdf/serializePdf';
import { importImagePage } from './sources/imageSource';
import { importPdfPages } from './sources/pdfSource';
import type { SourcePage } from './sources/sourcePage';
import { addSlipSheet, addStampedPage, type OutputDocument } from './stampedPages';

/** The parts of each page's progress. */
const FRACTIONS = { stamping: 0.6, saving: 0.2, writing: 0.2 };

export interface StampingContext {
  fontFiles: PdfFontFiles;
  readFile: ReadExhibitFile;
  reportProgress: ReportProgress;
}

export interface StampingResult {
  /** The exhibit pages and slip sheets so far, which is also the count of Bates numbers used. */
  pageCount: number;
  /** The exhibits that got a slip sheet because their file is missing or unreadable. */
  unreadableLabels: string[];
  missingCharacters: Set<string>;
}

export interface ExhibitStamper {
  result: StampingResult;
  reportProgress: () => Promise<void>;
  /** Advances the progress bar by one chunk of the document that was saved last. */
  reportWrittenChunk: (chunk: Uint8Array) => Promise<void>;
  createDocument: () => OutputDocument;
  /** Appends the exhibit's pages. `firstPageNumber` is the volume page number to print, or null for none. */
  addExhibit: (
    document: OutputDocument,
    exhibit: CourtExhibit,
    firstPageNumber: number | null,
  ) => Promise<PdfRef[]>;
  saveDocument: (document: OutputDocument, title: string) => Promise<Uint8Array[]>;
}

/** Stamps a binder's exhibits into any number of documents. Bates numbers continue from one to the next. */
export function createExhibitStamper(
  binder: Omit<Binder, 'title'>,
  context: StampingContext,
): ExhibitStamper {
  const result: StampingResult = { pageCount: 0, unreadableLabels: [], missingCharacters: new Set() };
  const totalPageCount = binder.exhibits.reduce((sum, exhibit) => sum + countExhibitPages(exhibit), 0);
  let savedPageCount = 0;
  let writtenPageCount = 0;
  let pagesPerByte = 0;
  const reportProgress = () =>
    context.reportProgress(
      FRACTIONS.stamping * result.pageCount +
        FRACTIONS.saving * savedPageCount +
        FRACTIONS.writing * writtenPageCount,
      totalPageCount,
    );
  const importOptions = { fontFile: context.fontFiles.regular, beforePage: reportProgress };

  async function importPages(pdf: PDF, exhibit: CourtExhibit): Promise<SourcePage[]> {
    const file = getPrintableFile(exhibit);
    if (!file) return [];
    const bytes = await context.readFile(file, reportProgress);
    try {
      if (bytes && exhibit.file?.kind === 'pdf') return await importPdfPages(pdf, bytes, importOptions);
      if (bytes) return [await importImagePage(pdf, bytes)];
    } catch (error) {
      if (error instanceof CancelledError) throw error;
    }
    result.unreadableLabels.push(exhibit.label);
    return [];
  }

  return {
    result,
    reportProgress,

    reportWrittenChunk({ length }) {
      writtenPageCount = Math.min(result.pageCount, writtenPageCount + length * pagesPerByte);
      return reportProgress();
    },

    createDocument() {
      const pdf = PDF.create();
      return { pdf, fonts: embedPdfFonts(pdf, context.fontFiles) };
    },

    async addExhibit(document, exhibit, firstPageNumber) {
      const sourcePages = await importPages(document.pdf, exhibit);
      const pageCount = Math.max(1, sourcePages.length);
      const pages: PdfRef[] = [];
      for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
        await reportProgress();
        const stamps = {
          exhibitLabel: exhibit.label,
          docketNumber: binder.caption.docketNumber,
          confidentiality: exhibit.confidentiality,
          pageIndex,
          pageCount,
          volumePageNumber: firstPageNumber === null ? null : firstPageNumber + pageIndex,
          batesNumber: binder.batesSequence && formatBatesNumber(binder.batesSequence, result.pageCount),
        };
        const source = sourcePages[pageIndex];
        pages.push(
          source ? addStampedPage(document, source, stamps) : addSlipSheet(document, exhibit, stamps),
        );
        result.pageCount += 1;
      }
      return pages;
    },

    async saveDocument({ pdf, fonts }, title) {
      for (const character of fonts.missingCharacters) result.missingCharacters.add(character);
      const reportSavedPages = (pageCount: number) => {
        savedPageCount = pageCount;
        return reportProgress();
      };
      const parts = await serializePdf(pdf, {
        title,
        compressesStreams: false,
        reportProgress: scaleProgress(reportSavedPages, savedPageCount, result.pageCount),
      });
      pagesPerByte = (result.pageCount - writtenPageCount) / countBytes(parts);
      return parts;
    },
  };
}

/** Returns one exhibit as a stamped PDF of its own. */
export async function writeStampedExhibit(
  stamper: ExhibitStamper,
  exhibit: CourtExhibit,
): Promise<Uint8Array[]> {
  const document = stamper.createDocument();
  await stamper.addExhibit(document, exhibit, null);
  return stamper.saveDocument(document, exhibit.label);
}
