import type { SlipFonts } from '../font/slipFont';
import type { ShapeElement, SlipElement, TextElement } from '../layout/elements';
import { layoutCutLines, type Page, type PageFormat } from '../layout/pageLayout';
import { layoutSlip } from '../layout/slipLayout';

/** A part of a document and the number of slips that it completes. */
export interface TextChunk {
  text: string;
  slipCount: number;
}

export function escapeMarkup(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

function serializeShape({ pathData, fill, stroke, strokeWidth }: ShapeElement): string {
  const strokeAttributes = stroke ? ` stroke="${stroke}" stroke-width="${strokeWidth}"` : '';
  return `<path d="${pathData}" fill="${fill}"${strokeAttributes}/>`;
}

/** Returns the SVG content of one page. Each slip's group has its typeface as its class. */
export function serializePage(
  page: Page,
  format: PageFormat,
  fonts: SlipFonts,
  serializeText: (element: TextElement) => string,
): string {
  const serializeElements = (elements: SlipElement[]): string =>
    elements
      .map((element) => (element.kind === 'shape' ? serializeShape(element) : serializeText(element)))
      .join('');

  const slipGroups = page.placements.map(({ slip, transform }) => {
    const content = serializeElements(layoutSlip(slip, fonts[slip.typeface]));
    return `<g class="${slip.typeface}" transform="${transform}">${content}</g>`;
  });
  return serializeElements(layoutCutLines(format)) + slipGroups.join('');
}
