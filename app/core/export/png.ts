import { buf as computeCrc32 } from 'crc-32';

import { concatenateBytes } from './bytes';
import type { Size } from '../layout/elements';
import { UNITS_PER_INCH } from '../layout/geometry';

const MAX_PNG_DPI = 300;
export const MIN_PNG_DPI = 150;
/** iOS captures a blank image near 8,200 px. */
const MAX_PNG_SIDE_PX = 8000;

const SIGNATURE_LENGTH = 8;
/** The length, type and CRC fields of a chunk. */
const CHUNK_OVERHEAD = 12;
const DENSITY_CHUNK_TYPE = 0x70485973; // "pHYs"
const DENSITY_DATA_LENGTH = 9;
const DENSITY_UNIT_METRE = 1;
const METRES_PER_INCH = 0.0254;

/** Returns the highest resolution at which an image of `size` can be captured. */
export function getPngDpi({ width, height }: Size): number {
  return Math.min(MAX_PNG_DPI, Math.floor((MAX_PNG_SIDE_PX * UNITS_PER_INCH) / Math.max(width, height)));
}

export function getPngPixelSize(size: Size): Size {
  const pixelsPerUnit = getPngDpi(size) / UNITS_PER_INCH;
  return { width: Math.round(size.width * pixelsPerUnit), height: Math.round(size.height * pixelsPerUnit) };
}

function createDensityChunk(dpi: number): Uint8Array {
  const chunk = new Uint8Array(CHUNK_OVERHEAD + DENSITY_DATA_LENGTH);
  const view = new DataView(chunk.buffer);
  const pixelsPerMetre = Math.round(dpi / METRES_PER_INCH);
  view.setUint32(0, DENSITY_DATA_LENGTH);
  view.setUint32(4, DENSITY_CHUNK_TYPE);
  view.setUint32(8, pixelsPerMetre);
  view.setUint32(12, pixelsPerMetre);
  view.setUint8(16, DENSITY_UNIT_METRE);
  view.setInt32(17, computeCrc32(chunk.subarray(4, 17)));
  return chunk;
}

/**
 * Returns `png` with `dpi` as its resolution. A view capture records the screen's density or
 * none, and the image would then print at the wrong size.
 */
export function setPngDpi(png: Uint8Array, dpi: number): Uint8Array {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const chunks: Uint8Array[] = [];
  let offset = SIGNATURE_LENGTH;
  while (offset < png.length) {
    const endOffset = offset + CHUNK_OVERHEAD + view.getUint32(offset);
    if (view.getUint32(offset + 4) !== DENSITY_CHUNK_TYPE) chunks.push(png.subarray(offset, endOffset));
    offset = endOffset;
  }
  const [headerChunk, ...remainingChunks] = chunks;
  return concatenateBytes([
    png.subarray(0, SIGNATURE_LENGTH),
    headerChunk,
    createDensityChunk(dpi),
    ...remainingChunks,
  ]);
}
