import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSerifJP_400Regular } from '@expo-google-fonts/noto-serif-jp/400Regular';
import { Asset } from 'expo-asset';

import type { Typeface } from '@/schemas/slipSchema';

const FONT_MODULES: Record<Typeface, number> = {
  mincho: NotoSerifJP_400Regular,
  gothic: NotoSansJP_400Regular,
};

export function getSlipFontAsset(typeface: Typeface): Asset {
  return Asset.fromModule(FONT_MODULES[typeface]);
}
