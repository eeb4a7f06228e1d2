/** The form's blue and the entries' black are below this in the green channel. Tints and cut lines are above it. */
const INK_THRESHOLD = 170;

/** Renderers differ in how dark they draw a hairline, so a dark pixel may match a faint one. */
const DARK_THRESHOLD = 100;
const FAINT_THRESHOLD = 215;

export function isInk({ width, data }, x, y, threshold = INK_THRESHOLD) {
  return data[4 * (y * width + x) + 1] < threshold;
}

function createRange(start, end) {
  return Array.from({ length: end - start }, (_, index) => start + index);
}

/** Returns the `[start, end]` of each run of indexes that have ink, bridging gaps of up to `maxGap`. */
function findInkRuns(indexes, hasInk, maxGap = 0) {
  const runs = [];
  for (const index of indexes.filter(hasInk)) {
    if (runs.length > 0 && index - runs.at(-1)[1] <= maxGap) runs.at(-1)[1] = index + 1;
    else runs.push([index, index + 1]);
  }
  return runs;
}

/** Returns the bounds of each slip's printed content, left to right, then down. */
export function findSlipBounds(bitmap, pixelsPerMm) {
  const xs = createRange(0, bitmap.width);
  const maxGap = 4 * pixelsPerMm;
  const bands = findInkRuns(
    createRange(0, bitmap.height),
    (y) => xs.some((x) => isInk(bitmap, x, y)),
    maxGap,
  );
  return bands.flatMap(([top, bottom]) => {
    const ys = createRange(top, bottom);
    return findInkRuns(xs, (x) => ys.some((y) => isInk(bitmap, x, y)), maxGap).map(([left, right]) => ({
      left,
      top,
      right,
      bottom,
    }));
  });
}

/** Measures, between the centres of their rules, the `boxCount` squares at the top right of the first slip. */
export function measureStampBoxes(bitmap, pixelsPerMm, boxCount) {
  const [{ left, top, right, bottom }] = findSlipBounds(bitmap, pixelsPerMm);
  const getCenter = ([start, end]) => (start + end) / 2;
  const probeY = Math.round(top + 0.145 * (bottom - top));
  const verticalRules = findInkRuns(createRange(left, right), (x) => isInk(bitmap, x, probeY)).slice(
    -boxCount - 1,
  );

  return verticalRules.slice(1).map((rightRule, index) => {
    const leftRule = verticalRules[index];
    const xs = createRange(leftRule[1] + 1, rightRule[0] - 1);
    const horizontalRules = findInkRuns(createRange(top, bottom), (y) =>
      xs.every((x) => isInk(bitmap, x, y)),
    );
    const [, topRule, bottomRule] = horizontalRules;
    return {
      widthMm: (getCenter(rightRule) - getCenter(leftRule)) / pixelsPerMm,
      heightMm: (getCenter(bottomRule) - getCenter(topRule)) / pixelsPerMm,
      hasInk: createRange(topRule[1] + 1, bottomRule[0] - 1).some((y) => xs.some((x) => isInk(bitmap, x, y))),
    };
  });
}

/** Counts the dark pixels of `source` that have no ink within two pixels in `target`. */
export function countUnmatchedPixels(source, target) {
  const offsets = createRange(-2, 3);
  let count = 0;
  for (let y = 2; y < Math.min(source.height, target.height) - 2; y++) {
    for (let x = 2; x < Math.min(source.width, target.width) - 2; x++) {
      const isDark = isInk(source, x, y, DARK_THRESHOLD);
      if (
        isDark &&
        !offsets.some((dy) => offsets.some((dx) => isInk(target, x + dx, y + dy, FAINT_THRESHOLD)))
      )
        count++;
    }
  }
  return count;
}
