import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { ReceiptCandidates } from '@/core/receipt/candidates';
import { formatYen } from '@/core/slip/amounts';
import type { ScanSelection } from '@/core/slip/draft';
import { useMessages } from '@/providers/EnvironmentContext';

interface ScanResultSheetProps {
  candidates: ReceiptCandidates;
  currentPayee: string;
  /** Null when every line already has an amount. */
  amountLineIndex: number | null;
  onApply(selection: ScanSelection): void;
  onRetake(): void;
}

export function ScanResultSheet({
  candidates: { payeeCandidates, amountCandidates },
  currentPayee,
  amountLineIndex,
  onApply,
  onRetake,
}: ScanResultSheetProps): ReactElement {
  const { editor, scan } = useMessages();
  const [payee, setPayee] = useState(currentPayee === '' ? (payeeCandidates.at(0) ?? null) : null);
  const [amount, setAmount] = useState(amountLineIndex === null ? null : (amountCandidates.at(0) ?? null));
  const payeeCaption = currentPayee === '' ? undefined : scan.currentPayee(currentPayee);

  const footer = (
    <ButtonRow>
      <Button label={scan.retake} variant="outline" onPress={onRetake} />
      <Button label={scan.apply} onPress={() => onApply({ payee, amount })} />
    </ButtonRow>
  );

  return (
    <Sheet title={scan.resultTitle} subtitle={scan.resultSubtitle} footer={footer} onClose={onRetake}>
      <ChipGroup
        title={editor.fields.payee}
        caption={payeeCandidates.length === 0 ? scan.noCandidates : payeeCaption}
      >
        {[...payeeCandidates, null].map((candidate) => (
          <Chip
            key={String(candidate)}
            size="large"
            label={candidate ?? scan.keepUnchanged}
            isSelected={candidate === payee}
            onSelect={() => setPayee(candidate)}
          />
        ))}
      </ChipGroup>
      {amountLineIndex === null ? (
        <Notice message={scan.amountsFull} />
      ) : (
        <ChipGroup
          title={editor.fields.amount}
          caption={amountCandidates.length === 0 ? scan.noCandidates : scan.amountTarget(amountLineIndex + 1)}
        >
          {[...amountCandidates, null].map((candidate) => (
            <Chip
              key={String(candidate)}
              size="large"
              label={candidate === null ? scan.keepUnchanged : formatYen(candidate)}
              isSelected={candidate === amount}
              onSelect={() => setAmount(candidate)}
            />
          ))}
        </ChipGroup>
      )}
    </Sheet>
  );
}
