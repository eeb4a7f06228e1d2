import { selectFolder, selectSlip } from '@/core/library/libraryIndex';
import { getSlipContent } from '@/core/slip/slipContent';

import { createSampleSlip } from '../../dev/samples/slips';
import { createMemoryStorage } from '../../dev/storage.fake';
import { createDocuments, launchStores, NOW, readStoredState } from '../../test/storeSetup';

const content = getSlipContent(createSampleSlip({ payee: '変更後' }));
/** The trashed folder spans two shards, and the next slip opens a third. */
const data = {
  folders: [{ id: 'live' }, { id: 'trashed', deletedAt: NOW.getTime() }],
  slips: [
    createSampleSlip({ number: 1, folderId: 'live' }),
    createSampleSlip({ number: 2, folderId: 'trashed' }),
    createSampleSlip({ number: 199, folderId: 'trashed' }),
  ],
};

/** `commitIndex` is the write that commits the action. Later writes only remove purged contents. */
const actions = [
  {
    name: 'createSlip',
    writeCount: 2,
    commitIndex: 1,
    runAction: ({ library }) => library.createSlip(content, 'live'),
  },
  { name: 'saveSlip', runAction: ({ library }) => library.saveSlip(1, content) },
  { name: 'createFolder', runAction: ({ library }) => library.createFolder('new', 'live') },
  { name: 'renameFolder', runAction: ({ library }) => library.renameFolder('live', 'renamed') },
  { name: 'moveItems', runAction: ({ library }) => library.moveItems(selectSlip(1), null) },
  { name: 'trashItems', runAction: ({ library }) => library.trashItems(selectFolder('live')) },
  { name: 'restoreItems', runAction: ({ library }) => library.restoreItems(selectFolder('trashed')) },
  {
    name: 'purgeItems',
    writeCount: 3,
    runAction: ({ library }) => library.purgeItems(selectFolder('trashed')),
  },
  {
    name: 'a list update',
    runAction: ({ lists }) => lists.updateValue({ payee: [{ id: '1', label: '山田' }] }),
  },
  { name: 'a settings update', runAction: ({ settings }) => settings.updateValue({ pageSize: 'A5' }) },
];

/** Runs an action while each write for which `shouldFail(writeIndex)` is true rejects. */
async function runWithFaults(runAction, shouldFail) {
  const documents = await createDocuments(data);
  const storage = createMemoryStorage(documents);
  let writeCount = 0;
  const injectFault = (write) => (key, value) =>
    shouldFail(writeCount++) ? Promise.reject(new Error('injected fault')) : write(key, value);
  const stores = await launchStores(documents, {
    storage: {
      ...storage,
      setItem: injectFault(storage.setItem),
      removeItem: injectFault(storage.removeItem),
    },
  });

  const [{ status }] = await Promise.allSettled([runAction(stores)]);
  return { status, writeCount, stores, documents };
}

describe.each(actions)('$name', ({ writeCount = 1, commitIndex = 0, runAction }) => {
  const writeIndexes = Array.from({ length: writeCount }, (_, index) => index);

  async function getExpectedState(faultIndex) {
    const isCommitted = faultIndex > commitIndex;
    return readStoredState(
      isCommitted ? (await runWithFaults(runAction, () => false)).documents : await createDocuments(data),
    );
  }

  it(`makes ${writeCount} writes`, async () => {
    expect((await runWithFaults(runAction, () => false)).writeCount).toBe(writeCount);
  });

  it.each(writeIndexes)('is all or nothing after a crash at write %d', async (faultIndex) => {
    const { documents } = await runWithFaults(runAction, (index) => index >= faultIndex);

    expect(await readStoredState(documents)).toEqual(await getExpectedState(faultIndex));
  });

  it.each(writeIndexes)('is all or nothing when only write %d fails', async (faultIndex) => {
    const { documents } = await runWithFaults(runAction, (index) => index === faultIndex);

    expect(await readStoredState(documents)).toEqual(await getExpectedState(faultIndex));
  });

  it.each(writeIndexes)(
    'rejects exactly when the failure of write %d prevents the commit',
    async (faultIndex) => {
      const { status } = await runWithFaults(runAction, (index) => index === faultIndex);

      expect(status).toBe(faultIndex > commitIndex ? 'fulfilled' : 'rejected');
    },
  );
});

it('gives the number of a failed create to the next slip, with the new content', async () => {
  const { stores, documents } = await runWithFaults(actions[0].runAction, (index) => index === 1);

  await stores.library.createSlip({ ...content, payee: '再試行' }, null);

  expect((await readStoredState(documents)).slips.get(200).payee).toBe('再試行');
});

it('shows the stored settings again after a failed write', async () => {
  const { stores } = await runWithFaults(
    ({ settings }) => settings.updateValue({ pageSize: 'A5' }),
    () => true,
  );

  expect(stores.settings.state.getState().pageSize).toBe('A4');
});
