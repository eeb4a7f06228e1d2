import {
  addLine,
  applyScanSelection,
  createDraft,
  findDraftErrors,
  removeLine,
  restoreLine,
  toSlipContent,
  updateLine,
} from './draft';
import { createLines, createSampleSlip } from '../../../dev/samples/slips';

function createDraftWithAmounts(...amounts) {
  return createDraft(
    createSampleSlip({ lines: createLines(...amounts.map((amount) => ['雑費', '', amount])) }),
  );
}

function getAmounts(draft) {
  return toSlipContent(draft).lines.map(({ amount }) => amount);
}

describe('toSlipContent', () => {
  it('truncates text at its limit in code points', () => {
    const draft = { ...createDraftWithAmounts(), payee: '𠮷'.repeat(61) };

    expect(toSlipContent(draft).payee).toBe('𠮷'.repeat(60));
  });

  it('stores an invalid amount as empty', () => {
    const draft = updateLine(createDraftWithAmounts(1), 'line0', { amountText: '1.5' });

    expect(getAmounts(draft)).toEqual([null]);
  });

  it('drops blank lines', () => {
    expect(getAmounts(addLine(createDraftWithAmounts(1)))).toEqual([1]);
  });
});

describe('findDraftErrors', () => {
  it('accepts text at its limit', () => {
    expect(findDraftErrors({ ...createDraftWithAmounts(), memo: '𠮷'.repeat(200) })).toEqual([]);
  });

  it('reports text past its limit', () => {
    expect(findDraftErrors({ ...createDraftWithAmounts(), memo: 'あ'.repeat(201) })).toEqual([
      { field: 'memo' },
    ]);
  });

  it('reports the line of an invalid amount', () => {
    const draft = updateLine(createDraftWithAmounts(1, 2), 'line1', { amountText: '-5' });

    expect(findDraftErrors(draft)).toEqual([{ field: 'amount', lineIndex: 1 }]);
  });
});

describe('restoreLine', () => {
  it('displaces a blank line on a full slip', () => {
    const draft = createDraftWithAmounts(1, 2, 3, 4, 5);
    const refilledDraft = addLine(removeLine(draft, 'line1'));

    expect(restoreLine(refilledDraft, draft.lines[1], 1).lines).toEqual(draft.lines);
  });
});

describe('applyScanSelection', () => {
  it.each([
    ['fills the first empty amount', [1, null, null], [1, 900, null]],
    ['adds a line when no amount is empty', [1], [1, 900]],
    ['overwrites none of five amounts', [1, 2, 3, 4, 5], [1, 2, 3, 4, 5]],
  ])('%s', (_name, amounts, expectedAmounts) => {
    const draft = applyScanSelection(createDraftWithAmounts(...amounts), { payee: null, amount: 900 });

    expect(getAmounts(draft)).toEqual(expectedAmounts);
  });
});
