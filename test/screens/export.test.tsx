import { screen } from '@testing-library/react-native';

import { createLines, createSampleSlip, createSampleSlips } from '../../dev/samples/slips';
import {
  advanceTime,
  launchApp,
  launchEditor,
  pressButton,
  selectMenuItem,
  selectOption,
  typeText,
} from '../renderApp';

async function runExport(buttonName) {
  await pressButton(buttonName);
  await advanceTime(100);
}

function readSharedFile({ services }) {
  return Buffer.from(services.files.readFile(services.sharing.shareFile.mock.lastCall[0]));
}

async function launchBatchExport(slipCount, options) {
  const app = await launchApp({ slips: createSampleSlips(slipCount), ...options });
  await pressButton('Select', 'Select all', 'Export');
  return app;
}

it('acceptance check 2: large amount sends all 10 digits to the PDF printer', async () => {
  const app = await launchEditor(createSampleSlip({ lines: createLines(['', '', 1_234_567_890]) }));
  await pressButton('Export');

  await runExport('Export PDF');

  expect(app.services.printer.renderPdf).toHaveBeenCalledWith(
    expect.stringContaining('>¥1234567890-</text>'),
    { width: 595, height: 842 },
  );
});

describe('acceptance check 10: CSV', () => {
  let file;

  beforeEach(async () => {
    const app = await launchEditor(createSampleSlip());
    typeText('Payee', 'Yamada, Inc.');
    await pressButton('Export');
    await selectOption('CSV');
    await runExport('Export CSV');
    file = readSharedFile(app);
  });

  it('starts with the bytes EF BB BF', () => {
    expect(file.toString('hex', 0, 3)).toBe('efbbbf');
  });

  it('has a header and 2 rows with the payee quoted', () => {
    expect(file.toString('utf8', 3).split('\r\n')).toEqual([
      'No,Date,Payee,AccountTitle,Description,Amount,SlipTotal,Memo',
      '12,2027-01-08,"Yamada, Inc.",消耗品費,コピー用紙 A4 5冊、トナー,9845,12345,領収書は裏面に貼付',
      '12,2027-01-08,"Yamada, Inc.",通信費,切手、レターパック,2500,12345,領収書は裏面に貼付',
      '',
    ]);
  });
});

describe('the Export sheet', () => {
  it('describes the paper, page count and stamp box of the chosen layout', async () => {
    await launchBatchExport(6);

    await selectOption('A4 ×4');

    expect(screen.getByText('A4 landscape · 2 pages · Stamp box 13.8 mm')).toBeOnTheScreen();
  });

  it.each(['CSV', 'ZIP per slip'])('hides the layout for %s', async (option) => {
    await launchBatchExport(2);

    await selectOption(option);

    expect(screen.queryByRole('radio', { name: 'A4 ×4' })).toBeNull();
  });

  it('hides bundling for one slip', async () => {
    await launchBatchExport(1);

    expect(screen.queryByRole('radio', { name: 'ZIP per slip' })).toBeNull();
  });

  it('remembers the last choices through a relaunch', async () => {
    const app = await launchBatchExport(2);
    await selectOption('SVG', 'A4 ×2');

    await app.relaunchApp();
    await pressButton('Select', 'Select all', 'Export');

    expect(
      screen.getAllByRole('radio', { checked: true }).map(({ props }) => props.accessibilityLabel),
    ).toEqual(['SVG', 'A4 ×2', 'One file']);
  });

  it('says beforehand that a tall PNG becomes a ZIP', async () => {
    await launchBatchExport(5);

    await selectOption('PNG image');

    expect(screen.getByText(/a ZIP with one PNG per page/)).toBeOnTheScreen();
  });

  it('refuses 1,001 slips at once', async () => {
    await launchBatchExport(1001);

    expect(screen.getByText(/up to 1,000 slips at a time/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });

  it('sends the PDF to the print dialog', async () => {
    const app = await launchBatchExport(2);

    await runExport('Print');

    expect(app.services.printer.printPdf).toHaveBeenCalledWith('slips_0001-0002.pdf', {
      width: 595,
      height: 842,
    });
  });

  it('closes on Android Back and leaves the selection', async () => {
    const app = await launchBatchExport(2);

    await app.pressBackButton();

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });
});

describe('a folder export', () => {
  it('includes subfolders and leaves out the trash', async () => {
    const locations = [
      { folderId: 'A' },
      { folderId: 'B' },
      { folderId: 'B', deletedAt: Date.parse('2027-01-08') },
      {},
    ];
    await launchApp({
      folders: [{ id: 'A' }, { id: 'B', parentId: 'A' }],
      slips: locations.map((location, index) => createSampleSlip({ number: index + 1, ...location })),
    });

    await selectMenuItem('A', 'Export folder');

    expect(screen.getByText('2 slips · Total ¥24,690')).toBeOnTheScreen();
  });

  it('says why an empty folder has nothing to export', async () => {
    await launchApp({ folders: [{ id: 'A' }] });

    await selectMenuItem('A', 'Export folder');

    expect(screen.getByText('Nothing to export: this folder has no slips.')).toBeOnTheScreen();
  });
});

describe('an export that does not finish', () => {
  it('reports a write failure and shares nothing', async () => {
    const app = await launchBatchExport(3, { switches: { fileWriteFails: true } });

    await runExport('Export PDF');

    expect(screen.getByText('Export failed — storage full?')).toBeOnTheScreen();
    expect(app.services.sharing.shareFile).not.toHaveBeenCalled();
  });

  it('gives a rendering failure its own message', async () => {
    const app = await launchBatchExport(1);
    app.services.printer.renderPdf.mockRejectedValue(new Error('WebView crashed'));

    await runExport('Export PDF');

    expect(screen.getByText(/Couldn’t create the file/)).toBeOnTheScreen();
  });

  it('leaves no file and no message after Cancel', async () => {
    const app = await launchBatchExport(3);
    app.services.printer.renderPdf.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 1000, new Uint8Array(1))),
    );
    await runExport('Export PDF');

    await pressButton('Cancel');
    await advanceTime(1100);

    expect(app.services.files.listFileNames()).toEqual([]);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
