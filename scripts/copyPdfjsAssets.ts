// In a browser, pdf.js fetches its worker, its image decoders, and the fonts and character maps that a PDF
// names but does not embed. The app serves them itself.
import { cpSync } from 'node:fs';
import { basename } from 'node:path';

const PUBLIC_DIRECTORIES = ['public', 'dev/public'];
const ASSET_PATHS = ['legacy/build/pdf.worker.min.mjs', 'wasm', 'standard_fonts', 'cmaps'];

for (const publicDirectory of PUBLIC_DIRECTORIES) {
  for (const assetPath of ASSET_PATHS) {
    // Some static servers give `.mjs` a media type that browsers refuse to run.
    const outputName = basename(assetPath).replace(/\.mjs$/, '.js');
    cpSync(`node_modules/pdfjs-dist/${assetPath}`, `${publicDirectory}/pdfjs/${outputName}`, {
      recursive: true,
      // QuickJS runs a PDF's own scripts, which the app never does.
      filter: (sourcePath) => !sourcePath.includes('quickjs'),
    });
  }
}
