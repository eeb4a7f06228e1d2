import * as fc from 'fast-check';

import { areElementsEqual } from './elements';
import { layoutSlip } from './slipLayout';
import { loadSlipFonts } from '../../../dev/nodeFonts';
import { createLines, createSampleSlip } from '../../../dev/samples/slips';
import { findTextLines, measureOutlines, readRules, readTextLines } from '../../../test/slipReading';

const fonts = loadSlipFonts();

function layoutSample(overrides) {
  const slip = createSampleSlip(overrides);
  return layoutSlip(slip, fonts[slip.typeface]);
}

describe('layoutSlip', () => {
  it.each([
    ['山田商店', ['様']],
    ['山田 様', []],
    ['山田殿', []],
    ['山田商店 御中 ', []],
  ])('follows the payee %j with %j', (payee, expectedHonorific) => {
    expect(readTextLines(layoutSample({ payee }), 'honorific')).toEqual(expectedHonorific);
  });

  it('prints markup characters as typed', () => {
    const elements = layoutSample({ lines: createLines(['', 'A&B 新宿<->渋谷', 1]) });

    expect(readTextLines(elements, 'line0.description')).toEqual(['A&B 新宿<->渋谷']);
  });

  it('closes up the printed lines', () => {
    const elements = layoutSample({ lines: createLines(['', '', null], ['雑費', '', 1]) });

    expect(readTextLines(elements, 'line0.account')).toEqual(['雑費']);
  });

  it.each([
    [0, []],
    [2, [[1750, 487, 130, 685]]],
    [5, []],
  ])('strikes the rows that %d lines leave with %j', (lineCount, expectedRules) => {
    const lines = createLines(...Array(lineCount).fill(['', '', 1]));

    expect(readRules(layoutSample({ lines }), 'strikes')).toEqual(expectedRules);
  });

  it('closes the boxes of a printed line without an amount', () => {
    expect(readRules(layoutSample({ lines: createLines(['雑費', '', null]) }), 'strikes')).toContainEqual([
      1210, 388, 1750, 388,
    ]);
  });

  it('keeps the line breaks of a short memo', () => {
    expect(readTextLines(layoutSample({ memo: '一行目\r\n\n二行目' }), 'memo')).toEqual(['一行目', '二行目']);
  });

  it('joins the lines of a memo with more than three', () => {
    expect(readTextLines(layoutSample({ memo: 'a\nb\nc\nd' }), 'memo')).toEqual(['a b c d']);
  });

  it.each(['、', '。', '）', '」'])('starts no line with %s', (mark) => {
    const memos = Array.from({ length: 4 }, (_, offset) => 'あ'.repeat(offset) + `いうえ${mark}`.repeat(45));

    const firstCharacters = memos.flatMap((memo) =>
      readTextLines(layoutSample({ memo }), 'memo').map((line) => line[0]),
    );

    expect(firstCharacters).not.toContain(mark);
  });

  it('changes only the edited text line on a keystroke', () => {
    const previousElements = layoutSample({ payee: '山田' });

    const changedElements = layoutSample({ payee: '山田商' }).filter(
      (element, index) => !areElementsEqual(element, previousElements[index]),
    );

    expect(changedElements.map(({ key }) => key)).toEqual(['payee.0']);
  });
});

describe.each([
  { key: 'payee', maxLength: 60, cell: [280, 175, 1139, 275], toOverrides: (payee) => ({ payee }) },
  {
    key: 'line0.account',
    maxLength: 30,
    cell: [130, 355, 430, 421],
    toOverrides: (text) => ({ lines: createLines([text, '', 1]) }),
  },
  {
    key: 'line0.description',
    maxLength: 60,
    cell: [430, 355, 1170, 421],
    toOverrides: (text) => ({ lines: createLines(['', text, 1]) }),
  },
  { key: 'memo', maxLength: 200, cell: [280, 760, 1750, 850], toOverrides: (memo) => ({ memo }) },
  {
    key: 'stamp0.title',
    maxLength: 6,
    cell: [1210, 50, 1390, 95],
    toOverrides: (approver) => ({ stampTitles: { approver, accountant: '', writer: '' } }),
  },
])('any $key within its limit', ({ key, maxLength, cell: [left, top, right, bottom], toOverrides }) => {
  const character = fc.constantFrom(...'鬱𠮷あっｶﾞWjgÅ1,、。（）「ー〱⸻ \u3000\n\u3099\u20DD🍣');
  const anyText = fc.oneof(
    fc.string({ unit: character, maxLength, size: 'max' }),
    character.map((value) => value.repeat(maxLength)),
  );
  const anyTypeface = fc.constantFrom('mincho', 'gothic');

  it('stays inside its cell', () => {
    fc.assert(
      fc.property(anyText, anyTypeface, (text, typeface) => {
        const lineBounds = findTextLines(layoutSample({ ...toOverrides(text), typeface }), key).map(
          measureOutlines,
        );

        expect(
          lineBounds.filter(
            (bounds) =>
              bounds.left <= left || bounds.right >= right || bounds.top <= top || bounds.bottom >= bottom,
          ),
        ).toEqual([]);
      }),
      { seed: 4, numRuns: 120 },
    );
  });

  it('is printed whole', () => {
    const anyPlainText = fc.string({ unit: fc.constantFrom(...'鬱𠮷あWj1、（'), maxLength, size: 'max' });

    fc.assert(
      fc.property(anyPlainText, (text) => {
        expect(readTextLines(layoutSample(toOverrides(text)), key).join('')).toBe(text);
      }),
      { seed: 5 },
    );
  });
});
