// The one entry, through import(), to every module that uses fflate, for the reason given in readers/pdfChunk.ts.
export { encodeDocxPaper } from './docxPaper';
export { encodeXlsxPaper } from './xlsxPaper';
