import type { Presentation } from '../../types/presentation';
import { acquireWakeLock } from '../keepAwake';

export const nativePresentation: Presentation = {
  keepScreenAwake: acquireWakeLock,
  suppressTouchFlings: () => () => undefined,
  // The renderer is part of the operating system.
  preloadPdfRenderer: () => undefined,
  // react-native-pdf-light throws at import where its native module is absent, as in Expo Go.
  openPdf: async (uri) => (await import('./pdfDocument')).openPdf(uri),
  audience: null,
};
