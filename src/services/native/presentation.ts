import type { Presentation } from '../../types/presentation';
import { acquireWakeLock } from '../keepAwake';
import { getFlattenedPdfUri } from './flattenedPdfs';

export const nativePresentation: Presentation = {
  keepScreenAwake: acquireWakeLock,
  suppressTouchFlings: () => () => undefined,
  // The renderer is part of the operating system.
  preloadPdfRenderer: () => undefined,
  openPdf: async (uri, hasAnnotations) => {
    // react-native-pdf-light throws at import where its native module is absent, as in Expo Go.
    const { openPdf } = await import('./pdfDocument');
    return openPdf(hasAnnotations ? await getFlattenedPdfUri(uri) : uri);
  },
  audience: null,
};
