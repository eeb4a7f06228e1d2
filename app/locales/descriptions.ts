import type { TrashBatchRow } from '@/core/library/trashRows';
import { formatYen, getSlipTotal } from '@/core/slip/amounts';
import { parseCalendarDate } from '@/core/slip/calendarDate';
import type { DraftError } from '@/core/slip/draft';
import { getVisibleStampTitles, type StampConfig } from '@/core/slip/stamps';
import type { Entitlement } from '@/schemas/entitlementSchema';
import type { PrintableSlip, SlipContent } from '@/schemas/slipSchema';

import type { Messages } from './en';

export function describePayee({ payee }: Pick<SlipContent, 'payee'>, { common }: Messages): string {
  return payee.trim() || common.noPayee;
}

export function describePreview(slip: SlipContent, messages: Messages): string {
  return messages.preview.description(describePayee(slip, messages), formatYen(getSlipTotal(slip)));
}

export function describeStampTitles(config: StampConfig, { stamps }: Messages): string {
  const titles = getVisibleStampTitles(config).map((title) => title.trim());
  if (titles.length === 0) return stamps.none;
  if (titles.every((title) => title === '')) return stamps.noTitles;
  return titles.map((title) => title || stamps.blankTitle).join(stamps.titleSeparator);
}

export function describeField({ field, lineIndex }: DraftError, { editor }: Messages): string {
  return lineIndex === undefined
    ? editor.fields[field]
    : editor.lineField(editor.fields[field], lineIndex + 1);
}

export function describeSlipName(slip: PrintableSlip, messages: Messages): string {
  return `${messages.common.slipNumber(slip.number)} ${describePayee(slip, messages)}`;
}

/** Returns the date, with its year unless that is the current one, and a summary of the lines. */
export function describeSlipDetails(
  { date, lines }: SlipContent,
  now: Date,
  { common, dates, library }: Messages,
): string {
  const day = parseCalendarDate(date);
  const dateText = day.getFullYear() === now.getFullYear() ? dates.monthDay(day) : dates.withYear(day);
  const lineText = lines.map((line) => line.accountTitle || line.description.trim()).find(Boolean);
  if (!lineText) return dateText;
  return (
    dateText +
    common.listSeparator +
    (lines.length > 1 ? `${lineText} ${library.moreLines(lines.length - 1)}` : lineText)
  );
}

export function describeTrashBatch(batch: TrashBatchRow, messages: Messages): string {
  return batch.kind === 'slipBatch' ? describeSlipName(batch.slip, messages) : batch.folder.name;
}

export function describeEntitlement(
  { productId, expiresAt }: Entitlement,
  { common, dates, pro }: Messages,
): string {
  const validity =
    expiresAt === null ? pro.neverExpires : pro.activeUntil(dates.withYear(new Date(expiresAt)));
  return productId === null ? validity : pro.plans[productId] + common.listSeparator + validity;
}
