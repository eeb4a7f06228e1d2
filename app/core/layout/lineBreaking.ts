import type { Glyph } from '../font/slipFont';

/** Kinsoku shori: closing punctuation, small kana and sound marks never start a line. */
const NO_LINE_START =
  /^[、。，．,.:;!?：；！？)\]}）］｝〕〉》」』】〙〗〟’”｡､｣･・ーｰ々ゝゞヽヾぁぃぅぇぉっゃゅょァィゥェォッャュョｧ-ｯﾞﾟ゛゜\s]/;
const NO_LINE_END = /^[([{（［｛〔〈《「『【〘〖〝‘“｢¥￥]/;
const WORD_CHARACTER = /^[0-9A-Za-z,.]/;

type BreakRule = (previous: string, next: string) => boolean;

const followsKinsoku: BreakRule = (previous, next) =>
  !NO_LINE_END.test(previous) && !NO_LINE_START.test(next);

const preservesWords: BreakRule = (previous, next) =>
  followsKinsoku(previous, next) && !(WORD_CHARACTER.test(previous) && WORD_CHARACTER.test(next));

/** Returns the index of the first glyph that does not fit a line starting at `startIndex`. */
function findOverflowIndex(glyphs: readonly Glyph[], startIndex: number, maxWidthEm: number): number {
  let widthEm = glyphs[startIndex].advanceEm;
  for (let index = startIndex + 1; index < glyphs.length; index++) {
    widthEm += glyphs[index].advanceEm;
    if (widthEm > maxWidthEm) return index;
  }
  return glyphs.length;
}

function findBreakIndex(glyphs: readonly Glyph[], startIndex: number, overflowIndex: number): number {
  if (overflowIndex === glyphs.length) return overflowIndex;
  for (const allowsBreak of [preservesWords, followsKinsoku]) {
    for (let index = overflowIndex; index > startIndex; index--) {
      if (allowsBreak(glyphs[index - 1].text, glyphs[index].text)) return index;
    }
  }
  return overflowIndex;
}

export function wrapGlyphs(glyphs: readonly Glyph[], maxWidthEm: number): Glyph[][] {
  const lines: Glyph[][] = [];
  let startIndex = 0;
  while (startIndex < glyphs.length) {
    const endIndex = findBreakIndex(glyphs, startIndex, findOverflowIndex(glyphs, startIndex, maxWidthEm));
    lines.push(glyphs.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return lines;
}
