import { useSlipFonts } from '@/providers/DataContext';
import { useMessages } from '@/providers/EnvironmentContext';
import type { Typeface } from '@/schemas/slipSchema';

/** Returns a message that names the characters of `text` that `typeface` cannot print, if any. */
export function useGlyphWarning(text: string, typeface: Typeface): string | undefined {
  const { field } = useMessages();
  const characters = useSlipFonts()[typeface].findUnsupportedCharacters(text);
  return characters.length > 0 ? field.unsupportedCharacters(characters.join(' ')) : undefined;
}
