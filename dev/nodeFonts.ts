import { readFileSync } from 'node:fs';

import { createSlipFont, type SlipFonts } from '@/core/font/slipFont';
import type { Typeface } from '@/schemas/slipSchema';

/** Relative to the repository root, where npm runs tests and scripts. */
const FONT_PATHS: Record<Typeface, string> = {
  mincho: 'node_modules/@expo-google-fonts/noto-serif-jp/400Regular/NotoSerifJP_400Regular.ttf',
  gothic: 'node_modules/@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
};

export function readFontBytes(typeface: Typeface): ArrayBuffer {
  return new Uint8Array(readFileSync(FONT_PATHS[typeface])).buffer;
}

export function loadSlipFonts(): SlipFonts {
  return { mincho: createSlipFont(readFontBytes('mincho')), gothic: createSlipFont(readFontBytes('gothic')) };
}
