import type { Folder } from '@/schemas/librarySchema';
import type { LibrarySort } from '@/schemas/settingsSchema';
import type { Slip } from '@/schemas/slipSchema';

const japaneseCollator = new Intl.Collator('ja', { numeric: true });

export function sortFolders(folders: readonly Folder[]): Folder[] {
  return [...folders].sort((left, right) => japaneseCollator.compare(left.name, right.name));
}

/** Collates only the distinct payees, because each comparison crosses JNI on Android. */
function sortByPayee(slipsByNumber: readonly Slip[]): Slip[] {
  const slipsByPayee = new Map<string, Slip[]>();
  for (const slip of slipsByNumber) {
    const payee = slip.payee.trim();
    const group = slipsByPayee.get(payee) ?? [];
    group.push(slip);
    slipsByPayee.set(payee, group);
  }
  const payees = [...slipsByPayee.keys()].filter((payee) => payee !== '').sort(japaneseCollator.compare);
  return [...payees, ''].flatMap((payee) => slipsByPayee.get(payee) ?? []);
}

function compareNewestFirst(left: Slip, right: Slip): number {
  if (left.updatedAt === right.updatedAt) return right.number - left.number;
  return left.updatedAt < right.updatedAt ? 1 : -1;
}

export function sortSlips(slips: readonly Slip[], sort: LibrarySort): Slip[] {
  if (sort === 'edited') return [...slips].sort(compareNewestFirst);
  const slipsByNumber = [...slips].sort((left, right) => left.number - right.number);
  return sort === 'name' ? sortByPayee(slipsByNumber) : slipsByNumber;
}
