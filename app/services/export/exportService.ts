import { Mutex } from 'async-mutex';

import { concatenateBytes } from '@/core/export/bytes';
import { exceedsExportLimit, type ExportPlan, MAX_EXPORT_SLIP_COUNT } from '@/core/export/exportPlan';
import { createZipEncoder } from '@/core/export/zip';
import type { FileService, WritableFile } from '@/interfaces/export.interface';

import { createDocumentRenderer, type DocumentRenderer, type RenderServices } from './documentRenderers';
import { createProgressTracker } from './progress';

export interface ExportServices extends RenderServices {
  files: Pick<FileService, 'createFile'>;
  getCurrentTime(): Date;
}

interface ExportControl {
  signal: AbortSignal;
  onProgress(completedSlipCount: number): void;
}

/** Concurrent expo-print calls hang on Android, and a cancelled export can still be inside one. */
const exportMutex = new Mutex();

async function writeArchive(
  { documents }: ExportPlan,
  renderDocument: DocumentRenderer,
  file: WritableFile,
  now: Date,
): Promise<void> {
  const encoder = createZipEncoder(
    documents.map(({ fileName }) => fileName),
    now,
  );
  for (const { slips } of documents) {
    const chunks: Uint8Array[] = [];
    await renderDocument(slips, (bytes) => chunks.push(bytes));
    file.appendBytes(concatenateBytes(await encoder.encodeNextEntry(concatenateBytes(chunks))));
  }
}

/** Writes the planned file and resolves to its URI. A failure or cancellation removes the file and rejects. */
export async function writeExportFile(
  plan: ExportPlan,
  services: ExportServices,
  { signal, onProgress }: ExportControl,
): Promise<string> {
  if (exceedsExportLimit(plan)) {
    throw new RangeError(
      `a ${plan.format} export holds at most ${MAX_EXPORT_SLIP_COUNT} slips, received ${plan.slips.length}`,
    );
  }
  const advanceProgress = createProgressTracker(signal, onProgress);
  const renderDocument = createDocumentRenderer({ ...services, plan, advanceProgress });

  return exportMutex.runExclusive(async () => {
    await advanceProgress(0);
    const file = services.files.createFile(plan.fileName);
    try {
      if (plan.packaging === 'oneFile') await renderDocument(plan.slips, (bytes) => file.appendBytes(bytes));
      else await writeArchive(plan, renderDocument, file, services.getCurrentTime());
      await advanceProgress(0);
      return file.uri;
    } catch (error) {
      file.remove();
      throw error;
    }
  });
}
