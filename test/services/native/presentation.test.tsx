import { render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { PdfUtil } from 'react-native-pdf-light';
import { clearCache } from '../../../src/services/native/cache';
import { nativePresentation } from '../../../src/services/native/presentation';
import { buildExhibitPdf } from '../../builders/exhibitPdfs';

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: mockFontFile.uri }) }) },
}));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('react-native-pdf-light', () => ({
  PdfView: 'PdfView',
  PdfUtil: {
    getPageCount: jest.fn(async () => 2),
    getPageSizes: async () => [
      { width: 612, height: 792 },
      { width: 792, height: 612 },
    ],
  },
}));

const mockFontFile = new File(Paths.cache, 'font.ttf');

/** Returns the file that the native view is given. */
async function displayAnnotatedPdf() {
  mockFontFile.write('');
  const storedFile = new File(Paths.document, 'a.pdf');
  storedFile.write(buildExhibitPdf({ pageEntries: '/Annots[<</Subtype/Square/IC[0]/Rect[0 0 9 9]>>]' }));
  const { Page } = await nativePresentation.openPdf(storedFile.uri, true);
  render(<Page pageNumber={1} width={400} height={300} />);
  return new File(screen.root.props.source);
}

test('releasing one wake lock leaves the other held', async () => {
  const releaseFirstLock = nativePresentation.keepScreenAwake();
  nativePresentation.keepScreenAwake();
  releaseFirstLock();
  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag));
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag);
});

test('the native view gets a decoded path and a zero-based page index', async () => {
  const { Page } = await nativePresentation.openPdf('file:///Application%20Support/a.pdf');
  render(<Page pageNumber={2} width={400} height={300} />);
  expect(screen.root.props).toMatchObject({ source: 'file:///Application Support/a.pdf', page: 1 });
});

test('each page has its own size', async () => {
  const { getPageSize } = await nativePresentation.openPdf('file:///a.pdf');
  expect(await getPageSize(2)).toEqual({ width: 792, height: 612 });
});

test('a PDF in which the system finds no pages is refused', async () => {
  PdfUtil.getPageCount.mockResolvedValueOnce(0);
  await expect(nativePresentation.openPdf('file:///a.pdf')).rejects.toThrow('has no pages');
});

test('a PDF with annotations is displayed from a flattened copy', async () => {
  const displayedFile = await displayAnnotatedPdf();
  expect(Buffer.from(await displayedFile.bytes()).toString('latin1')).toContain('re f');
});

test('clearing the cache removes flattened copies', async () => {
  const displayedFile = await displayAnnotatedPdf();
  await clearCache();
  expect(displayedFile.exists).toBe(false);
});
