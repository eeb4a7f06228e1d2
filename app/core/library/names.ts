import { toHalfWidthAscii } from '../text/characterWidth';
import { countCodePoints } from '../text/codePoints';

export type NameError = 'blank' | 'tooLong' | 'duplicate';

/** Validates a folder name or list label, which is stored trimmed. */
export function validateName(
  name: string,
  maxLength: number,
  reservedNames: readonly string[] = [],
): NameError | null {
  const trimmedName = name.trim();
  if (trimmedName === '') return 'blank';
  if (countCodePoints(trimmedName) > maxLength) return 'tooLong';
  return includesName(reservedNames, trimmedName) ? 'duplicate' : null;
}

export function includesName(names: readonly string[], name: string): boolean {
  return names.map(toComparisonKey).includes(toComparisonKey(name));
}

/** Ignores the width of spaces and Latin characters. Variant kanji stay distinct, as they do in names. */
function toComparisonKey(name: string): string {
  return toHalfWidthAscii(name).replace(/\s+/g, ' ');
}
