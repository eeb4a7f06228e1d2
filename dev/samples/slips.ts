import { MAX_LINE_AMOUNT, MAX_LINE_COUNT, TEXT_LIMITS } from '@/core/slip/limits';
import { DEFAULT_STAMP_TITLES } from '@/core/slip/stamps';
import type { Slip, SlipLine } from '@/schemas/slipSchema';

type LineFields = [accountTitle: string, description: string, amount: number | null];

export function createLines(...lines: LineFields[]): SlipLine[] {
  return lines.map(([accountTitle, description, amount], index) => ({
    position: index + 1,
    accountTitle,
    description,
    amount,
  }));
}

/** Returns a typical slip with `overrides` applied. */
export function createSampleSlip(overrides: Partial<Slip> = {}): Slip {
  const { number = 12, date = '2027-01-08' } = overrides;
  return {
    id: `sample-${number}`,
    number,
    date,
    payee: '株式会社 山田文具店',
    memo: '領収書は裏面に貼付',
    lines: createLines(
      ['消耗品費', 'コピー用紙 A4 5冊、トナー', 9845],
      ['通信費', '切手、レターパック', 2500],
    ),
    stampCount: 3,
    stampTitles: DEFAULT_STAMP_TITLES,
    typeface: 'mincho',
    createdAt: `${date}T01:00:00.000Z`,
    updatedAt: `${date}T01:00:00.000Z`,
    ...overrides,
  };
}

/** Returns a slip with every text at its limit and a 13-digit total. */
export function createMaximalSlip(overrides: Partial<Slip> = {}): Slip {
  const line: LineFields = [
    ''.padEnd(TEXT_LIMITS.accountTitle, '建設仮勘定（本社ビル新築工事）'),
    ''.padEnd(
      TEXT_LIMITS.description,
      '本社ビル新築工事 第二回中間金（契約書第八条に基づく出来高払い、内装および電気設備の追加工事分を含む）',
    ),
    MAX_LINE_AMOUNT,
  ];
  return createSampleSlip({
    payee: ''.padEnd(
      TEXT_LIMITS.payee,
      '髙橋建設・山﨑工務店・Koguchi Engineering 特定建設工事共同企業体 東京本店',
    ),
    memo: ''.padEnd(
      TEXT_LIMITS.memo,
      '取締役会の承認（第三号議案）に基づき支払う。請求書、出来高調書および検査報告書は別綴りで保管。',
    ),
    lines: createLines(...Array<LineFields>(MAX_LINE_COUNT).fill(line)),
    stampTitles: { approver: '代表取締役印', accountant: '経理責任者印', writer: '出納担当者印' },
    ...overrides,
  });
}

const EXPENSES: [payee: string, ...line: LineFields][] = [
  ['大和交通', '旅費交通費', 'タクシー 神田→品川', 3280],
  ['喫茶こもれび', '会議費', '打合せ 2名', 1760],
  ['渡邊生花', '接待交際費', '開店祝いの花', 16500],
  ['中央郵便局', '租税公課', '収入印紙 200円 20枚', 4000],
  ['佐藤金物店', '修繕費', '倉庫の錠前交換', 10235],
  ['青葉書房', '新聞図書費', '税務ハンドブック', 2420],
  ['株式会社 山田文具店', '消耗品費', 'コピー用紙 A4 5冊、トナー', 9845],
];

/** Returns slips numbered from 1, each with different lines. */
export function createSampleSlips(slipCount: number, lineCount: number = 1): Slip[] {
  return Array.from({ length: slipCount }, (_, index) => {
    const cycleIndex = Math.floor(index / EXPENSES.length);
    const lines = Array.from({ length: lineCount }, (_, lineIndex): LineFields => {
      const [, accountTitle, description, amount] =
        EXPENSES[(index + lineIndex * (cycleIndex + 1)) % EXPENSES.length];
      return [accountTitle, description, Number(amount) + cycleIndex * 110];
    });
    return createSampleSlip({
      number: index + 1,
      date: `2027-01-0${1 + Math.floor((index * 7) / slipCount)}`,
      payee: EXPENSES[index % EXPENSES.length][0],
      memo: '',
      lines: createLines(...lines),
    });
  });
}
