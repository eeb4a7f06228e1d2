import type { ListKind } from '@/schemas/listsSchema';

import { TEXT_LIMITS } from '../slip/limits';

export const LIST_LABEL_LIMITS: Record<ListKind, number> = {
  payee: TEXT_LIMITS.payee,
  account: TEXT_LIMITS.accountTitle,
};
/** Keeps the `lists` document under 1 MB. */
export const MAX_LIST_ITEM_COUNT = 1000;

/** Maps each standard title to its reading, so that the picker matches before kanji conversion. */
const STANDARD_ACCOUNT_TITLES = new Map([
  ['旅費交通費', 'りょひこうつうひ'],
  ['消耗品費', 'しょうもうひんひ'],
  ['会議費', 'かいぎひ'],
  ['通信費', 'つうしんひ'],
  ['接待交際費', 'せったいこうさいひ'],
  ['福利厚生費', 'ふくりこうせいひ'],
  ['租税公課', 'そぜいこうか'],
  ['新聞図書費', 'しんぶんとしょひ'],
  ['支払手数料', 'しはらいてすうりょう'],
  ['荷造運賃', 'にづくりうんちん'],
  ['水道光熱費', 'すいどうこうねつひ'],
  ['車両費', 'しゃりょうひ'],
  ['修繕費', 'しゅうぜんひ'],
  ['仕入高', 'しいれだか'],
  ['雑費', 'ざっぴ'],
  ['仮払金', 'かりばらいきん'],
]);

const KATAKANA_OFFSET = 0x60;

/** Returns the standard titles that `labels` lacks. There are no standard payees. */
export function getSuggestedLabels(kind: ListKind, labels: readonly string[]): string[] {
  return kind === 'account'
    ? [...STANDARD_ACCOUNT_TITLES.keys()].filter((title) => !labels.includes(title))
    : [];
}

/** Ignores character width, letter case, spaces and the kana script. */
function toSearchKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[ァ-ヶ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET));
}

/** Returns a filter that normalizes `labels` once, because each `normalize` call crosses JNI on Android. */
export function createLabelFilter(labels: readonly string[]): (query: string) => string[] {
  const searchKeys = labels.map(
    (label) => `${toSearchKey(label)} ${STANDARD_ACCOUNT_TITLES.get(label) ?? ''}`,
  );
  return (query) => {
    const queryKey = toSearchKey(query);
    return labels.filter((_, index) => searchKeys[index].includes(queryKey));
  };
}

export function moveListItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
