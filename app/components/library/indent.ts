import { spacing } from '@/constants/theme';

/** Deeper levels share the last indent, so that a name always has room. */
const MAX_INDENT_DEPTH = 5;

export function getIndent(depth: number): number {
  return Math.min(depth, MAX_INDENT_DEPTH) * spacing.gutter;
}
