import { UI_FONT_FAMILY } from '@/constants/theme';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_500Medium } from '@expo-google-fonts/noto-sans-jp/500Medium';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { Asset } from 'expo-asset';

/** Noto Sans JP stands in for the phone's Japanese system face. A later face wins where both have a glyph. */
const FONT_FACES: [weight: string, assetModule: number][] = [
  ['400', NotoSansJP_400Regular],
  ['500', NotoSansJP_500Medium],
  ['600', NotoSansJP_700Bold],
  ['700', NotoSansJP_700Bold],
  ['400', Outfit_400Regular],
  ['500', Outfit_500Medium],
  ['600', Outfit_600SemiBold],
  ['700', Outfit_700Bold],
];

/** As on a phone: no focus ring inside a field, no scroll bars, and a multiline input that grows. */
const PAGE_STYLESHEET = 'input,textarea{outline:none}textarea{field-sizing:content}*{scrollbar-width:none}';

export async function setUpPage(): Promise<void> {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_STYLESHEET }));
  const faces = FONT_FACES.map(
    ([weight, assetModule]) =>
      new FontFace(UI_FONT_FAMILY, `url("${Asset.fromModule(assetModule).uri}")`, { weight }),
  );
  for (const face of await Promise.all(faces.map((unloadedFace) => unloadedFace.load())))
    document.fonts.add(face);
}
