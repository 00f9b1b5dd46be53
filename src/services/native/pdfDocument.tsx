import { PdfUtil, PdfView } from 'react-native-pdf-light';
import type { PagedDocument, PageProps } from '../../types/presentation';

export async function openPdf(uri: string): Promise<PagedDocument> {
  // The library strips "file://" but does not percent-decode the path.
  const source = decodeURIComponent(uri);
  // On iOS, getPageSizes crashes the app when Core Graphics finds no pages in the file.
  if ((await PdfUtil.getPageCount(source)) === 0) throw new Error(`The PDF at ${source} has no pages.`);
  const pageSizes = await PdfUtil.getPageSizes(source);

  function Page({ pageNumber, width, height, onLoad, onError }: PageProps) {
    return (
      <PdfView
        source={source}
        page={pageNumber - 1}
        resizeMode="contain"
        onLoadComplete={onLoad}
        onError={onError}
        style={{ width, height }}
      />
    );
  }

  async function getPageSize(pageNumber: number) {
    const pageSize = pageSizes[pageNumber - 1];
    if (!pageSize) throw new RangeError(`pageNumber ${pageNumber} is outside 1 to ${pageSizes.length}.`);
    return pageSize;
  }

  // The native view opens and closes the file for each render, so there is no handle to release.
  return { Page, getPageSize, close: () => undefined };
}
