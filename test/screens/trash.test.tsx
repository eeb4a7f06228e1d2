import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { createSampleSlip, createSampleSlips } from '../../dev/samples/slips';
import { launchApp, pressButton, selectMenuItem } from '../renderApp';
import { NOW } from '../storeSetup';

async function launchTrash(daysSinceDeletion) {
  const slip = createSampleSlip({
    payee: '山田',
    folderId: '1月',
    deletedAt: subDays(NOW, daysSinceDeletion).getTime(),
  });
  const app = await launchApp({ folders: [{ id: '1月' }], slips: [slip] });
  await pressButton('Trash');
  return app;
}

describe('acceptance check 6: folder trash and restore', () => {
  beforeEach(async () => {
    await launchApp({
      folders: [{ id: '2027年' }, { id: '1月', parentId: '2027年' }],
      slips: createSampleSlips(3).map((slip) => ({ ...slip, folderId: '1月' })),
    });
    await selectMenuItem('2027年', 'Delete');
    await pressButton('Trash');
  });

  it('lists all contents of the deleted folder in Trash', () => {
    expect(screen.getAllByText(/^(2027年|1月|No\. \d)$/).map(({ props }) => props.children)).toEqual([
      '2027年',
      '1月',
      'No. 1',
      'No. 2',
      'No. 3',
    ]);
  });

  it('returns the full tree and all slips', async () => {
    await pressButton('Restore 2027年', 'Back', /^2027年,/, /^1月,/);

    expect(screen.getAllByRole('button', { name: /^No\. \d / })).toHaveLength(3);
  });
});

it('acceptance check 7: purge removes at launch a slip deleted 31 days ago', async () => {
  const app = await launchTrash(31);

  expect(screen.getByText('Trash is empty.')).toBeOnTheScreen();
  expect(app.documents.has('slips:0')).toBe(false);
});

it('shows the days left of a slip deleted 29 days ago', async () => {
  await launchTrash(29);

  expect(screen.getByText('1 day left')).toBeOnTheScreen();
});

it('says where a slip was restored to', async () => {
  await launchTrash(1);

  await pressButton('Restore No. 12 山田');

  expect(screen.getByText('Restored to “1月”')).toBeOnTheScreen();
});

it('deletes one slip after confirmation', async () => {
  await launchTrash(1);
  await selectMenuItem('No. 12 山田', 'Delete now');

  await pressButton('Delete now');

  expect(screen.getByText('Trash is empty.')).toBeOnTheScreen();
});

it('empties the trash after confirmation', async () => {
  await launchTrash(1);

  await pressButton('Empty trash', 'Empty trash');

  expect(screen.getByText('Trash is empty.')).toBeOnTheScreen();
});

it('keeps the trash when the confirmation is cancelled', async () => {
  await launchTrash(1);

  await pressButton('Empty trash', 'Cancel');

  expect(screen.getByText('山田')).toBeOnTheScreen();
});
