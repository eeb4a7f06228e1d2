import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { extractReceiptCandidates } from '@/core/receipt/candidates';
import type { RecognizedLine } from '@/core/receipt/rows';

interface LabelledReceipt {
  id: string;
  lines: RecognizedLine[];
  /** A payee candidate is right if it contains one of `payees`, which is empty when the text lacks the name. */
  expected: { total: number; payees: string[] };
}

const TOP_CANDIDATE_COUNT = 5;

function main(inputDirectory: string | undefined): void {
  if (!inputDirectory) throw new Error('usage: npm run eval:receipts -- <inputDirectory>');

  const results = readdirSync(inputDirectory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => {
      const { id, lines, expected }: LabelledReceipt = JSON.parse(
        readFileSync(join(inputDirectory, fileName), 'utf8'),
      );
      const { amountCandidates, payeeCandidates } = extractReceiptCandidates(lines);
      const totalIndex = amountCandidates.indexOf(expected.total);
      const payeeIndex = payeeCandidates.findIndex((candidate) =>
        expected.payees.some((payee) => candidate.includes(payee)),
      );
      const hasPayee = expected.payees.length > 0;
      if (totalIndex !== 0)
        console.log(`${id}: expected ${expected.total}, received ${amountCandidates.join(' ')}`);
      if (hasPayee && payeeIndex !== 0)
        console.log(`${id}: expected ${expected.payees[0]}, received ${payeeCandidates.join(' | ')}`);
      return { totalIndex, payeeIndex, hasPayee };
    });

  const formatScore = (indexes: number[], candidateCount: number): string =>
    `${indexes.filter((index) => index >= 0 && index < candidateCount).length} of ${indexes.length}`;
  const totalIndexes = results.map(({ totalIndex }) => totalIndex);
  const payeeIndexes = results.filter(({ hasPayee }) => hasPayee).map(({ payeeIndex }) => payeeIndex);
  console.table({
    total: {
      first: formatScore(totalIndexes, 1),
      'first five': formatScore(totalIndexes, TOP_CANDIDATE_COUNT),
    },
    payee: {
      first: formatScore(payeeIndexes, 1),
      'first five': formatScore(payeeIndexes, TOP_CANDIDATE_COUNT),
    },
  });
}

main(process.argv[2]);
