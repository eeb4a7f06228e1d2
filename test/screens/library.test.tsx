import { screen } from '@testing-library/react-native';

import { createSampleSlip, createSampleSlips } from '../../dev/samples/slips';
import { launchApp, pressButton, pressControl, selectMenuItem, typeText } from '../renderApp';

const SLIP_NAME = 'No. 12 株式会社 山田文具店';
const nestedData = {
  folders: [{ id: 'A' }, { id: 'B', parentId: 'A' }],
  slips: [createSampleSlip({ number: 1, folderId: 'B' }), createSampleSlip()],
};

function getListedNumbers() {
  return screen
    .getAllByLabelText(/^No\. \d+ /)
    .map(({ props }) => parseInt(props.accessibilityLabel.slice(4), 10));
}

describe('launch', () => {
  it('shows a skeleton while loading', async () => {
    await launchApp({ switches: { storageReadSlow: true } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers no action after a load failure', async () => {
    await launchApp({ switches: { storageReadFails: true } });

    expect(screen.getByText('Couldn’t open your slips')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });

  it('asks for an update when a document is from a newer version', async () => {
    const app = await launchApp();
    app.documents.set('settings', '{"schemaVersion":2}');

    await app.relaunchApp();

    expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
  });

  it('speaks Japanese on a Japanese device', async () => {
    await launchApp({ language: 'ja' });

    expect(screen.getByText('伝票はまだありません')).toBeOnTheScreen();
  });
});

it('acceptance check 11: numbering gives 12 to a slip in folder B after 1–11 in folder A', async () => {
  await launchApp({
    folders: [{ id: 'A' }, { id: 'B' }],
    slips: createSampleSlips(11).map((slip) => ({ ...slip, folderId: 'A' })),
  });

  await pressButton(/^B,/, 'New slip');

  expect(screen.getByRole('heading', { name: 'No. 12' })).toBeOnTheScreen();
});

describe('the slip list', () => {
  const slips = [
    createSampleSlip({ number: 1, payee: 'かとう', date: '2027-01-02' }),
    createSampleSlip({ number: 2, payee: 'さとう', date: '2027-01-03' }),
    createSampleSlip({ number: 3, payee: 'あべ', date: '2026-12-01' }),
  ];

  it.each([
    ['Name', [3, 1, 2]],
    ['Last edited', [2, 1, 3]],
    ['No.', [1, 2, 3]],
  ])('stays sorted by %s through a relaunch', async (sortName, expectedNumbers) => {
    const app = await launchApp({ slips });
    await pressButton(/^Sort:/);
    await pressControl('menuitem', sortName);

    await app.relaunchApp();

    expect(getListedNumbers()).toEqual(expectedNumbers);
  });

  it('does not count opening a slip as an edit', async () => {
    await launchApp({ slips });

    await pressButton(/^No\. 3 /, 'Back');

    expect(getListedNumbers()).toEqual([2, 1, 3]);
  });

  it('shows the year only when it is not this one', async () => {
    await launchApp({ slips });

    expect(screen.getByText('Jan 2 · 消耗品費 +1')).toBeOnTheScreen();
    expect(screen.getByText('Dec 1, 2026 · 消耗品費 +1')).toBeOnTheScreen();
  });

  it('mounts only the first rows of a large folder', async () => {
    await launchApp({ slips: createSampleSlips(500) });

    expect(getListedNumbers().length).toBeLessThan(50);
  });
});

describe('folders', () => {
  it('total their subfolders in the header', async () => {
    await launchApp(nestedData);

    await pressButton(/^A,/);

    expect(screen.getByLabelText('Total ¥12,345')).toBeOnTheScreen();
  });

  it('hold a new slip, and stay open behind its Editor', async () => {
    await launchApp(nestedData);

    await pressButton(/^A,/, /^B,/, 'New slip', 'Back');

    expect(getListedNumbers()).toEqual([13, 1]);
  });

  it('ascend through the breadcrumb', async () => {
    await launchApp(nestedData);

    await pressButton(/^A,/, /^B,/, 'All');

    expect(getListedNumbers()).toEqual([12]);
  });

  it.each([
    [' ', 'Enter a name.'],
    ['あ'.repeat(41), 'Use 40 characters or fewer.'],
  ])('reject the name %j', async (name, expectedMessage) => {
    await launchApp();
    await pressButton('New folder');
    typeText('Folder name', name);

    await pressButton('Create');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('can be renamed', async () => {
    await launchApp(nestedData);
    await selectMenuItem('A', 'Rename');
    typeText('Folder name', ' 1月 ');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^1月,/ })).toBeOnTheScreen();
  });

  it('receive a moved slip', async () => {
    await launchApp(nestedData);
    await selectMenuItem(SLIP_NAME, 'Move');

    await pressButton('B');

    expect(screen.getByText('2 slips · ¥24,690')).toBeOnTheScreen();
  });
});

describe('select mode', () => {
  it('counts and totals the slips of a selected folder', async () => {
    await launchApp(nestedData);
    await pressButton('Select');

    await pressControl('checkbox', /^A,/, /^No\. 12 /);

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
    expect(screen.getByText('Total ¥24,690')).toBeOnTheScreen();
  });

  it('undoes a delete', async () => {
    await launchApp(nestedData);

    await pressButton('Select', 'Select all', 'Delete', 'Undo');

    expect(screen.getByLabelText('Total ¥24,690')).toBeOnTheScreen();
  });

  it('ends on Back without leaving the folder', async () => {
    const app = await launchApp(nestedData);
    await pressButton(/^A,/, 'Select');

    await app.pressBackButton();

    expect(screen.getByRole('heading', { name: 'A' })).toBeOnTheScreen();
  });
});

it.each([
  ['creating a slip', () => pressButton('New slip')],
  ['duplicating', () => selectMenuItem(SLIP_NAME, 'Duplicate')],
  ['deleting', () => selectMenuItem('A', 'Delete')],
  ['renaming', () => selectMenuItem('A', 'Rename').then(() => pressButton('Save'))],
  ['moving', () => selectMenuItem(SLIP_NAME, 'Move').then(() => pressButton('B'))],
  ['restoring', () => pressButton('Trash', 'Restore C')],
  ['purging', () => pressButton('Trash', 'Empty trash', 'Empty trash')],
  ['editing a list', () => pressButton('Lists').then(() => selectMenuItem('山田', 'Delete'))],
  ['changing a setting', () => pressButton('Settings', 'Remove a stamp box')],
])('shows a failed write when %s', async (_action, performAction) => {
  await launchApp({
    ...nestedData,
    folders: [...nestedData.folders, { id: 'C', deletedAt: Date.parse('2027-01-08') }],
    payees: ['山田'],
    switches: { storageWriteFails: true },
  });

  await performAction();

  expect(screen.getByText('Couldn’t save — storage full? Nothing was changed.')).toBeOnTheScreen();
});

it('recovers from a render error through Retry', async () => {
  await launchApp({ ...nestedData, switches: { cameraThrows: true } });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await pressButton(/^No\. 12 /, 'Scan a receipt');

  await pressButton('Retry');

  expect(getListedNumbers()).toEqual([12]);
});
