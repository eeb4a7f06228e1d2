import { useEffect, useRef, useState } from 'react';

import type { ExportPlan } from '@/core/export/exportPlan';
import { getPaperSizeInPoints } from '@/core/export/printHtml';
import { FileWriteError } from '@/interfaces/export.interface';
import { useSlipFonts } from '@/providers/DataContext';
import { useMessages, useServices } from '@/providers/EnvironmentContext';
import { writeExportFile } from '@/services/export/exportService';

import { type RasterRequest, useRasterizer } from './useRasterizer';
import { useToast } from './useToast';

type ExportDestination = 'share' | 'print';

interface ExportJob {
  /** Null while no export runs. */
  completedSlipCount: number | null;
  rasterRequest: RasterRequest | null;
  startExport(plan: ExportPlan, destination: ExportDestination): Promise<void>;
  cancelExport(): void;
}

/** Runs one export at a time, and cancels it on unmount. */
export function useExportJob(onShared: () => void): ExportJob {
  const services = useServices();
  const fonts = useSlipFonts();
  const messages = useMessages().export;
  const showToast = useToast();
  const { rasterRequest, rasterizePages } = useRasterizer();
  const [completedSlipCount, setCompletedSlipCount] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function resetJob(): void {
    controllerRef.current = null;
    setCompletedSlipCount(null);
  }

  async function deliverFile(uri: string, plan: ExportPlan, destination: ExportDestination): Promise<void> {
    if (destination === 'print') {
      await services.printer.printPdf(uri, getPaperSizeInPoints(plan.pageSet.format));
      return;
    }
    await services.sharing.shareFile(uri, plan.mimeType);
    showToast({ tone: 'success', message: messages.exported(plan.fileName) });
    onShared();
  }

  async function startExport(plan: ExportPlan, destination: ExportDestination): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let phase: 'render' | ExportDestination = 'render';
    setCompletedSlipCount(0);
    try {
      const uri = await writeExportFile(
        plan,
        { ...services, fonts, rasterizePages },
        { signal, onProgress: setCompletedSlipCount },
      );
      phase = destination;
      await deliverFile(uri, plan, destination);
    } catch (error) {
      if (signal.aborted) return;
      showToast({
        tone: 'error',
        message: messages.errors[error instanceof FileWriteError ? 'write' : phase],
      });
    }
    if (!signal.aborted) resetJob();
  }

  function cancelExport(): void {
    controllerRef.current?.abort();
    resetJob();
  }

  return { completedSlipCount, rasterRequest, startExport, cancelExport };
}
