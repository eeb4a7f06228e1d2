import { sortFolders, sortSlips } from './sorting';

function sortByPayee(...payees) {
  return sortSlips(
    payees.map((payee, index) => ({ payee, number: payees.length - index })),
    'name',
  );
}

describe('sorting', () => {
  it('collates payees in Japanese order across kana scripts', () => {
    expect(sortByPayee('さとう', 'カトウ', 'あべ').map(({ payee }) => payee)).toEqual([
      'あべ',
      'カトウ',
      'さとう',
    ]);
  });

  it('puts blank payees last', () => {
    expect(sortByPayee(' ', 'わだ').map(({ payee }) => payee)).toEqual(['わだ', ' ']);
  });

  it('orders equal payees by number', () => {
    expect(sortByPayee('あべ', 'あべ').map(({ number }) => number)).toEqual([1, 2]);
  });

  it('puts the last edited slip first', () => {
    const slips = [
      { number: 2, updatedAt: '2027-01-01T00:00:00.000Z' },
      { number: 1, updatedAt: '2027-01-02T00:00:00.000Z' },
    ];

    expect(sortSlips(slips, 'edited').map(({ number }) => number)).toEqual([1, 2]);
  });

  it('orders numbers in folder names by value', () => {
    expect(sortFolders([{ name: '10月' }, { name: '2月' }])).toEqual([{ name: '2月' }, { name: '10月' }]);
  });
});
