import { Tinos_400Regular } from '@expo-google-fonts/tinos/400Regular';
import { Tinos_700Bold } from '@expo-google-fonts/tinos/700Bold';
import type { Device } from '../../types/device';
import type { PdfFontFiles } from '../../writers/pdf/pdfFonts';

/** Tinos has the metrics of Times New Roman, and covers Latin, Vietnamese, Greek and Cyrillic. */
export async function loadPdfFontFiles({ readAsset }: Device): Promise<PdfFontFiles> {
  const [regular, bold] = await Promise.all([readAsset(Tinos_400Regular), readAsset(Tinos_700Bold)]);
  return { regular, bold };
}
