// pdf.js fetches the fonts and character maps that a PDF names but does not embed. The app serves them itself.
import { cpSync } from 'node:fs';

const PUBLIC_DIRECTORIES = ['public', 'dev/public'];
const FONT_DIRECTORIES = ['standard_fonts', 'cmaps'];

for (const publicDirectory of PUBLIC_DIRECTORIES) {
  for (const fontDirectory of FONT_DIRECTORIES) {
    cpSync(`node_modules/pdfjs-dist/${fontDirectory}`, `${publicDirectory}/pdfjs/${fontDirectory}`, {
      recursive: true,
    });
  }
}
