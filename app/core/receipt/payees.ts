import { CELL_SEPARATOR, type RecognizedLine } from './rows';
import { TEXT_LIMITS } from '../slip/limits';
import { toHalfWidthAscii } from '../text/characterWidth';
import { truncateText } from '../text/codePoints';

const ADDRESS =
  /〒|[都道府県].+[市区郡町]|市.+区.*\d|[市区郡町].*\d+(?:[-‐−ー一]\d|番|号)|丁目\d|\d(?:F|階)$|\b\d{5}(?!\d)|STREET|ROAD|AVENUE/i;
const CONTACT = /TEL\W*\d|FAX|電話|\d-\d{3}|https?:|www\.|\.co|@/i;

/** Each is tested against a line without its spaces. */
const NON_PAYEE_PATTERNS = {
  address: ADDRESS,
  contact: CONTACT,
  heading:
    /領.?[収証書]|収[証書]|レシート|明細|売上票|買上|利用票|伝票|控え?[)\]】>]?$|RECEIPT|INVOICE|^CASH/i,
  greeting: /ありがと|有難|いらっしゃ|ござい|ます。?$|ました|ください|下さい|毎度|ようこそ|!|THANK|WELCOME/i,
  dateOrTime: /\d[年/]\d|\d月\d|\d[:時]\d/,
  recordField: /番号|通番|No\W?(?:\d|$)|[:#]|レジ\d|担当|責任|営業時間|取引|支払|内訳/i,
  customer: /(?:様|御中|殿)$|お客様/,
  amount: /[¥￥\\]\d|\d円|\d[,.]\d\d|[合小現]計|金額|消費税|税率|預り|お釣|ポイント|TOTAL/i,
};

/** What a name's wording adds to its score. */
const WORDING_SCORES: Record<string, [pattern: RegExp, score: number]> = {
  legalForm: [/(?:株式|有限|合同)会社|[(（][株有][)）]|[㈱㈲]|法人|組合|\b(?:INC|LTD|LLC|CORP|BHD)\b/i, 3],
  brandAndBranch: [/\S{2}\s+\S+店$|^\S{7,}店$/, 3],
  businessType: [
    /(?:屋|堂|館|局|院|亭|商会|交通|鉄道)$|.(?:マート|ストア|スーパー)|タクシー|ホテル|喫茶|\b(?:CAFE|STORE|MARKET|TRADING|ENTERPRISE)\b/i,
    2,
  ],
  slogan: [/[、。]|[^ぁ-ん]の[^ぁ-ん]|さん$/, -3],
  misreadLogo: [
    /^[ゃゅょっァィゥェォャュョッー\d]|^[^(（【「]*[)）】」]|[(（][^)）]*$|^[A-Za-z]{2,3}$|^[a-z]+$/,
    -3,
  ],
};
/** The issuer's address or phone number follows its name. */
const ABOVE_CONTACT_SCORE = 1.5;
/** Subtracted for each candidate printed above a name. */
const POSITION_PENALTY = 1;

const LETTERS = /[A-Za-zぁ-んァ-ヶーｦ-ﾟ一-鿿々]/g;
const EDGE_DECORATION =
  /^[\s*＊※=＝~〜_|｜・.。、,<＜■□◆◇●○★☆-]+|[\s*＊※=＝~〜_|｜・,:：>＞■□◆◇●○★☆-]+$|\s+[。、]$/g;
const NAME_LABEL = /^(?:加盟店名?|店舗?名|事業者名|発行者)\s*[:：]?\s*/;
const TRAILING_PHONE_NUMBER = /(?:\s*(?:TEL|FAX|電話)\W*|\s+)\(?0\d{1,4}[)-] ?\d{1,4}-\d{4}$/i;

const MIN_LETTER_COUNT = 2;
const MIN_LETTER_RATIO = 0.6;
/** A line below these is a candidate only when it is worded like a business name. */
const TOP_LINE_COUNT = 8;

function compactText(text: string): string {
  return toHalfWidthAscii(text).replace(/\s/g, '');
}

function canBePayee(name: string): boolean {
  const text = compactText(name);
  const letterCount = text.match(LETTERS)?.length ?? 0;
  if (letterCount < MIN_LETTER_COUNT || letterCount < MIN_LETTER_RATIO * text.length) return false;
  return !Object.values(NON_PAYEE_PATTERNS).some((pattern) => pattern.test(text));
}

function scoreWording(name: string): number {
  return Object.values(WORDING_SCORES).reduce(
    (sum, [pattern, score]) => sum + (pattern.test(name) ? score : 0),
    0,
  );
}

function isContactLine(text: string): boolean {
  return [ADDRESS, CONTACT].some((pattern) => pattern.test(compactText(text)));
}

function isPricedItem(text: string, rows: readonly string[]): boolean {
  return rows.some((row) => row.startsWith(text + CELL_SEPARATOR) && /\d\D?$/.test(row));
}

/** Returns the lines that can name the payee, the most likely first. */
export function rankPayees(lines: readonly RecognizedLine[], rows: readonly string[]): string[] {
  const texts = [...lines]
    .sort((upper, lower) => (upper.frame?.top ?? 0) - (lower.frame?.top ?? 0))
    .map(({ text }) => text);
  const candidates: { name: string; score: number }[] = [];

  texts.forEach((text, index) => {
    const name = text.replace(TRAILING_PHONE_NUMBER, '').replace(EDGE_DECORATION, '').replace(NAME_LABEL, '');
    const wordingScore = scoreWording(name);
    const isTopLine = index === 0 || (index < TOP_LINE_COUNT && !isPricedItem(text, rows));
    const isCustomerName = /^(?:様|御中|殿)$/.test(texts[index + 1] ?? '');
    if (!canBePayee(name) || isCustomerName || !(isTopLine || wordingScore > 0)) return;
    const contactScore = texts.slice(index, index + 3).some(isContactLine) ? ABOVE_CONTACT_SCORE : 0;
    candidates.push({ name, score: wordingScore + contactScore - candidates.length * POSITION_PENALTY });
  });

  candidates.sort((left, right) => right.score - left.score);
  return [...new Set(candidates.map(({ name }) => truncateText(name, TEXT_LIMITS.payee)))];
}
