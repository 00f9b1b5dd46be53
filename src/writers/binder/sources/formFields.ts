import '../../../utils/polyfills';
import { PdfNumber, type EmbeddedFont, type PDF } from '@libpdf/core';

const READ_ONLY_FLAG = 1;
const NON_ASCII_CHARACTER = /[^\t-~]/;

/** Draws, in memory only, the field values that a form leaves for the viewer to draw. */
export function generateFieldAppearances(source: PDF, fontFile: Uint8Array): void {
  const acroForm = source.getForm()?.acroForm();
  if (!acroForm) return;
  const hasStaleAppearances = acroForm.needAppearances;
  let unicodeFont: EmbeddedFont | undefined;

  for (const field of acroForm.getFields()) {
    const value = String(field.getValue() ?? '');
    const hasAppearance = field.getWidgets().every((widget) => widget.hasNormalAppearance());
    if (value === '' || (hasAppearance && !hasStaleAppearances)) continue;

    // With a form's standard font, the library draws "é" as "Ø" and drops "Ł".
    if (NON_ASCII_CHARACTER.test(value)) {
      unicodeFont ??= source.embedFont(fontFile);
      if (!unicodeFont.canEncode(value.replace(/\s/g, ''))) {
        if (hasAppearance) continue;
        throw new Error(`Field "${field.name}" has no appearance, and the font cannot encode its value.`);
      }
      field.setFont(unicodeFont);
    }
    // The library skips read-only fields.
    field.acroField().set('Ff', PdfNumber.of(field.flags & ~READ_ONLY_FLAG));
    acroForm.updateFieldAppearance(field);
  }
  source.fonts.finalize(true);
}
