import * as fc from 'fast-check';

import { listMoveTargets } from '@/core/library/folders';
import { selectFolder, selectSlip } from '@/core/library/libraryIndex';
import { getFolderContents } from '@/core/library/queries';
import { selectBatchRoots } from '@/core/library/trash';
import { listTrashRows } from '@/core/library/trashRows';
import { getSlipContent } from '@/core/slip/slipContent';

import { loadStores } from './stores';
import { createSampleSlip } from '../../dev/samples/slips';
import { createStoreServices, NOW } from '../../test/storeSetup';

const content = getSlipContent(createSampleSlip());
const RELAUNCH_INTERVAL_MS = 11 * 24 * 3600 * 1000;

/** Walks the Library screens down from `folderId`. */
function listReachableItems(library, folderId = null) {
  const { subfolders, slips } = getFolderContents(library, folderId, 'number');
  return [
    ...slips.map(({ number }) => selectSlip(number)),
    ...subfolders.flatMap(({ folder }) => [
      selectFolder(folder.id),
      ...listReachableItems(library, folder.id),
    ]),
  ];
}

function runCommand(store, [command, itemSeed, targetSeed]) {
  const state = store.state.getState();
  const pickElement = (elements, seed) => elements[seed % elements.length];
  const pickTarget = (selection) =>
    pickElement(
      [null, ...listMoveTargets(state.index, selection).map(({ folder }) => folder.id)],
      targetSeed,
    );
  const { slipNumbers, folderIds } = selectBatchRoots(state.index);
  const batch = pickElement([...slipNumbers.map(selectSlip), ...folderIds.map(selectFolder)], itemSeed);
  const item = pickElement(listReachableItems(state), itemSeed);

  const commands = {
    createSlip: () => store.createSlip(content, pickTarget({ folderIds: [] })),
    createFolder: () => store.createFolder(`folder ${itemSeed}`, pickTarget({ folderIds: [] })),
    edit: () =>
      item?.slipNumbers.length &&
      store.saveSlip(item.slipNumbers[0], { ...content, memo: String(targetSeed) }),
    move: () => item && store.moveItems(item, pickTarget(item)),
    trash: () => item && store.trashItems(item),
    restore: () => batch && store.restoreItems(batch),
    purge: () => batch && store.purgeItems(batch),
  };
  return commands[command]();
}

/** Returns the library after each step, and the number of each created slip. */
async function runSequence(steps) {
  let time = NOW.getTime();
  const services = createStoreServices(new Map(), { getCurrentTime: () => new Date(time) });
  let { library } = await loadStores(services);
  const states = [];
  const createdNumbers = [];
  for (const step of steps) {
    if (step[0] === 'relaunch') {
      time += RELAUNCH_INTERVAL_MS;
      ({ library } = await loadStores(services));
    } else {
      const result = await runCommand(library, step);
      if (result?.status === 'created') createdNumbers.push(result.slipNumber);
    }
    states.push(library.state.getState());
  }
  return { states, createdNumbers };
}

function assertForAnySequence(assertResult) {
  const command = fc.constantFrom(
    'createSlip',
    'createSlip',
    'createFolder',
    'createFolder',
    'edit',
    'move',
    'trash',
    'trash',
    'restore',
    'purge',
    'relaunch',
  );
  const sequence = fc.array(fc.tuple(command, fc.nat(), fc.nat()), { minLength: 30, maxLength: 70 });
  return fc.assert(
    fc.asyncProperty(sequence, async (steps) => assertResult(await runSequence(steps))),
    { seed: 6, numRuns: 60 },
  );
}

describe('after any sequence of actions and relaunches', () => {
  it('no slip number repeats', () =>
    assertForAnySequence(({ createdNumbers }) => {
      expect(createdNumbers).toEqual([...new Set(createdNumbers)]);
    }));

  it('no folder is its own ancestor', () =>
    assertForAnySequence(({ states }) => {
      for (const { folders } of states.map(({ index }) => index)) {
        const ascendFully = (id) =>
          [...folders].reduce((currentId) => currentId && folders.get(currentId).parentId, id);

        expect([...folders.keys()].filter(ascendFully)).toEqual([]);
      }
    }));

  it('every item appears exactly once, in the Library or in the Trash', () =>
    assertForAnySequence(({ states }) => {
      for (const state of states) {
        const libraryKeys = listReachableItems(state).flatMap(({ slipNumbers, folderIds }) => [
          ...slipNumbers,
          ...folderIds,
        ]);
        const trashKeys = listTrashRows(state).map((row) => row.slip?.number ?? row.folder.id);

        expect([...libraryKeys, ...trashKeys].sort()).toEqual(
          [...state.index.entries.keys(), ...state.index.folders.keys()].sort(),
        );
      }
    }));
});
