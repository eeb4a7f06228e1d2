import { extractReceiptCandidates } from './candidates';

function extractFromTexts(texts) {
  return extractReceiptCandidates(texts.map((text) => ({ text })));
}

function createLine(text, left, top) {
  return { text, frame: { left, top, width: 100, height: 20 } };
}

describe('the total', () => {
  it.each([
    ['whole rows', ['合計 1,280', 'お預り 5,000', 'お釣り 3,720']],
    ['row order', ['合計', '1,280', 'お預り', '5,000', 'お釣り', '3,720']],
    ['column order', ['青葉商店', '合計', 'お預り', 'お釣り', '1,280', '5,000', '3,720']],
  ])('is not the cash tendered or the change, in %s', (_order, texts) => {
    expect(extractFromTexts(texts).amountCandidates[0]).toBe(1280);
  });

  it('is on the printed row of its label, whatever the line order', () => {
    const lines = [
      createLine('9,000', 300, 3),
      createLine('合計', 0, 40),
      createLine('前回分', 0, 0),
      createLine('1,280', 300, 44),
    ];

    expect(extractReceiptCandidates(lines).amountCandidates[0]).toBe(1280);
  });

  it.each(['合 計', '現計', '領収金額', 'TOTAL', '税込合計', '合計(税込)', 'お支払金額'])(
    'follows the label %s',
    (label) => {
      expect(extractFromTexts(['文具 ¥9,000', `${label} ¥1,280`]).amountCandidates[0]).toBe(1280);
    },
  );

  it.each([-24, 24])('is on the row of its label when a tilt shifts the amounts by %d px', (offsetY) => {
    const labels = ['前回分', '合計', '次回分'].map((text, index) => createLine(text, 0, 30 * index));
    const amounts = ['9,000', '1,280', '8,000'].map((text, index) =>
      createLine(text, 300, 30 * index + offsetY),
    );

    expect(extractReceiptCandidates([...labels, ...amounts]).amountCandidates[0]).toBe(1280);
  });

  it('follows a label that is split into one line per character', () => {
    expect(extractFromTexts(['文具', '¥9,000', '合', '計', '¥1,280']).amountCandidates[0]).toBe(1280);
  });

  it.each([
    '1, 234',
    '1.234',
    '１，２３４',
    '\\1,234',
    'Y1,234',
    '半1234',
    '1234円',
    '¥1,234-',
    '1,234.00',
    '3点 ¥1,234',
  ])('is read from %s', (text) => {
    expect(extractFromTexts([`合計 ${text}`]).amountCandidates).toEqual([1234]);
  });

  it.each([
    '小計 ¥9,000',
    'お預り合計 ¥9,000',
    '消費税合計 ¥9,000',
    'ポイント合計 9,000',
    'SUBTOTAL 9,000',
    'TOTAL TAX 9,000',
  ])('is not on the row %s', (row) => {
    expect(extractFromTexts([row, '合計 ¥1,280']).amountCandidates[0]).toBe(1280);
  });

  it.each([
    ['the cash tendered less the change', ['文具 ¥1,500', '含言十 ¥1,280', 'お預り ¥2,000', 'お釣り ¥720']],
    ['the subtotal plus tax', ['文具 ¥1,500', '小計 ¥1,164', '消費税 ¥116', '含言十 ¥1,280']],
    ['the card payment', ['文具 ¥1,500', 'クレジット ¥1,280']],
  ])('is %s when its label is misread', (_rule, texts) => {
    expect(extractFromTexts(texts).amountCandidates[0]).toBe(1280);
  });

  it.each([
    'TEL 03-5550-0123',
    '03(5550)0123',
    '登録番号 T1234567890123',
    '2027年1月8日 12:30',
    '2027/01/08',
    '〒101-0047',
    'No.4821',
    '値引 -100',
  ])('has no candidate in %s', (text) => {
    expect(extractFromTexts([text]).amountCandidates).toEqual([]);
  });
});

describe('the payee', () => {
  it.each([
    '領 収 書',
    'いらっしゃいませ',
    '毎度ありがとうございます',
    '東京都千代田区神田1-2-3',
    '2027年1月8日(金)',
    'TEL 03-5550-0123',
    '登録番号 T1234567890123',
    '株式会社若葉 御中',
  ])('is not %s', (text) => {
    expect(extractFromTexts([text, '青葉商店']).payeeCandidates).toEqual(['青葉商店']);
  });

  it.each([
    ['the top line before its branch', ['青葉商店', '神田駅前店'], '青葉商店'],
    ['a brand with its branch before a logo', ['AOBA', '青葉商店 神田駅前店'], '青葉商店 神田駅前店'],
    ['a name before a slogan', ['まちの文具やさん', 'アオバ'], 'アオバ'],
    ['a name before a misread logo', ['ゃに」', 'アオバ'], 'アオバ'],
    ['a company at the bottom', ['領収書', ...Array(9).fill('¥100'), '青葉交通(株)'], '青葉交通(株)'],
    ['a name without its phone number', ['アオバ 03-5550-0123'], 'アオバ'],
    ['a name without its decoration', ['＊＊ 髙橋商店 ＊＊'], '髙橋商店'],
    ['a name without its field label', ['加盟店名：アオバ'], 'アオバ'],
    ['the issuer, not the customer', ['若葉 太郎', '様', 'アオバ'], 'アオバ'],
  ])('is %s', (_rule, texts, expectedPayee) => {
    expect(extractFromTexts(texts).payeeCandidates[0]).toBe(expectedPayee);
  });

  it('is the highest line of the photo, whatever the line order', () => {
    expect(
      extractReceiptCandidates([createLine('神田駅前', 0, 50), createLine('アオバ', 0, 0)])
        .payeeCandidates[0],
    ).toBe('アオバ');
  });

  it('is not a priced item', () => {
    expect(extractFromTexts(['アオバ', 'ノート', '¥300']).payeeCandidates).toEqual(['アオバ']);
  });
});

it('returns no candidates for no lines', () => {
  expect(extractReceiptCandidates([])).toEqual({ payeeCandidates: [], amountCandidates: [] });
});
