import { listMoveTargets, moveItems } from './folders';
import { selectFolder } from './libraryIndex';
import { collectLiveSlips, getFolderContents } from './queries';
import { createLibrary } from '../../../dev/samples/libraries';
import { createLines, createSampleSlip } from '../../../dev/samples/slips';

const library = createLibrary({
  folders: [
    { id: 'parent' },
    { id: 'child', parentId: 'parent' },
    { id: 'deleted', parentId: 'parent', deletedAt: 1 },
    { id: 'sibling' },
  ],
  slips: [
    createSampleSlip({ number: 1, folderId: 'parent', lines: createLines(['', '', 100]) }),
    createSampleSlip({ number: 2, folderId: 'child', lines: createLines(['', '', 20]) }),
    createSampleSlip({ number: 3, folderId: 'child', deletedAt: 1 }),
    createSampleSlip({ number: 4, folderId: 'deleted' }),
    createSampleSlip({ number: 5 }),
  ],
});

describe('getFolderContents', () => {
  it('totals the live slips of a folder and its subfolders', () => {
    expect(getFolderContents(library, 'parent', 'number').summary).toEqual({ slipCount: 2, total: 120n });
  });
});

describe('collectLiveSlips', () => {
  const collectNumbers = (selection) => collectLiveSlips(library, selection).map(({ number }) => number);

  it('includes subfolders and excludes the trash', () => {
    expect(collectNumbers(selectFolder('parent'))).toEqual([1, 2]);
  });

  it('returns a slip once when its folder is also selected', () => {
    expect(collectNumbers({ slipNumbers: [2], folderIds: ['parent', 'child'] })).toEqual([1, 2]);
  });
});

describe('moving a folder', () => {
  it('offers no target in its own subtree', () => {
    expect(listMoveTargets(library.index, selectFolder('parent')).map(({ folder }) => folder.id)).toEqual([
      'sibling',
    ]);
  });

  it.each(['parent', 'child'])('rejects the target %s', (targetId) => {
    expect(() => moveItems(library.index, selectFolder('parent'), targetId)).toThrow(
      'targetId must be outside the subtree',
    );
  });
});
