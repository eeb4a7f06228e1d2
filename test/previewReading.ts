import { screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { loadSlipFonts } from '../dev/nodeFonts';

const fonts = loadSlipFonts();

/** Rebuilds slip elements from the paths that the Editor's preview draws, recognizing the outlines of `alphabet`. */
export function readPreviewElements(alphabet = '¥0123456789-', typeface = 'mincho') {
  const knownGlyphs = fonts[typeface].shapeText(alphabet).filter(({ outline }) => outline);
  const preview = screen.getByLabelText(/^Slip preview/, { includeHiddenElements: true });

  return within(preview)
    .UNSAFE_getAllByType(Path)
    .map(({ props: { testID: key, d: pathData, transform } }) => {
      if (!transform) return { kind: 'shape', key, pathData };
      const scale = parseFloat(transform.slice('matrix('.length));
      const glyphs = pathData.split('M').flatMap((glyphPath) => {
        const glyph = knownGlyphs.find(({ outline }) => glyphPath.endsWith(outline.relativePath));
        return glyph ? [{ glyph, x: (parseFloat(glyphPath) - glyph.outline.startX) * scale }] : [];
      });
      return { kind: 'text', key, fontSize: scale * 1000, baselineY: 0, glyphs };
    });
}
