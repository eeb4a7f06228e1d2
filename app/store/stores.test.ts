import { getSlipContent } from '@/core/slip/slipContent';

import { createMaximalSlip, createSampleSlip, createSampleSlips } from '../../dev/samples/slips';
import version1Documents from '../../test/fixtures/documents-v1.json';
import { createDocuments, launchStores, NOW, readStoredState } from '../../test/storeSetup';

describe('a damaged store', () => {
  const keys = ['library', 'slips:0', 'lists', 'settings', 'entitlement'];

  it.each([
    ...keys.map((key) => [`corrupt ${key}`, (documents) => documents.set(key, '{"schemaVersion":1,')]),
    ...keys.map((key) => [`invalid ${key}`, (documents) => documents.set(key, '{"schemaVersion":1}')]),
    ...keys.map((key) => [`newer ${key}`, (documents) => documents.set(key, '{"schemaVersion":2}')]),
    ['a missing library', (documents) => documents.delete('library')],
    ['a missing shard', (documents) => documents.delete('slips:1')],
    ['a listed key without a value', (documents) => documents.set('lists', null)],
    [
      'a stale nextSlipNumber',
      (documents) => documents.set('library', documents.get('library').replace(':151', ':150')),
    ],
  ])('fails to load with %s, and writes nothing', async (_damage, applyDamage) => {
    const documents = await createDocuments({ slips: createSampleSlips(150) });
    applyDamage(documents);
    const expectedDocuments = new Map(documents);

    await expect(launchStores(documents)).rejects.toThrow();

    expect(documents).toEqual(expectedDocuments);
  });
});

describe('version 1 documents', () => {
  const documents = new Map(
    Object.entries(version1Documents).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  it('open with every slip whole', async () => {
    const { slips } = await readStoredState(documents);

    expect([...slips.values()]).toEqual([
      ...version1Documents['slips:0'].slips,
      ...version1Documents['slips:1'].slips,
    ]);
  });

  it('open with every slip in its folder or the trash', async () => {
    const { index } = await readStoredState(documents);

    expect([...index.entries]).toEqual([
      [100, { folderId: null, deletedAt: null }],
      [1, { folderId: '5f0c1c1e-8a53-4c0e-9d41-0b6f6f6a0001', deletedAt: null }],
      [2, { folderId: '5f0c1c1e-8a53-4c0e-9d41-0b6f6f6a0002', deletedAt: 1799366400000 }],
    ]);
  });

  it.each(['lists', 'settings', 'entitlement'])('open with the whole %s document', async (key) => {
    const state = await readStoredState(documents);

    expect({ schemaVersion: 1, ...state[key] }).toEqual(version1Documents[key]);
  });
});

describe('the library store', () => {
  const slip = createSampleSlip({ number: 1 });

  it('writes the library document at first launch', async () => {
    const documents = new Map();

    await launchStores(documents);

    expect([...documents.keys()]).toEqual(['library']);
  });

  it('numbers concurrent creates consecutively', async () => {
    const { library } = await launchStores(new Map());

    const results = await Promise.all([1, 2, 3].map(() => library.createSlip(getSlipContent(slip), null)));

    expect(results.map(({ slipNumber }) => slipNumber)).toEqual([1, 2, 3]);
  });

  it.each([
    ['keeps updatedAt when the content is unchanged', {}, '2027-01-08T01:00:00.000Z'],
    ['sets updatedAt when a printed field changes', { stampCount: 1 }, '2027-01-09T01:00:00.000Z'],
  ])('%s', async (_name, changes, expectedUpdatedAt) => {
    const { library } = await launchStores(await createDocuments({ slips: [slip] }));

    await library.saveSlip(1, { ...getSlipContent(slip), ...changes });

    expect(library.state.getState().slips.get(1).updatedAt).toBe(expectedUpdatedAt);
  });

  it('keeps every document under 1 MB with 20,000 trashed slips in 1,000 folders', async () => {
    const folders = Array.from({ length: 1000 }, (_, index) => ({
      id: String(index).padStart(36, '0'),
      name: '𠮷'.repeat(40),
    }));
    const maximalSlip = createMaximalSlip();
    const slips = Array.from({ length: 20_000 }, (_, index) => ({
      ...maximalSlip,
      number: index + 1,
      folderId: folders[index % 1000].id,
      deletedAt: NOW.getTime(),
    }));

    const documents = await createDocuments({ folders, slips });

    expect(Math.max(...[...documents.values()].map((text) => Buffer.byteLength(text)))).toBeLessThan(
      1_000_000,
    );
  });
});
