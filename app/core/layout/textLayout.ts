import { slipColors } from '@/constants/colors';

import type { Rect, TextElement } from './elements';
import { wrapGlyphs } from './lineBreaking';
import { EM_CENTER_EM, type Glyph, type SlipFont } from '../font/slipFont';

const LINE_HEIGHT_EM = 1.15;
const FONT_SIZE_STEP = 1;
/** Text with more paragraphs is joined with spaces, because honouring each break would make it illegible. */
const MAX_PARAGRAPH_COUNT = 3;
const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 } as const;

interface TextSpec {
  key: string;
  text: string;
  rect: Rect;
  fontSize: number;
  align?: keyof typeof ALIGNMENT_FACTORS;
  letterSpacing?: number;
  fill?: string;
}

function measureWidthEm(glyphs: readonly Glyph[]): number {
  return glyphs.reduce((widthEm, glyph) => widthEm + glyph.advanceEm, 0);
}

function getBaselineY(rect: Rect, fontSize: number): number {
  return rect.y + rect.height / 2 + EM_CENTER_EM * fontSize;
}

function positionLine(glyphs: readonly Glyph[], spec: TextSpec): TextElement {
  const { key, rect, fontSize, align = 'left', letterSpacing = 0, fill = slipColors.entry } = spec;
  const width = measureWidthEm(glyphs) * fontSize + letterSpacing * (glyphs.length - 1);
  let nextX = rect.x + (rect.width - width) * ALIGNMENT_FACTORS[align];
  const positionedGlyphs = glyphs.map((glyph) => {
    const x = nextX;
    nextX += glyph.advanceEm * fontSize + letterSpacing;
    return { glyph, x };
  });
  return {
    kind: 'text',
    key,
    fill,
    fontSize,
    baselineY: getBaselineY(rect, fontSize),
    glyphs: positionedGlyphs,
  };
}

/** Lays out preprinted text, centred in its cell unless `align` says otherwise. */
export function layoutLabel(spec: TextSpec, font: SlipFont): TextElement {
  return positionLine(font.shapeText(spec.text), { align: 'center', fill: slipColors.form, ...spec });
}

/** Centres the glyph at each index on the x coordinate at the same index of `centerXs`. */
export function layoutBoxedText(spec: TextSpec, centerXs: readonly number[], font: SlipFont): TextElement {
  const { key, text, rect, fontSize, fill = slipColors.entry } = spec;
  const glyphs = font
    .shapeText(text)
    .map((glyph, index) => ({ glyph, x: centerXs[index] - (glyph.advanceEm * fontSize) / 2 }));
  return { kind: 'text', key, fill, fontSize, baselineY: getBaselineY(rect, fontSize), glyphs };
}

function splitParagraphs(text: string): string[] {
  const paragraphs = text.trim().split(/\s*[\r\n]\s*/);
  return paragraphs.length > MAX_PARAGRAPH_COUNT ? [paragraphs.join(' ')] : paragraphs;
}

/** Wraps the text and lowers `spec.fontSize` until every line lies inside `spec.rect`. */
export function layoutFittedText(spec: TextSpec, font: SlipFont): TextElement[] {
  const { key, rect } = spec;
  const paragraphs = splitParagraphs(spec.text).map(font.shapeText);
  const lineHeightEm = paragraphs
    .flat()
    .reduce((max, glyph) => Math.max(max, glyph.heightEm), LINE_HEIGHT_EM);
  const widthsEm = paragraphs.map(measureWidthEm);

  for (let fontSize = spec.fontSize; fontSize > 0; fontSize -= FONT_SIZE_STEP) {
    const maxWidthEm = rect.width / fontSize;
    const lineHeight = lineHeightEm * fontSize;
    const maxLineCount = Math.floor(rect.height / lineHeight);
    // The lower bound rejects most sizes without wrapping the text.
    const minLineCount = widthsEm.reduce((count, widthEm) => count + Math.ceil(widthEm / maxWidthEm), 0);
    if (minLineCount > maxLineCount) continue;
    const lines = paragraphs.flatMap((glyphs) => wrapGlyphs(glyphs, maxWidthEm));
    if (lines.length > maxLineCount) continue;

    const top = rect.y + (rect.height - lines.length * lineHeight) / 2;
    return lines.map((glyphs, index) => {
      const lineRect = { ...rect, y: top + index * lineHeight, height: lineHeight };
      return positionLine(glyphs, { ...spec, key: `${key}.${index}`, rect: lineRect, fontSize });
    });
  }
  throw new RangeError(
    `text "${key}" of length ${spec.text.length} does not fit ${rect.width} × ${rect.height}`,
  );
}
