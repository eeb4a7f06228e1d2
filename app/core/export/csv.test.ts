import Papa from 'papaparse';

import { serializeSlipsCsv } from './csv';
import { createLines, createSampleSlip } from '../../../dev/samples/slips';

function exportAndParse(overrides) {
  return Papa.parse(serializeSlipsCsv([createSampleSlip(overrides)]), {
    header: true,
    skipEmptyLines: true,
    newline: '\r\n',
  }).data;
}

describe('serializeSlipsCsv', () => {
  it('writes a BOM, the header and one CRLF row per line', () => {
    const slip = createSampleSlip({
      payee: '山田',
      memo: '',
      lines: createLines(['雑費', '茶', 100], ['通信費', '切手', 84]),
    });

    expect(serializeSlipsCsv([slip])).toBe(
      '\uFEFFNo,Date,Payee,AccountTitle,Description,Amount,SlipTotal,Memo\r\n' +
        '12,2027-01-08,山田,雑費,茶,100,184,\r\n' +
        '12,2027-01-08,山田,通信費,切手,84,184,\r\n',
    );
  });

  it.each(['a,b', 'say "hi"', 'line 1\nline 2', 'A&B 新宿<->渋谷', '𠮷田 髙﨑 \uFA19'])(
    'round-trips the memo %j',
    (memo) => {
      expect(exportAndParse({ memo })[0].Memo).toBe(memo);
    },
  );

  it.each(['=1+1', '+81', '-5', '@SUM(A1)', '\tx', '\rx'])(
    'keeps the payee %j as text in a spreadsheet',
    (payee) => {
      expect(exportAndParse({ payee })[0].Payee).toBe(`'${payee}`);
    },
  );

  it('writes an empty amount as an empty field', () => {
    expect(
      exportAndParse({ lines: createLines(['雑費', '', null], ['雑費', '', 0]) }).map((row) => row.Amount),
    ).toEqual(['', '0']);
  });

  it('writes one row for a slip without printed lines', () => {
    expect(exportAndParse({ lines: [] })).toEqual([
      expect.objectContaining({ No: '12', Amount: '', SlipTotal: '0' }),
    ]);
  });
});
