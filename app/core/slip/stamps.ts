import type { Settings } from '@/schemas/settingsSchema';
import type { SlipContent, StampTitles } from '@/schemas/slipSchema';

import { MAX_STAMP_COUNT, TEXT_LIMITS } from './limits';
import { countCodePoints, truncateText } from '../text/codePoints';

export type StampRole = keyof StampTitles;
type StampPosition = 'only' | 'left' | 'middle' | 'right';
export type StampConfig = Pick<SlipContent, 'stampCount' | 'stampTitles'>;

/** Indexed by stamp count. Each entry runs left to right, senior first. */
const ROLES_BY_COUNT: readonly (readonly StampRole[])[] = [
  [],
  ['approver'],
  ['approver', 'writer'],
  ['approver', 'accountant', 'writer'],
];

const POSITIONS_BY_ROLE: Record<StampRole, StampPosition> = {
  approver: 'left',
  accountant: 'middle',
  writer: 'right',
};

export const DEFAULT_STAMP_TITLES: StampTitles = { approver: '承認印', accountant: '会計印', writer: '係印' };

export const STAMP_TITLE_PRESETS: readonly StampTitles[] = [
  DEFAULT_STAMP_TITLES,
  { approver: '社長', accountant: '部長', writer: '担当' },
  { approver: '承認', accountant: '経理', writer: '受領印' },
  { approver: '', accountant: '', writer: '' },
];

export const COMMON_STAMP_TITLES: readonly string[] = [
  '社長',
  '部長',
  '課長',
  '店長',
  '経理',
  '担当',
  '受領印',
  '承認印',
  '会計印',
  '係印',
  '出納',
  '起票者',
];

/** The diameter of a large personal seal (認印). */
export const SEAL_DIAMETER_MM = 12;

export function getStampRoles(stampCount: number): readonly StampRole[] {
  const roles = ROLES_BY_COUNT[stampCount];
  if (!roles) throw new RangeError(`stampCount must be 0 to ${MAX_STAMP_COUNT}, received ${stampCount}`);
  return roles;
}

export function getStampPosition(role: StampRole, stampCount: number): StampPosition {
  return stampCount <= 1 ? 'only' : POSITIONS_BY_ROLE[role];
}

export function getVisibleStampTitles({ stampCount, stampTitles }: StampConfig): string[] {
  return getStampRoles(stampCount).map((role) => stampTitles[role]);
}

export function hasOverlongStampTitle(config: StampConfig): boolean {
  return getVisibleStampTitles(config).some((title) => countCodePoints(title) > TEXT_LIMITS.stampTitle);
}

export function truncateStampTitles({ approver, accountant, writer }: StampTitles): StampTitles {
  return {
    approver: truncateText(approver, TEXT_LIMITS.stampTitle),
    accountant: truncateText(accountant, TEXT_LIMITS.stampTitle),
    writer: truncateText(writer, TEXT_LIMITS.stampTitle),
  };
}

export function toStampDefaults({ stampCount, stampTitles }: StampConfig): Partial<Settings> {
  return { defaultStampCount: stampCount, defaultStampTitles: truncateStampTitles(stampTitles) };
}

export function getDefaultStampConfig(settings: Settings): StampConfig {
  return { stampCount: settings.defaultStampCount, stampTitles: settings.defaultStampTitles };
}
