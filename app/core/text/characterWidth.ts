const FULL_WIDTH_OFFSET = 0xfee0;

/** Maps U+FF01–U+FF5E to ASCII. Unlike NFKC, it leaves ①, ² and name kanji unchanged. */
export function toHalfWidthAscii(text: string): string {
  return text.replace(/[！-～]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
}
