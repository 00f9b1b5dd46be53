import fc from 'fast-check';
import { printTranscriptPdf } from '../../../dev/bench/inputs/transcripts/printPdf';
import { PLAIN_LAYOUT, printTranscriptText } from '../../../dev/bench/inputs/transcripts/printText';
import { generateTestimony } from '../../../dev/bench/inputs/transcripts/testimony';
import { UserError } from '../../../src/utils/errors';
import { readContent } from './support';

const SEED = 20_270;

const layoutArbitrary = fc.record({
  pageLabel: fc.constantFrom('bare', 'padded', 'named', 'linePrefix'),
  labelSide: fc.constantFrom('top', 'bottom'),
  labelAlignment: fc.constantFrom('right', 'left'),
  timestampSide: fc.constantFrom('none', 'left', 'right'),
  hasFormFeeds: fc.boolean(),
  isDoubleSpaced: fc.boolean(),
  hasDotPadding: fc.boolean(),
  hasFilingStamp: fc.boolean(),
  hasHeaderAndFooter: fc.boolean(),
  hasCover: fc.boolean(),
  hasWordIndex: fc.boolean(),
});

const shapeArbitrary = fc.record({
  seed: fc.noShrink(fc.nat()),
  firstPage: fc.oneof(fc.constantFrom(1, 2, 276, 1080), fc.integer({ min: 1, max: 40 })),
  // A step above 1 is a gap in an excerpt.
  pageSteps: fc.array(fc.constantFrom(1, 1, 1, 1, 2, 9), { minLength: 2, maxLength: 12 }),
  linesPerPage: fc.integer({ min: 10, max: 32 }),
  lastPageLineCount: fc.integer({ min: 2, max: 50 }),
});

function generatePages({ seed, firstPage, pageSteps, linesPerPage, lastPageLineCount }) {
  const pageNumbers = [firstPage];
  for (const step of pageSteps) pageNumbers.push(pageNumbers.at(-1) + step);
  const pages = generateTestimony(seed, pageNumbers, linesPerPage);
  pages.at(-1).lines.splice(lastPageLineCount);
  return pages;
}

test('every line of a text file is read back at its cite', async () => {
  const property = fc.asyncProperty(shapeArbitrary, layoutArbitrary, async (shape, layout) => {
    const pages = generatePages(shape);
    expect((await readContent(printTranscriptText(pages, layout))).pages).toEqual(pages);
  });
  await fc.assert(property, { seed: SEED, numRuns: 300 });
});

test('every line of a full-size or condensed PDF is read back at its cite', async () => {
  const arrangementArbitrary = fc.constantFrom('fullSize', 'condensedDown', 'condensedAcross');
  const property = fc.asyncProperty(
    shapeArbitrary,
    layoutArbitrary,
    arrangementArbitrary,
    async (shape, layout, arrangement) => {
      const pages = generatePages(shape);
      expect((await readContent(await printTranscriptPdf(pages, layout, arrangement))).pages).toEqual(pages);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 30 });
});

describe('mutated input gives ascending cites or a refusal', () => {
  const mutationsArbitrary = fc.array(
    fc.record({
      offset: fc.noBias(fc.nat()),
      deleteCount: fc.constantFrom(0, 1, 3, 80, 2000),
      insertion: fc.oneof(
        fc.uint8Array({ maxLength: 4 }),
        fc.constantFrom(
          '\f',
          '\n',
          '\n 1 ',
          '\nPage 3\n',
          ' '.repeat(50_000),
          '1'.repeat(50_000),
          '1:'.repeat(20_000),
          '·'.repeat(20_000),
        ),
      ),
    }),
    { minLength: 1, maxLength: 6 },
  );

  async function expectResultOrRefusal(content, mutations) {
    const bytes = mutations.reduce((current, { offset, deleteCount, insertion }) => {
      const start = offset % (current.length + 1);
      return Buffer.concat([
        current.subarray(0, start),
        Buffer.from(insertion),
        current.subarray(start + deleteCount),
      ]);
    }, Buffer.from(content));
    const result = await readContent(bytes).catch((error) => error);
    if (!result.pages) return expect(result).toBeInstanceOf(UserError);
    const cites = result.pages.flatMap(({ page, lines }) => lines.map(({ line }) => page * 100 + line));
    expect(cites.length).toBeGreaterThan(0);
    expect(cites).toEqual([...new Set(cites)].sort((first, second) => first - second));
  }

  test('in a text file', async () => {
    const property = fc.asyncProperty(
      shapeArbitrary,
      layoutArbitrary,
      mutationsArbitrary,
      (shape, layout, mutations) =>
        expectResultOrRefusal(printTranscriptText(generatePages(shape), layout), mutations),
    );
    await fc.assert(property, { seed: SEED, numRuns: 100 });
  });

  test('in a PDF', async () => {
    const pdf = await printTranscriptPdf(
      generateTestimony(SEED, [1, 2, 3, 4, 5, 6]),
      PLAIN_LAYOUT,
      'condensedDown',
    );
    const property = fc.asyncProperty(mutationsArbitrary, (mutations) =>
      expectResultOrRefusal(pdf, mutations),
    );
    await fc.assert(property, { seed: SEED, numRuns: 30 });
  });
});
