import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FolderId } from '@/core/library/libraryIndex';
import type { ScanSelection } from '@/core/slip/draft';
import type { PrintableSlip } from '@/schemas/slipSchema';

/** A new slip, or with `sourceNumber` a duplicate. */
export interface SlipRequest {
  folderId: FolderId;
  sourceNumber?: number;
}

export type RouteParams = {
  Library: { folderId: FolderId };
  /** Scan returns its result through `scanSelection`. */
  Editor: { slipNumber: number; scanSelection?: ScanSelection };
  PreviewZoom: { slip: PrintableSlip };
  Scan: { slipNumber: number; currentPayee: string; amountLineIndex: number | null };
  Lists: undefined;
  Trash: undefined;
  Settings: undefined;
  About: undefined;
  /** `blockedRequest` is the slip that the free limit refused. It is created after a purchase. */
  Pro: { blockedRequest?: SlipRequest };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;
