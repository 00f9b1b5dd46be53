const ASK_FOR_TEXT = 'Ask the reporter for the ASCII (.txt) file with page and line numbers.';

/** Each message names the cause and what to do about it. */
export const REFUSALS = {
  empty: `This file is empty. ${ASK_FOR_TEXT}`,
  ptx: `This is an E-Transcript (.ptx) file, a proprietary format that only its own viewer opens. ${ASK_FOR_TEXT}`,
  unknownFormat: `This isn’t a text file, a .ptf file or a PDF. ${ASK_FOR_TEXT}`,
  scan: `This PDF is a scan with no text. ${ASK_FOR_TEXT}`,
  password: 'This PDF needs a password. Ask the reporter for a copy without one.',
  damagedPdf: 'This PDF is damaged or incomplete. Download it again, or ask the reporter for another copy.',
  damagedPtf: `This .ptf file is incomplete: its page and line numbers don’t match its text. ${ASK_FOR_TEXT}`,
  noLineNumbers: `This file has no line numbers beside its text, so it can’t be cited. ${ASK_FOR_TEXT}`,
  noPageNumbers: `The reporter’s page numbers are missing or unreadable on most pages, so this file can’t be cited. ${ASK_FOR_TEXT}`,
  unclearPageBreaks: `This file has no page breaks, and each page number could belong to the page above it or the page below it. Ask the reporter for the full-size PDF.`,
  conflictingPageNumbers: `These pages carry two different sets of page numbers, and either could be the reporter’s. ${ASK_FOR_TEXT}`,
  sideBySide: `Pages are printed side by side in this file and can’t be told apart. ${ASK_FOR_TEXT}`,
};
