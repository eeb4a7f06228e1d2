interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface RecognizedLine {
  text: string;
  frame?: Frame;
}

type FramedLine = Required<RecognizedLine>;

/** Two spaces, so that the numbers of adjacent cells are never read as one. */
export const CELL_SEPARATOR = '  ';

/** Two lines share a row when their centres are closer than this part of the smaller line's height. */
const MAX_CENTER_DISTANCE_RATIO = 0.6;
/** Tilts of up to about 5°, smallest first. */
const SKEW_SLOPES = [0, 0.03, -0.03, 0.06, -0.06, 0.09, -0.09];
/** A number with at most a currency mark, a bracket and a tax mark around it. */
const VALUE_LINE = /^[\s(（*※¥￥\\Y半-]*[\d０-９][\d０-９,.，．\s]*[円軽内外*※)）\s-]*$/;
const IDENTIFIER_LINE = /\d{8}|^0\d/;

function getCenterY({ frame }: FramedLine): number {
  return frame.top + frame.height / 2;
}

function canShareRow(first: FramedLine, second: FramedLine): boolean {
  const minHeight = Math.min(first.frame.height, second.frame.height);
  const overlapX =
    Math.min(first.frame.left + first.frame.width, second.frame.left + second.frame.width) -
    Math.max(first.frame.left, second.frame.left);
  return (
    overlapX < minHeight &&
    Math.abs(getCenterY(first) - getCenterY(second)) < MAX_CENTER_DISTANCE_RATIO * minHeight
  );
}

function joinByFrames(lines: readonly FramedLine[]): string[] {
  const rows: FramedLine[][] = [];
  for (const line of [...lines].sort((upper, lower) => getCenterY(upper) - getCenterY(lower))) {
    const lastRow = rows.at(-1);
    if (lastRow?.every((member) => canShareRow(member, line))) lastRow.push(line);
    else rows.push([line]);
  }
  return rows.map((row) =>
    row
      .sort((left, right) => left.frame.left - right.frame.left)
      .map(({ text }) => text)
      .join(CELL_SEPARATOR),
  );
}

/** The slope that undoes a photo's tilt aligns the most lines, and so gives the fewest rows. */
function joinByDeskewedFrames(lines: readonly FramedLine[]): string[] {
  const rowsBySlope = SKEW_SLOPES.map((slope) =>
    joinByFrames(
      lines.map(({ text, frame }) => ({
        text,
        frame: { ...frame, top: frame.top - slope * (frame.left + frame.width / 2) },
      })),
    ),
  );
  return rowsBySlope.reduce((fewestRows, rows) => (rows.length < fewestRows.length ? rows : fewestRows));
}

/** Pairs each run of values with the labels just before it, which covers both row order and column order. */
function joinByOrder(texts: readonly string[]): string[] {
  const rows: string[] = [];
  let labels: string[] = [];
  let values: string[] = [];

  function flushRun(): void {
    const firstPairedIndex = Math.max(0, labels.length - values.length);
    values.forEach((value, index) => {
      labels[firstPairedIndex + index] = (labels[firstPairedIndex + index] ?? '') + CELL_SEPARATOR + value;
    });
    rows.push(...labels);
    labels = [];
    values = [];
  }

  texts.forEach((text, index) => {
    if (VALUE_LINE.test(text) && !IDENTIFIER_LINE.test(text)) {
      values.push(text);
      return;
    }
    if (values.length > 0) flushRun();
    // A widely spaced label such as 合　計 arrives as one line per character.
    const continuesLabel = labels.length > 0 && text.length === 1 && texts[index - 1].length === 1;
    if (continuesLabel) labels[labels.length - 1] += text;
    else labels.push(text);
  });
  flushRun();
  return rows;
}

/** Rebuilds the printed rows, top to bottom. OCR returns a row's label and its number as separate lines. */
export function joinLinesIntoRows(lines: readonly RecognizedLine[]): string[] {
  return lines.every((line): line is FramedLine => Boolean(line.frame))
    ? joinByDeskewedFrames(lines)
    : joinByOrder(lines.map(({ text }) => text.trim()));
}
