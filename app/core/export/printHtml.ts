import { fromByteArray } from 'base64-js';

import type { PrintableSlip, Typeface } from '@/schemas/slipSchema';

import { escapeMarkup, serializePage, type TextChunk } from './markup';
import { createFontSubset } from '../font/fontSubset';
import type { SlipFont, SlipFonts } from '../font/slipFont';
import {
  getTextPathData,
  getTextTransform,
  type PositionedGlyph,
  roundCoordinate,
  type Size,
  type TextElement,
} from '../layout/elements';
import { UNITS_PER_INCH, UNITS_PER_MM } from '../layout/geometry';
import type { PageSet } from '../layout/pageLayout';
import { layoutSlip } from '../layout/slipLayout';

const POINTS_PER_INCH = 72;
/** An `<svg>` as tall as the paper overflows by a rounding error, and WebKit then adds a blank page. */
const PAGE_HEIGHT_TOLERANCE = UNITS_PER_MM;

/** expo-print takes whole points on Android. */
export function getPaperSizeInPoints({ width, height }: Size): Size {
  const pointsPerUnit = POINTS_PER_INCH / UNITS_PER_INCH;
  return { width: Math.round(width * pointsPerUnit), height: Math.round(height * pointsPerUnit) };
}

/** Returns the code points that the font subset needs in order to print `slip`. */
export function getPrintedCodePoints(slip: PrintableSlip, font: SlipFont): number[] {
  return layoutSlip(slip, font)
    .flatMap((element) => (element.kind === 'text' ? element.glyphs : []))
    .filter(({ glyph }) => glyph.isInCharacterMap)
    .map(({ glyph }) => glyph.text.codePointAt(0) as number);
}

export function serializeFontFace(
  typeface: Typeface,
  font: SlipFont,
  codePoints: ReadonlySet<number>,
): string {
  const source = `url(data:font/ttf;base64,${fromByteArray(createFontSubset(font.bytes, codePoints))})`;
  return `@font-face{font-family:slip-${typeface};font-display:swap;src:${source}}.${typeface}{font-family:slip-${typeface}}`;
}

/** Returns the sequences of glyphs that the font subset can print. */
function splitIntoRuns(glyphs: readonly PositionedGlyph[]): PositionedGlyph[][] {
  const runs: PositionedGlyph[][] = [[]];
  for (const positioned of glyphs) {
    if (positioned.glyph.isInCharacterMap) runs[runs.length - 1].push(positioned);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

/** A run that follows the font's advances needs only its first position, and stays one string in the PDF. */
function serializePositions(run: readonly PositionedGlyph[], fontSize: number): string {
  const followsAdvances = run
    .slice(1)
    .every(({ x }, index) => roundCoordinate(x - run[index].x - run[index].glyph.advanceEm * fontSize) === 0);
  return (followsAdvances ? run.slice(0, 1) : run).map(({ x }) => roundCoordinate(x)).join(' ');
}

function serializeText(element: TextElement): string {
  const { fill, fontSize, baselineY, glyphs } = element;
  const runs = splitIntoRuns(glyphs).map((run) => {
    const text = escapeMarkup(run.map(({ glyph }) => glyph.text).join(''));
    return `<text x="${serializePositions(run, fontSize)}" y="${roundCoordinate(baselineY)}" font-size="${fontSize}" fill="${fill}">${text}</text>`;
  });
  const pathData = getTextPathData({
    ...element,
    glyphs: glyphs.filter(({ glyph }) => !glyph.isInCharacterMap),
  });
  const outlines =
    pathData && `<path d="${pathData}" fill="${fill}" transform="${getTextTransform(element)}"/>`;
  return runs.join('') + outlines;
}

/** Serializes the HTML that expo-print turns into a PDF, a page per chunk. */
export function* serializePrintHtml(
  { format, pages }: PageSet,
  fonts: SlipFonts,
  fontFaces: string,
): Generator<TextChunk> {
  const paperSize = getPaperSizeInPoints(format);
  const stylesheet =
    `@page{size:${paperSize.width}pt ${paperSize.height}pt;margin:0}body{margin:0}` +
    'svg{display:block;width:100%}svg+svg{break-before:page}' +
    `text{white-space:pre;text-rendering:geometricPrecision;text-autospace:no-autospace}${fontFaces}`;
  yield {
    text: `<!DOCTYPE html><html lang="ja"><head><meta charset="utf-8"><title>出金伝票</title><style>${stylesheet}</style></head><body>`,
    slipCount: 0,
  };
  for (const page of pages) {
    const viewBox = `0 0 ${format.width} ${format.height - PAGE_HEIGHT_TOLERANCE}`;
    yield {
      text: `<svg viewBox="${viewBox}" xml:space="preserve">${serializePage(page, format, fonts, serializeText)}</svg>`,
      slipCount: page.placements.length,
    };
  }
  yield { text: '</body></html>', slipCount: 0 };
}
