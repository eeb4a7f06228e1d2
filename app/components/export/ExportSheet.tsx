import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { exceedsExportLimit, MAX_EXPORT_SLIP_COUNT, planExport } from '@/core/export/exportPlan';
import { formatAmount, formatYen, sumSlipTotals } from '@/core/slip/amounts';
import { useExportJob } from '@/hooks/useExportJob';
import { useWriteOutcome } from '@/hooks/useWriteOutcome';
import { useSettings, useStores } from '@/providers/DataContext';
import { useMessages } from '@/providers/EnvironmentContext';
import type { ExportOptions } from '@/schemas/settingsSchema';
import type { PrintableSlip } from '@/schemas/slipSchema';

import { ExportOptionsForm } from './ExportOptionsForm';
import { ExportPreview } from './ExportPreview';
import { ExportProgress } from './ExportProgress';
import { OffscreenPages } from './OffscreenPages';

interface ExportSheetProps {
  /** At least one slip. */
  slips: readonly PrintableSlip[];
  onClose(): void;
}

export function ExportSheet({ slips, onClose }: ExportSheetProps): ReactElement {
  const { common, export: messages } = useMessages();
  const { settings } = useStores();
  const { pageSize, exportOptions } = useSettings();
  const reportWrite = useWriteOutcome();
  // Local state keeps every option usable when the settings cannot be written.
  const [options, setOptions] = useState(exportOptions);
  const plan = useMemo(() => planExport(slips, options, pageSize), [slips, options, pageSize]);
  const total = useMemo(() => formatYen(sumSlipTotals(slips)), [slips]);
  const { completedSlipCount, rasterRequest, startExport, cancelExport } = useExportJob(onClose);
  const isOverLimit = exceedsExportLimit(plan);

  function changeOptions(changes: Partial<ExportOptions>): void {
    if (completedSlipCount !== null) return;
    setOptions({ ...options, ...changes });
    void reportWrite(settings.updateValue({ exportOptions: { ...options, ...changes } }));
  }

  const fileType = plan.packaging === 'oneFile' ? plan.format.toUpperCase() : 'ZIP';
  const footer =
    completedSlipCount === null ? (
      <ButtonRow>
        {fileType === 'PDF' && (
          <Button
            label={messages.print}
            icon="print-outline"
            variant="outline"
            disabled={isOverLimit}
            onPress={() => startExport(plan, 'print')}
          />
        )}
        <Button
          label={messages.submit(fileType)}
          icon="share-outline"
          disabled={isOverLimit}
          onPress={() => startExport(plan, 'share')}
        />
      </ButtonRow>
    ) : (
      <ExportProgress
        completedSlipCount={completedSlipCount}
        slipCount={slips.length}
        onCancel={cancelExport}
      />
    );

  return (
    <>
      <Sheet
        title={messages.title}
        subtitle={[common.slipCount(slips.length), common.total(total)].join(common.listSeparator)}
        footer={footer}
        onClose={onClose}
      >
        {isOverLimit && <Notice isError message={messages.overLimit(formatAmount(MAX_EXPORT_SLIP_COUNT))} />}
        <ExportPreview plan={plan} />
        {!isOverLimit && plan.packaging === 'zipOfPages' && <Notice message={messages.zipOfPagesHint} />}
        <ExportOptionsForm options={options} plan={plan} onChange={changeOptions} />
      </Sheet>
      {rasterRequest && <OffscreenPages key={rasterRequest.id} request={rasterRequest} />}
    </>
  );
}
