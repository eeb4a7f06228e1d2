import { parseAmountInput } from './amountInput';

describe('parseAmountInput', () => {
  it.each([
    ['7,000', 7000],
    ['１２００', 1200],
    ['￥1,200', 1200],
    ['\\1200', 1200],
    ['1200円', 1200],
    ['１，２００円也', 1200],
    ['¥1,200-', 1200],
    ['¥1,200.-', 1200],
    ['1、200ー', 1200],
    [' 1 200\u3000', 1200],
    ['1,20', 120],
    ['0012', 12],
    ['0', 0],
    ['999999999999', 999_999_999_999],
  ])('reads %j as %d', (text, amount) => {
    expect(parseAmountInput(text)).toEqual({ status: 'valid', amount });
  });

  it.each(['', '  ', '¥'])('reads %j as empty', (text) => {
    expect(parseAmountInput(text)).toEqual({ status: 'empty' });
  });

  it.each([
    ['-500', 'negative'],
    ['¥-500', 'negative'],
    ['－５００', 'negative'],
    ['▲500', 'negative'],
    ['(500)', 'negative'],
    ['1.5', 'fractional'],
    ['1.200', 'fractional'],
    ['1000000000000', 'tooLarge'],
    ['12a', 'notNumeric'],
    ['1e3', 'notNumeric'],
    ['1万', 'notNumeric'],
    ['12-34', 'notNumeric'],
    ['①', 'notNumeric'],
  ])('rejects %j as %s', (text, reason) => {
    expect(parseAmountInput(text)).toEqual({ status: 'invalid', reason });
  });
});
