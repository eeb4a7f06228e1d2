import { getTextPathData } from '@/core/layout/elements';

export function getElementText(element) {
  return element.glyphs.map(({ glyph }) => glyph.text).join('');
}

/** Returns the text lines whose keys are `key` or `key.<lineIndex>`. */
export function findTextLines(elements, key) {
  return elements.filter((element) => element.kind === 'text' && element.key.replace(/\.\d+$/, '') === key);
}

export function readTextLines(elements, key) {
  return findTextLines(elements, key).map(getElementText);
}

/** Returns the `[x1, y1, x2, y2]` of each straight rule of a shape. */
export function readRules(elements, key) {
  const pathData = elements.find((element) => element.key === key)?.pathData ?? '';
  return [...pathData.matchAll(/M([\d.]+) ([\d.]+)L([\d.]+) ([\d.]+)/g)].map((match) =>
    match.slice(1).map(Number),
  );
}

/** Returns the x of the grid's left edge and of each rule right of it. */
export function readDigitBoundaries(elements) {
  const ruleXs = [
    ...readRules(elements, 'digits.thinRules'),
    ...readRules(elements, 'digits.thickRules'),
  ].map(([x]) => x);
  return [1210, ...ruleXs.sort((left, right) => left - right)];
}

/** Reads an amount by where its outlines lie: left of the grid, each box, then right of the grid, joined by `|`. */
export function readDigitBoxes(elements, key) {
  const [element] = findTextLines(elements, key);
  const boundaries = [1170, ...readDigitBoundaries(elements), 1750];
  const characters = element.glyphs.map((positioned) => ({
    text: positioned.glyph.text,
    ...measureOutlines({ ...element, glyphs: [positioned] }),
  }));
  return boundaries
    .slice(1)
    .map(
      (rightX, index) =>
        characters
          .filter(({ left, right }) => left > boundaries[index] && right < rightX)
          .map(({ text }) => text)
          .join('') || ' ',
    )
    .join('|');
}

/** Returns the bounds, in slip units, of the on-curve points of a text line. */
export function measureOutlines(element) {
  const scale = element.fontSize / 1000;
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  let x = 0;
  let y = 0;
  for (const [, command, parameters] of getTextPathData(element).matchAll(/([Mmlq])([^Mmlq]+)/g)) {
    const [endX, endY] = parameters.split(' ').slice(-2).map(Number);
    x = command === 'M' ? endX : x + endX;
    y = command === 'M' ? endY : y + endY;
    bounds.left = Math.min(bounds.left, x * scale);
    bounds.right = Math.max(bounds.right, x * scale);
    bounds.top = Math.min(bounds.top, element.baselineY - y * scale);
    bounds.bottom = Math.max(bounds.bottom, element.baselineY - y * scale);
  }
  return bounds;
}
