import { type Font, type Glyph as FontGlyph, parse } from 'opentype.js';

import type { Typeface } from '@/schemas/slipSchema';

import { createOutline, type Outline, type OutlinePart } from './outline';
import { countCodePoints } from '../text/codePoints';

/** Both Noto JP fonts use this em size. */
export const UNITS_PER_EM = 1000;
/** The height of the ideographic em box's centre above the baseline. */
export const EM_CENTER_EM = 0.38;

const REPLACEMENT_CHARACTER = '〓';
/** A base with its combining marks, variation selectors and emoji modifiers. Hermes has no segmenter. */
const CLUSTER_PATTERN = /[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D\p{So})*/gu;
const INVISIBLE_PATTERN = /^[\p{Cc}\p{Cf}]/u;
/** Tabs, line breaks and typographic spaces, which print as U+0020. */
const SPECIAL_SPACES = /[^\S \u3000\uFEFF]/g;
const VARIATION_SELECTORS = /[\uFE00-\uFE0F]|[\u{E0100}-\u{E01EF}]/gu;

/** The printed form of one cluster. */
export interface Glyph {
  /** The printed characters: the cluster, or 〓 when the font lacks it. */
  text: string;
  advanceEm: number;
  /** Twice the largest distance between the outline and the em box's horizontal centre line. */
  heightEm: number;
  /** Null for white space. */
  outline: Outline | null;
  /** False for a variant or a mark sequence, which no single code point selects in a font subset. */
  isInCharacterMap: boolean;
}

export interface SlipFont {
  readonly bytes: ArrayBuffer;
  shapeText(text: string): Glyph[];
  /** Returns the distinct clusters of `text` that print as 〓. */
  findUnsupportedCharacters(text: string): string[];
}

export type SlipFonts = Record<Typeface, SlipFont>;

/** In `lowMemory` mode, opentype.js applies a variation selector only if its glyph is already decoded. */
function findVariantGlyph(font: Font, cluster: string): FontGlyph | undefined {
  const [base, selector = 0, ...marks] = Array.from(
    cluster,
    (character) => character.codePointAt(0) as number,
  );
  const mapping = font.tables.cmap.varSelectorList[selector]?.nonDefaultUVS?.uvsMappings[base];
  return mapping && marks.length === 0 ? font.glyphs.get(mapping.glyphID) : undefined;
}

/** Returns null when the font lacks part of the cluster. */
function selectFontGlyphs(font: Font, cluster: string): FontGlyph[] | null {
  const variantGlyph = findVariantGlyph(font, cluster);
  if (variantGlyph) return [variantGlyph];
  const isSingleCodePoint = countCodePoints(cluster) === 1;
  const fontGlyphs = isSingleCodePoint ? [font.charToGlyph(cluster)] : font.stringToGlyphs(cluster);
  return fontGlyphs.length > 0 && fontGlyphs.every(({ index }) => index !== 0) ? fontGlyphs : null;
}

/** NFC applies only where it merges a base and its marks, because it also rewrites name kanji (U+FA19). */
function composeCluster(cluster: string): string {
  if (countCodePoints(cluster) === 1) return cluster;
  const composed = cluster.normalize('NFC');
  return countCodePoints(composed) === 1 ? composed : cluster;
}

function createGlyph(text: string, fontGlyphs: FontGlyph[], isInCharacterMap: boolean): Glyph {
  const parts: OutlinePart[] = [];
  let advance = 0;
  let left = 0;
  let right = 0;
  let halfHeightEm = 0;
  for (const fontGlyph of fontGlyphs) {
    const { commands } = fontGlyph.path;
    const { xMin = 0, xMax = 0, yMin = 0, yMax = 0 } = fontGlyph;
    parts.push({ commands, offsetX: advance });
    left = Math.min(left, advance + xMin);
    right = Math.max(right, advance + xMax);
    halfHeightEm = Math.max(
      halfHeightEm,
      yMax / UNITS_PER_EM - EM_CENTER_EM,
      EM_CENTER_EM - yMin / UNITS_PER_EM,
    );
    advance += fontGlyph.advanceWidth ?? 0;
  }
  // A mark has no advance and can overhang its base, so such a cluster is as wide as its outline.
  const shiftX = isInCharacterMap ? 0 : -left;
  return {
    text,
    advanceEm: (isInCharacterMap ? advance : Math.max(advance, right) + shiftX) / UNITS_PER_EM,
    heightEm: 2 * halfHeightEm,
    outline: createOutline(parts.map((part) => ({ ...part, offsetX: part.offsetX + shiftX }))),
    isInCharacterMap,
  };
}

/**
 * opentype.js retains about 25 kB of points for every glyph it has decoded and has no eviction call.
 * In `lowMemory` mode it decodes an empty slot again on demand.
 */
function evictFontGlyph(font: Font, { index }: FontGlyph): void {
  font.glyphs.push(index, undefined as never);
}

function loadGlyph(font: Font, cluster: string): Glyph | null {
  const text = composeCluster(cluster);
  // A variation selector only refines the shape of its base, so the base alone is a correct fallback.
  const fontGlyphs =
    selectFontGlyphs(font, text) ?? selectFontGlyphs(font, text.replace(VARIATION_SELECTORS, ''));
  if (!fontGlyphs) return null;
  const isInCharacterMap = countCodePoints(text) === 1 && Boolean(fontGlyphs[0].advanceWidth);
  const glyph = createGlyph(text, fontGlyphs, isInCharacterMap);
  fontGlyphs.forEach((fontGlyph) => evictFontGlyph(font, fontGlyph));
  return glyph;
}

function splitClusters(text: string): string[] {
  const clusters = text.replace(SPECIAL_SPACES, ' ').match(CLUSTER_PATTERN) ?? [];
  return clusters.filter((cluster) => !INVISIBLE_PATTERN.test(cluster));
}

/** Parses `bytes` on first use, so a typeface that no slip uses costs no parse time. */
export function createSlipFont(bytes: ArrayBuffer): SlipFont {
  const glyphCache = new Map<string, Glyph | null>();
  let font: Font | undefined;

  function getGlyph(cluster: string): Glyph | null {
    let glyph = glyphCache.get(cluster);
    if (glyph === undefined) {
      font ??= parse(bytes, { lowMemory: true });
      glyph = loadGlyph(font, cluster);
      glyphCache.set(cluster, glyph);
    }
    return glyph;
  }

  function getPrintedGlyph(cluster: string): Glyph {
    const glyph = getGlyph(cluster) ?? getGlyph(REPLACEMENT_CHARACTER);
    if (!glyph) throw new Error(`font has no glyph for the replacement character ${REPLACEMENT_CHARACTER}`);
    return glyph;
  }

  return {
    bytes,
    shapeText: (text) => splitClusters(text).map(getPrintedGlyph),
    findUnsupportedCharacters: (text) =>
      [...new Set(splitClusters(text))].filter((cluster) => !getGlyph(cluster)),
  };
}
