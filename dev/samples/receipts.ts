import type { RecognizedLine } from '@/core/receipt/rows';

interface SampleReceipt {
  uri: string;
  headings: string[];
  rows: [label: string, value: string][];
}

/** Fictional stores. */
export const SAMPLE_RECEIPTS: SampleReceipt[] = [
  {
    uri: 'sample:cafe',
    headings: ['喫茶こもれび', '神田駅前店'],
    rows: [
      ['ブレンド 2点', '1,100'],
      ['サンド', '660'],
      ['合計', '¥1,760'],
      ['お預り', '¥2,000'],
      ['お釣り', '¥240'],
    ],
  },
  {
    uri: 'sample:taxi',
    headings: ['領 収 書', '大和交通株式会社', 'TEL 03-5550-0123'],
    rows: [
      ['基本運賃', '\\2, 980'],
      ['迎車', '\\300'],
      ['合 計', '\\3, 280'],
      ['(内消費税', '\\298)'],
    ],
  },
  {
    uri: 'sample:stationer',
    headings: ['山田文具店', '毎度ありがとうございます', '登録番号 T1234567890123'],
    rows: [
      ['コピー用紙', '1,164'],
      ['小計', '¥1,164'],
      ['消費税 10%', '¥116'],
      ['現計', '¥1,280'],
      ['お預り', '¥5,000'],
      ['お釣り', '¥3,720'],
    ],
  },
];

const ROW_PITCH = 40;

function createLine(text: string, left: number, rowIndex: number): RecognizedLine {
  return { text, frame: { left, top: rowIndex * ROW_PITCH, width: 200, height: 30 } };
}

/** Returns the labels and the values as separate columns, as ML Kit does. */
export function toRecognizedLines({ headings, rows }: SampleReceipt): RecognizedLine[] {
  return [
    ...headings.map((text, index) => createLine(text, 150, index)),
    ...rows.map(([label], index) => createLine(label, 0, headings.length + index)),
    ...rows.map(([, value], index) => createLine(value, 300, headings.length + index)),
  ];
}
