// The one entry, through import(), to every module that uses @libpdf/core. Metro moves a library
// that two import() targets share into a script that the web build loads at start-up.
export { createBinderWriter } from '../writers/binder/binderWriter';
export { writeJurySet } from '../writers/binder/jurySet';
export { encodePdfPaper } from '../writers/papers/pdfPaper';
export { inspectPdf } from './attachments/inspectPdf';
export { flattenWatermarks } from './transcript/pdf/flattenWatermarks';
