import { createLabelFilter } from './lists';
import { validateName } from './names';

describe('validateName', () => {
  it.each([
    [' \u3000', 'blank'],
    ['あいうえおか', 'tooLong'],
    ['ＪＲ\u3000東', 'duplicate'],
    [' 𠮷𠮷𠮷𠮷𠮷 ', null],
    ['髙橋', null],
  ])('returns for %j the error %s', (name, expectedError) => {
    expect(validateName(name, 5, ['JR 東', '高橋'])).toBe(expectedError);
  });
});

describe('createLabelFilter', () => {
  it.each([
    ['たくしー', ['大和タクシー']],
    ['ｊｒ', ['JR東']],
    ['こうつう', ['旅費交通費']],
    ['', ['大和タクシー', 'JR東', '旅費交通費']],
  ])('matches %j to %j', (query, expectedLabels) => {
    expect(createLabelFilter(['大和タクシー', 'JR東', '旅費交通費'])(query)).toEqual(expectedLabels);
  });
});
