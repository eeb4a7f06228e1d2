import { toPathData } from '../font/outline';
import { type Glyph, UNITS_PER_EM } from '../font/slipFont';

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

/** Rules or tinted areas that share one paint. */
export interface ShapeElement {
  kind: 'shape';
  /** Unique in a slip and stable across edits. */
  key: string;
  pathData: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

export interface PositionedGlyph {
  glyph: Glyph;
  x: number;
}

/** One line of text. */
export interface TextElement {
  kind: 'text';
  key: string;
  fill: string;
  fontSize: number;
  baselineY: number;
  glyphs: PositionedGlyph[];
}

export type SlipElement = ShapeElement | TextElement;

/** Rounds away floating-point noise, which would lengthen every serialized coordinate. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function insetRect({ x, y, width, height }: Rect, insetX: number, insetY: number): Rect {
  return { x: x + insetX, y: y + insetY, width: width - 2 * insetX, height: height - 2 * insetY };
}

export function toLinePath(x1: number, y1: number, x2: number, y2: number): string {
  return `M${roundCoordinate(x1)} ${y1}L${roundCoordinate(x2)} ${y2}`;
}

export function toRectPath({ x, y, width, height }: Rect): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function createStroke(
  key: string,
  paths: string[],
  stroke: string,
  strokeWidth: number,
): ShapeElement {
  return { kind: 'shape', key, pathData: paths.join(''), fill: 'none', stroke, strokeWidth };
}

export function createFill(key: string, rects: Rect[], fill: string): ShapeElement {
  return { kind: 'shape', key, pathData: rects.map(toRectPath).join(''), fill };
}

export function isVisibleElement(element: SlipElement): boolean {
  return element.kind === 'shape' ? element.pathData !== '' : element.glyphs.length > 0;
}

/** Maps font units (y up) on the element's baseline to slip units. */
export function getTextTransform({ fontSize, baselineY }: TextElement): string {
  const scale = Number((fontSize / UNITS_PER_EM).toFixed(6));
  return `matrix(${scale} 0 0 ${-scale} 0 ${roundCoordinate(baselineY)})`;
}

/** Returns a glyph's origin in the coordinates of `getTextTransform`. */
export function getGlyphOriginX({ x }: PositionedGlyph, fontSize: number): number {
  return Math.round((x * UNITS_PER_EM) / fontSize);
}

/** Joins the outlines of a text line into one path, in the coordinates of `getTextTransform`. */
export function getTextPathData({ glyphs, fontSize }: TextElement): string {
  return glyphs
    .map((positioned) => {
      const { outline } = positioned.glyph;
      return outline ? toPathData(outline, getGlyphOriginX(positioned, fontSize)) : '';
    })
    .join('');
}

/** Compares two elements that have the same key, and therefore the same paint. */
export function areElementsEqual(left: SlipElement, right: SlipElement): boolean {
  if (left.kind === 'shape') return right.kind === 'shape' && left.pathData === right.pathData;
  return (
    right.kind === 'text' &&
    left.fontSize === right.fontSize &&
    left.baselineY === right.baselineY &&
    left.glyphs.length === right.glyphs.length &&
    left.glyphs.every(
      ({ glyph, x }, index) => glyph === right.glyphs[index].glyph && x === right.glyphs[index].x,
    )
  );
}
