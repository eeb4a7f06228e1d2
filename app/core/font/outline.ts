import type { PathCommand } from 'opentype.js';

/**
 * A glyph outline in font units, y up. `relativePath` holds only relative SVG commands and follows a move to
 * (`startX`, `startY`), so positioning a glyph takes one string concatenation.
 */
export interface Outline {
  startX: number;
  startY: number;
  relativePath: string;
}

/** The commands of one font glyph and its horizontal offset in a cluster. */
export interface OutlinePart {
  commands: readonly PathCommand[];
  offsetX: number;
}

/** Converts TrueType commands, which contain no cubic curves. */
export function createOutline(parts: readonly OutlinePart[]): Outline | null {
  const segments: string[] = [];
  let start: { startX: number; startY: number } | null = null;
  let penX = 0;
  let penY = 0;

  for (const { commands, offsetX } of parts) {
    for (const command of commands) {
      // A fill closes each contour implicitly, and omitting `z` keeps the pen at the last point.
      if (command.type === 'Z') continue;
      const deltaX = command.x + offsetX - penX;
      const deltaY = command.y - penY;
      if (!start) {
        start = { startX: deltaX, startY: deltaY };
      } else if (command.type === 'Q') {
        segments.push(`q${command.x1 + offsetX - penX} ${command.y1 - penY} ${deltaX} ${deltaY}`);
      } else if (command.type === 'M') {
        segments.push(`m${deltaX} ${deltaY}`);
      } else if (deltaX !== 0 || deltaY !== 0) {
        segments.push(`l${deltaX} ${deltaY}`);
      }
      penX += deltaX;
      penY += deltaY;
    }
  }
  return start && { ...start, relativePath: segments.join('') };
}

/** Returns SVG path data in font units with the glyph origin at (`originX`, 0). */
export function toPathData({ startX, startY, relativePath }: Outline, originX: number): string {
  return `M${originX + startX} ${startY}${relativePath}`;
}
