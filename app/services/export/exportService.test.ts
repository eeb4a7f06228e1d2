import { strFromU8, unzipSync } from 'fflate';

import { planExport } from '@/core/export/exportPlan';
import { FileWriteError } from '@/interfaces/export.interface';

import { writeExportFile } from './exportService';
import { createMemoryFiles } from '../../../dev/files.fake';
import { loadSlipFonts } from '../../../dev/nodeFonts';
import { createSampleSlips } from '../../../dev/samples/slips';

const fonts = loadSlipFonts();
let switches;
let files;

beforeEach(() => {
  switches = {};
  files = createMemoryFiles(switches);
});

function startExport({
  slipCount = 4,
  format = 'svg',
  bundling = 'zip',
  signal = new AbortController().signal,
  onProgress = () => {},
  renderPdf,
} = {}) {
  const plan = planExport(createSampleSlips(slipCount), { format, layout: 'single', bundling }, 'slip');
  return writeExportFile(
    plan,
    { fonts, files, printer: { renderPdf }, getCurrentTime: () => new Date() },
    { signal, onProgress },
  );
}

describe('writeExportFile', () => {
  it('counts progress in slips', async () => {
    const onProgress = jest.fn();

    await startExport({ onProgress });

    expect(onProgress.mock.calls).toEqual([[1], [2], [3], [4]]);
  });

  it('writes each slip to its own ZIP entry', async () => {
    const uri = await startExport({ format: 'csv', slipCount: 2 });

    expect(
      Object.entries(unzipSync(files.readFile(uri))).map(([name, bytes]) => [
        name,
        strFromU8(bytes).split('\r\n')[1].split(',')[2],
      ]),
    ).toEqual([
      ['slip_0001_2027-01-01.csv', '大和交通'],
      ['slip_0002_2027-01-04.csv', '喫茶こもれび'],
    ]);
  });

  it('leaves no file after a write failure halfway through a ZIP', async () => {
    const onProgress = (completedSlipCount) => (switches.fileWriteFails = completedSlipCount > 2);

    await expect(startExport({ onProgress })).rejects.toThrow(FileWriteError);

    expect(files.listFileNames()).toEqual([]);
  });

  it('leaves no file after a cancellation', async () => {
    const controller = new AbortController();

    await expect(
      startExport({ signal: controller.signal, onProgress: () => controller.abort() }),
    ).rejects.toThrow('export was cancelled after 1 slips');

    expect(files.listFileNames()).toEqual([]);
  });

  it('refuses 1,001 slips', async () => {
    await expect(startExport({ slipCount: 1001 })).rejects.toThrow('at most 1000 slips, received 1001');
  });

  it('runs one export at a time', async () => {
    const events = [];
    async function renderPdf() {
      events.push('start');
      await new Promise((resolve) => setTimeout(resolve, 20));
      events.push('end');
      return new Uint8Array(1);
    }

    await Promise.all([1, 2].map(() => startExport({ format: 'pdf', slipCount: 1, renderPdf })));

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });
});
