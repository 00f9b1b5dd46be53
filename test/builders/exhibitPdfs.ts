export const HELVETICA_RESOURCE = '/Font<</F0<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>';

export function buildTextOperators(text, x = 72, y = 700) {
  return `BT /F0 12 Tf ${x} ${y} Td (${text}) Tj ET\n`;
}

export function buildPdfStream(content, entries = '') {
  return `<<${entries}/Length ${content.length}>>\nstream\n${content}\nendstream`;
}

/**
 * A PDF with one page for each string of `contents`. The pages inherit their size and resources.
 * `objects` are numbered from 3, and the `Entries` options are PDF syntax added to those dictionaries.
 */
export function buildExhibitPdf({
  contents = [buildTextOperators('Original')],
  pageEntries = '',
  pageTreeEntries = '',
  catalogEntries = '',
  resourceEntries = '',
  objects = [],
} = {}) {
  const getPageNumber = (index) => 3 + objects.length + index * 2;
  const kids = contents.map((_content, index) => `${getPageNumber(index)} 0 R`).join(' ');
  const bodies = [
    `<</Type/Catalog/Pages 2 0 R${catalogEntries}>>`,
    `<</Type/Pages/Kids[${kids}]/Count ${contents.length}/MediaBox[0 0 612 792]/Resources<<${HELVETICA_RESOURCE}${resourceEntries}>>${pageTreeEntries}>>`,
    ...objects,
    ...contents.flatMap((content, index) => [
      `<</Type/Page/Parent 2 0 R/Contents ${getPageNumber(index) + 1} 0 R${pageEntries}>>`,
      buildPdfStream(content),
    ]),
  ];
  return new Uint8Array(assemblePdf(bodies));
}

/** `bodies` are the file's objects, numbered from 1. The first is the catalog. */
export function assemblePdf(bodies) {
  let text = '%PDF-1.7\n';
  let crossReferences = `xref\n0 ${bodies.length + 1}\n0000000000 65535 f \n`;
  for (const [index, body] of bodies.entries()) {
    crossReferences += `${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${index + 1} 0 obj\n${body}\nendobj\n`;
  }
  const trailer = `trailer\n<</Size ${bodies.length + 1}/Root 1 0 R>>\nstartxref\n${text.length}\n%%EOF`;
  return Buffer.from(text + crossReferences + trailer, 'latin1');
}
