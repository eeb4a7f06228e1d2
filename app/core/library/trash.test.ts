import { selectFolder, selectSlip } from './libraryIndex';
import { countLiveSlips } from './queries';
import { getDaysLeft, purgeItems, restoreItems, trashItems } from './trash';
import { createLibrary } from '../../../dev/samples/libraries';
import { createSampleSlip } from '../../../dev/samples/slips';

const NOW = new Date('2027-01-31T00:00:00Z');

/** Slip 1 is in `parent`, and slip 2 in `parent/child`. */
const { index } = createLibrary({
  folders: [{ id: 'parent' }, { id: 'child', parentId: 'parent' }],
  slips: [
    createSampleSlip({ number: 1, folderId: 'parent' }),
    createSampleSlip({ number: 2, folderId: 'child' }),
  ],
});

function trashInOrder(...selections) {
  return selections.reduce((current, selection) => trashItems(current, selection, NOW), index);
}

describe('trash', () => {
  it('takes every slip under a deleted folder', () => {
    expect(countLiveSlips(trashInOrder(selectFolder('parent')))).toBe(0);
  });

  it('restores a slip to its folder', () => {
    expect(restoreItems(trashInOrder(selectSlip(2)), selectSlip(2))).toEqual(index);
  });

  it('restores a slip to the root when its folder is deleted', () => {
    const restoredIndex = restoreItems(trashInOrder(selectSlip(2), selectFolder('parent')), selectSlip(2));

    expect(restoredIndex.entries.get(2)).toEqual({ folderId: null, deletedAt: null });
  });

  it('restores a folder to the root when its parent is deleted', () => {
    const restoredIndex = restoreItems(
      trashInOrder(selectFolder('child'), selectFolder('parent')),
      selectFolder('child'),
    );

    expect(restoredIndex.folders.get('child').parentId).toBeNull();
  });

  it('leaves an earlier batch in the trash when its folder is restored', () => {
    const restoredIndex = restoreItems(
      trashInOrder(selectSlip(2), selectFolder('parent')),
      selectFolder('parent'),
    );

    expect(countLiveSlips(restoredIndex)).toBe(1);
  });

  it('purges a folder with its whole batch', () => {
    const purgedIndex = purgeItems(trashInOrder(selectFolder('parent')), selectFolder('parent'));

    expect(purgedIndex).toEqual({ nextSlipNumber: 3, folders: new Map(), entries: new Map() });
  });

  it.each([
    ['slip', selectSlip(2)],
    ['folder', selectFolder('child')],
  ])('keeps an earlier %s batch when the folder around it is purged', (_kind, earlierSelection) => {
    const purgedIndex = purgeItems(
      trashInOrder(earlierSelection, selectFolder('parent')),
      selectFolder('parent'),
    );

    expect([...purgedIndex.entries.keys()]).toEqual([2]);
  });

  it('never purges a live item', () => {
    expect(purgeItems(index, { slipNumbers: [1], folderIds: ['child'] })).toEqual(index);
  });

  it.each([
    ['2027-01-31T00:00:00.000Z', 30],
    ['2027-01-01T00:00:00.001Z', 1],
    ['2027-01-01T00:00:00.000Z', 0],
    ['2027-03-01T00:00:00.000Z', 30],
  ])('gives an item deleted at %s %d days', (deletedAt, expectedDays) => {
    expect(getDaysLeft(Date.parse(deletedAt), NOW)).toBe(expectedDays);
  });
});
