import * as fc from 'fast-check';

import { loadSlipFonts } from '../../../dev/nodeFonts';

describe.each(Object.entries(loadSlipFonts()))('the %s font', (_typeface, font) => {
  const getPrintedClusters = (text) => font.shapeText(text).map((glyph) => glyph.text);
  const getOutline = (text) => font.shapeText(text)[0].outline;

  it('prints the four name kanji of 𠮷田 髙﨑', () => {
    expect(getPrintedClusters('𠮷田 髙﨑')).toEqual(['𠮷', '田', ' ', '髙', '﨑']);
  });

  it.each([
    ['𠮷', '吉'],
    ['髙', '高'],
    ['﨑', '崎'],
    ['\uFA19', '\u795E'],
    ['葛\u{E0100}', '葛'],
  ])('draws %s differently from its common form %s', (variant, commonForm) => {
    expect(getOutline(variant)).not.toEqual(getOutline(commonForm));
  });

  it('prints a base and its combining mark as one character', () => {
    expect(getPrintedClusters('か\u3099')).toEqual(['が']);
  });

  it('draws the base of a variation sequence that it lacks', () => {
    expect(getOutline('山\u{E0105}')).toEqual(getOutline('山'));
  });

  it('draws both characters that share one font glyph', () => {
    expect([getOutline('\uFF5E'), getOutline('\u301C')]).toEqual([expect.anything(), expect.anything()]);
  });

  it('prints one 〓 for an emoji sequence', () => {
    expect(getPrintedClusters('A👨‍👩‍👧B')).toEqual(['A', '〓', 'B']);
  });

  it('names each unsupported character once', () => {
    expect(font.findUnsupportedCharacters('㈱ｶﾅ🍣🍣🍵')).toEqual(['🍣', '🍵']);
  });

  it('omits control and zero-width characters', () => {
    expect(getPrintedClusters('A\u0000\u200B\uFEFFB')).toEqual(['A', 'B']);
  });

  it('gives every cluster of any string a positive advance', () => {
    const text = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'aiか山ｶ \u0301\u3099\u309A\u20DD\uFE0F\u{E0100}\uD800') }),
    );

    fc.assert(
      fc.property(text, (value) => {
        expect(font.shapeText(value).filter(({ advanceEm }) => !(advanceEm > 0))).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
