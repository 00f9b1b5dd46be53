import type { EmbeddedFont, PDF } from '@libpdf/core';

export type PdfFontFiles = Record<'regular' | 'bold', Uint8Array>;

export interface PdfFont {
  embeddedFont: EmbeddedFont;
  /** Returns `text` on one line, with each character that the font lacks replaced by its code: "[U+4E2D]". */
  toPrintableText: (text: string) => string;
  /** Returns the width in points of text that `toPrintableText` returned. */
  measureText: (text: string, fontSize: number) => number;
  /** Returns the glyph ids of such text in hexadecimal, and adds those glyphs to the font's subset. */
  encodeText: (text: string) => string;
}

export interface PdfFonts extends Record<keyof PdfFontFiles, PdfFont> {
  /** The characters that `toPrintableText` has replaced so far. */
  missingCharacters: ReadonlySet<string>;
}

const GLYPH_UNITS_PER_EM = 1000;
const NON_ASCII_CHARACTER = /[^ -~]/gu;
const INVISIBLE_CHARACTER =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]/;
// The library has no bidirectional layout, so it would draw Hebrew and Arabic backwards.
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

function formatCodePoint(character: string): string {
  return `[U+${(character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')}]`;
}

function createPdfFont(embeddedFont: EmbeddedFont, missingCharacters: Set<string>): PdfFont {
  const widthByCharacter = new Map<string, number>();
  const hexByCharacter = new Map<string, string>();

  function toPrintableCharacter(character: string): string {
    if (INVISIBLE_CHARACTER.test(character)) return '';
    if (/\s/.test(character)) return ' ';
    if (embeddedFont.canEncode(character) && !RIGHT_TO_LEFT_CHARACTER.test(character)) return character;
    missingCharacters.add(character);
    return formatCodePoint(character);
  }

  function measureText(text: string, fontSize: number): number {
    let totalWidth = 0;
    for (const character of text) {
      let width = widthByCharacter.get(character);
      if (width === undefined) {
        width = embeddedFont.getWidth(character.codePointAt(0) ?? 0);
        widthByCharacter.set(character, width);
      }
      totalWidth += width;
    }
    return (totalWidth * fontSize) / GLYPH_UNITS_PER_EM;
  }

  function encodeText(text: string): string {
    let encodedText = '';
    for (const character of text) {
      let hex = hexByCharacter.get(character);
      if (hex === undefined) {
        const [glyphId = 0] = embeddedFont.encodeTextToGids(character);
        hex = glyphId.toString(16).padStart(4, '0');
        hexByCharacter.set(character, hex);
      }
      encodedText += hex;
    }
    return encodedText;
  }

  return {
    embeddedFont,
    toPrintableText: (text) => text.normalize('NFC').replace(NON_ASCII_CHARACTER, toPrintableCharacter),
    measureText,
    encodeText,
  };
}

export function embedPdfFonts(pdf: PDF, fontFiles: PdfFontFiles): PdfFonts {
  const missingCharacters = new Set<string>();
  return {
    regular: createPdfFont(pdf.embedFont(fontFiles.regular), missingCharacters),
    bold: createPdfFont(pdf.embedFont(fontFiles.bold), missingCharacters),
    missingCharacters,
  };
}

/** Returns the message for `reportWarning`, or null when `missingCharacters` is empty. */
export function formatMissingCharacterWarning(missingCharacters: ReadonlySet<string>): string | null {
  const examples = [...missingCharacters].slice(0, 5);
  if (examples[0] === undefined) return null;
  const list = examples.join(' ') + (missingCharacters.size > examples.length ? ' and others' : '');
  return `The PDF’s font can’t print ${list}, so each appears as a code such as ${formatCodePoint(examples[0])}.`;
}
