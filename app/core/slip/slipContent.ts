import type { Settings } from '@/schemas/settingsSchema';
import type { SlipContent } from '@/schemas/slipSchema';

import { toCalendarDate } from './calendarDate';
import { getDefaultStampConfig } from './stamps';

export function createBlankContent(settings: Settings, now: Date): SlipContent {
  return {
    date: toCalendarDate(now),
    payee: '',
    memo: '',
    lines: [],
    ...getDefaultStampConfig(settings),
    typeface: settings.defaultTypeface,
  };
}

/** Drops the identity and timestamps of a stored slip. */
export function getSlipContent({
  date,
  payee,
  memo,
  lines,
  stampCount,
  stampTitles,
  typeface,
}: SlipContent): SlipContent {
  return { date, payee, memo, lines, stampCount, stampTitles, typeface };
}

export function createDuplicateContent(source: SlipContent, now: Date): SlipContent {
  return { ...getSlipContent(source), date: toCalendarDate(now) };
}
