import { slipColors } from '@/constants/colors';

import { escapeMarkup, serializePage, type TextChunk } from './markup';
import { type Outline, toPathData } from '../font/outline';
import type { SlipFonts } from '../font/slipFont';
import { getGlyphOriginX, getTextTransform, type TextElement } from '../layout/elements';
import { UNITS_PER_MM } from '../layout/geometry';
import { getStackedRect, type PageSet } from '../layout/pageLayout';

/** Serializes the pages as one tall SVG, a page per chunk. Each outline is defined once, before its first use. */
export function* serializeSvg(pageSet: PageSet, fonts: SlipFonts): Generator<TextChunk> {
  const outlineIds = new Map<Outline, string>();
  const pendingDefinitions: string[] = [];

  function getOutlineId(outline: Outline): string {
    let id = outlineIds.get(outline);
    if (!id) {
      id = `g${outlineIds.size}`;
      outlineIds.set(outline, id);
      pendingDefinitions.push(`<path id="${id}" d="${toPathData(outline, 0)}"/>`);
    }
    return id;
  }

  function serializeText(element: TextElement): string {
    const label = escapeMarkup(element.glyphs.map(({ glyph }) => glyph.text).join(''));
    const references = element.glyphs.map((positioned) => {
      const { outline } = positioned.glyph;
      return outline
        ? `<use xlink:href="#${getOutlineId(outline)}" x="${getGlyphOriginX(positioned, element.fontSize)}"/>`
        : '';
    });
    return `<g aria-label="${label}" fill="${element.fill}" transform="${getTextTransform(element)}">${references.join('')}</g>`;
  }

  const { format, pages } = pageSet;
  const { width, height } = getStackedRect(pageSet);
  const header =
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
    '<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" ' +
    `width="${width / UNITS_PER_MM}mm" height="${height / UNITS_PER_MM}mm" viewBox="0 0 ${width} ${height}">\n` +
    `<rect width="${width}" height="${height}" fill="${slipColors.paper}"/>\n`;
  yield { text: header, slipCount: 0 };

  for (const [index, page] of pages.entries()) {
    const content = serializePage(page, format, fonts, serializeText);
    const definitions = pendingDefinitions.splice(0).join('');
    yield {
      text: `<defs>${definitions}</defs>\n<g class="page" transform="translate(0 ${index * format.height})">${content}</g>\n`,
      slipCount: page.placements.length,
    };
  }
  yield { text: '</svg>\n', slipCount: 0 };
}
