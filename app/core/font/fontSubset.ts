import { createFont } from 'fonteditor-core';

/** Returns a TrueType font that holds only the glyphs of `codePoints`. */
export function createFontSubset(fontBytes: ArrayBuffer, codePoints: ReadonlySet<number>): Uint8Array {
  const font = createFont(fontBytes, { type: 'ttf', subset: [...codePoints], compound2simple: true });
  // A glyph that kept all its code points would be extracted from the PDF as the first: 金 as the radical ⾦.
  for (const glyph of font.get().glyf) {
    glyph.unicode = glyph.unicode?.filter((codePoint) => codePoints.has(codePoint));
  }
  return new Uint8Array(font.write({ type: 'ttf', toBuffer: false }) as ArrayBuffer);
}
