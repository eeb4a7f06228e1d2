import type { SlipEntry } from '@/core/library/libraryIndex';
import type { Library } from '@/core/library/queries';
import { TEXT_LIMITS } from '@/core/slip/limits';
import type { KeyValueStorage } from '@/interfaces/storage.interface';
import type { EntitlementCache } from '@/schemas/entitlementSchema';
import type { Folder } from '@/schemas/librarySchema';
import type { Slip } from '@/schemas/slipSchema';
import { writeDocument } from '@/services/storage/documents';
import { getShardIndex, writeIndex, writeShard } from '@/services/storage/libraryRepository';
import { subDays } from 'date-fns/subDays';

import { createMaximalSlip, createSampleSlip, createSampleSlips } from './slips';

export interface SampleData {
  slips?: (Slip & Partial<SlipEntry>)[];
  /** A folder's id is also its default name. */
  folders?: (Pick<Folder, 'id'> & Partial<Folder>)[];
  payees?: string[];
  accountTitles?: string[];
  entitlement?: EntitlementCache;
}

const FOLDER_DEFAULTS = {
  parentId: null,
  deletedAt: null,
  createdAt: '2027-01-01T00:00:00.000Z',
  updatedAt: '2027-01-01T00:00:00.000Z',
};

export function createLibrary({ slips = [], folders = [] }: SampleData): Library {
  return {
    index: {
      nextSlipNumber: slips.reduce((max, { number }) => Math.max(max, number), 0) + 1,
      folders: new Map(
        folders.map((folder) => [folder.id, { ...FOLDER_DEFAULTS, name: folder.id, ...folder }]),
      ),
      entries: new Map(
        slips.map(({ number, folderId = null, deletedAt = null }) => [number, { folderId, deletedAt }]),
      ),
    },
    slips: new Map(slips.map(({ folderId, deletedAt, ...slip }) => [slip.number, slip])),
  };
}

/** Replaces every stored document. */
export async function writeSampleData(storage: KeyValueStorage, data: SampleData): Promise<void> {
  for (const key of await storage.getAllKeys()) await storage.removeItem(key);

  const { index, slips } = createLibrary(data);
  for (const shardIndex of new Set([...slips.keys()].map(getShardIndex)))
    await writeShard(storage, slips, shardIndex);
  await writeIndex(storage, index);

  const [payee, account] = [data.payees, data.accountTitles].map((labels = []) =>
    labels.map((label) => ({ id: label, label })),
  );
  await writeDocument(storage, 'lists', { payee, account });
  if (data.entitlement) await writeDocument(storage, 'entitlement', data.entitlement);
}

function createMonthSample(now: Date): SampleData {
  const locations: Partial<SlipEntry>[] = [
    ...Array(3).fill({ folderId: '2026年11月' }),
    { deletedAt: subDays(now, 28).getTime() },
    ...Array(3).fill({ folderId: '2026年12月', date: '2026-12-18' }),
    { folderId: '出張精算' },
  ];
  return {
    folders: [
      { id: '2026年11月', deletedAt: subDays(now, 2).getTime() },
      { id: '2026年12月' },
      { id: '出張精算', parentId: '2026年12月' },
    ],
    slips: [
      ...createSampleSlips(15).map((slip, index) => ({ ...slip, ...locations[index] })),
      createSampleSlip({ number: 16 }),
    ],
    payees: ['株式会社 山田文具店', '大和交通', '喫茶こもれび', '中央郵便局'],
    accountTitles: ['旅費交通費', '消耗品費', '会議費', '通信費', '接待交際費'],
  };
}

/** The month sample with the longest names and the largest amounts. */
function createLongestSample(now: Date): SampleData {
  const { folders = [], slips = [] } = createMonthSample(now);
  const { payee, memo, lines, stampTitles } = createMaximalSlip();
  return {
    folders: folders.map((folder) => ({
      ...folder,
      name: folder.id.padEnd(TEXT_LIMITS.folderName, ' 本社ビル新築工事関係の支払'),
    })),
    slips: slips.map((slip) => ({ ...slip, payee, memo, lines, stampTitles })),
    payees: [payee, '大和交通'],
    accountTitles: [lines[0].accountTitle, '旅費交通費'],
  };
}

export const SAMPLE_FACTORIES = {
  empty: () => ({}),
  month: createMonthSample,
  longest: createLongestSample,
  freeLimit: () => ({ slips: createSampleSlips(20) }),
  // Shows as lapsed only while the store is unreachable.
  lapsedPro: (now) => ({
    slips: createSampleSlips(24),
    entitlement: {
      isPro: true,
      productId: 'pro_lifetime',
      expiresAt: null,
      lastVerifiedAt: subDays(now, 8).toISOString(),
    },
  }),
  exportLimit: () => ({ slips: createSampleSlips(1001, 3) }),
} satisfies Record<string, (now: Date) => SampleData>;

export type SampleName = keyof typeof SAMPLE_FACTORIES;
