import type { SlipContent, SlipLine } from '@/schemas/slipSchema';

import { parseAmountInput } from './amountInput';
import { formatAmount, getPrintedLines } from './amounts';
import { MAX_LINE_COUNT, TEXT_LIMITS } from './limits';
import { getSlipContent } from './slipContent';
import { hasOverlongStampTitle, truncateStampTitles } from './stamps';
import { countCodePoints, truncateText } from '../text/codePoints';

export interface LineDraft {
  /** Identifies the line's inputs while other lines are added and removed. */
  key: string;
  accountTitle: string;
  description: string;
  amountText: string;
}

/** The Editor's text as typed, which can be invalid or past its limit. */
export interface SlipDraft extends Omit<SlipContent, 'lines'> {
  lines: LineDraft[];
  /** The source of line keys, which are never reused. */
  createdLineCount: number;
}

export type DraftError =
  | { field: 'payee' | 'memo' | 'stampTitle'; lineIndex?: undefined }
  | { field: 'description' | 'amount'; lineIndex: number };

export function isBlankLine({ accountTitle, description, amountText }: LineDraft): boolean {
  return (accountTitle + description + amountText).trim() === '';
}

/** A slip without lines gets one blank line to type in. */
export function createDraft(content: SlipContent): SlipDraft {
  const lines = content.lines.map(({ accountTitle, description, amount }, index) => ({
    key: `line${index}`,
    accountTitle,
    description,
    amountText: amount === null ? '' : formatAmount(amount),
  }));
  const draft = { ...getSlipContent(content), lines, createdLineCount: lines.length };
  return lines.length > 0 ? draft : addLine(draft);
}

function toSlipLine(line: LineDraft, index: number): SlipLine {
  const input = parseAmountInput(line.amountText);
  return {
    position: index + 1,
    accountTitle: truncateText(line.accountTitle, TEXT_LIMITS.accountTitle),
    description: truncateText(line.description, TEXT_LIMITS.description),
    amount: input.status === 'valid' ? input.amount : null,
  };
}

/** Returns what the slip holds of `draft`: text up to its limit, valid amounts, and no blank lines. */
export function toSlipContent(draft: SlipDraft): SlipContent {
  return {
    date: draft.date,
    typeface: draft.typeface,
    stampCount: draft.stampCount,
    payee: truncateText(draft.payee, TEXT_LIMITS.payee),
    memo: truncateText(draft.memo, TEXT_LIMITS.memo),
    stampTitles: truncateStampTitles(draft.stampTitles),
    lines: getPrintedLines({ lines: draft.lines.map(toSlipLine) }).map((line, index) => ({
      ...line,
      position: index + 1,
    })),
  };
}

/** Returns the fields of which `toSlipContent` drops something. */
export function findDraftErrors(draft: SlipDraft): DraftError[] {
  const errors: DraftError[] = [];
  if (countCodePoints(draft.payee) > TEXT_LIMITS.payee) errors.push({ field: 'payee' });
  draft.lines.forEach((line, lineIndex) => {
    if (countCodePoints(line.description) > TEXT_LIMITS.description)
      errors.push({ field: 'description', lineIndex });
    if (parseAmountInput(line.amountText).status === 'invalid') errors.push({ field: 'amount', lineIndex });
  });
  if (countCodePoints(draft.memo) > TEXT_LIMITS.memo) errors.push({ field: 'memo' });
  if (hasOverlongStampTitle(draft)) errors.push({ field: 'stampTitle' });
  return errors;
}

/** Appends a blank line unless the slip is full. */
export function addLine(draft: SlipDraft): SlipDraft {
  if (draft.lines.length >= MAX_LINE_COUNT) return draft;
  const line = { key: `line${draft.createdLineCount}`, accountTitle: '', description: '', amountText: '' };
  return { ...draft, lines: [...draft.lines, line], createdLineCount: draft.createdLineCount + 1 };
}

export function updateLine(draft: SlipDraft, key: string, changes: Partial<LineDraft>): SlipDraft {
  return { ...draft, lines: draft.lines.map((line) => (line.key === key ? { ...line, ...changes } : line)) };
}

/** Rewrites a valid amount with digit grouping. Returns `draft` itself when nothing changes. */
export function formatLineAmount(draft: SlipDraft, key: string): SlipDraft {
  const typedText = draft.lines.find((line) => line.key === key)?.amountText ?? '';
  const input = parseAmountInput(typedText);
  const amountText = input.status === 'valid' ? formatAmount(input.amount) : typedText;
  return amountText === typedText ? draft : updateLine(draft, key, { amountText });
}

export function removeLine(draft: SlipDraft, key: string): SlipDraft {
  return { ...draft, lines: draft.lines.filter((line) => line.key !== key) };
}

export function canRestoreLine({ lines }: SlipDraft): boolean {
  return lines.length < MAX_LINE_COUNT || lines.some(isBlankLine);
}

/** Inserts a removed line at `index`. On a full slip it displaces a blank line. */
export function restoreLine(draft: SlipDraft, line: LineDraft, index: number): SlipDraft {
  if (!canRestoreLine(draft)) return draft;
  const displacedLine = draft.lines.length < MAX_LINE_COUNT ? undefined : draft.lines.find(isBlankLine);
  const lines = draft.lines.filter((candidate) => candidate !== displacedLine);
  lines.splice(index, 0, line);
  return { ...draft, lines };
}

/** Returns the index of the first empty amount, else the index of a new line, else null. */
export function findAmountTargetIndex({ lines }: SlipDraft): number | null {
  const index = lines.findIndex((line) => parseAmountInput(line.amountText).status === 'empty');
  if (index >= 0) return index;
  return lines.length < MAX_LINE_COUNT ? lines.length : null;
}

/** Null leaves a field unchanged. */
export interface ScanSelection {
  payee: string | null;
  amount: number | null;
}

export function applyScanSelection(draft: SlipDraft, { payee, amount }: ScanSelection): SlipDraft {
  const draftWithPayee = { ...draft, payee: payee ?? draft.payee };
  const index = findAmountTargetIndex(draft);
  if (amount === null || index === null) return draftWithPayee;
  const draftWithLine = index < draft.lines.length ? draftWithPayee : addLine(draftWithPayee);
  return updateLine(draftWithLine, draftWithLine.lines[index].key, { amountText: formatAmount(amount) });
}
