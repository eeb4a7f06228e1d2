import type { Rect, Size } from './elements';

const MAX_ZOOM_SCALE = 8;

/** Scales the fitted content about the viewport's centre, then offsets it in points. */
export interface Zoom {
  scale: number;
  offsetX: number;
  offsetY: number;
}

export interface ZoomBounds {
  viewport: Size;
  /** The content's size in points at scale 1. */
  fittedSize: Size;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, offsetX: 0, offsetY: 0 };

export function fitSize(content: Size, container: Size): Size {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Moves the content by a distance in points, stopping where its edge meets the viewport's. */
export function panBy(
  zoom: Zoom,
  deltaX: number,
  deltaY: number,
  { viewport, fittedSize }: ZoomBounds,
): Zoom {
  'worklet';
  const maxOffsetX = Math.max(0, (fittedSize.width * zoom.scale - viewport.width) / 2);
  const maxOffsetY = Math.max(0, (fittedSize.height * zoom.scale - viewport.height) / 2);
  return {
    scale: zoom.scale,
    offsetX: Math.min(maxOffsetX, Math.max(-maxOffsetX, zoom.offsetX + deltaX)),
    offsetY: Math.min(maxOffsetY, Math.max(-maxOffsetY, zoom.offsetY + deltaY)),
  };
}

/** Changes the scale while the content under the focal point, in viewport coordinates, stays there. */
export function zoomTo(
  zoom: Zoom,
  requestedScale: number,
  focalX: number,
  focalY: number,
  bounds: ZoomBounds,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_ZOOM_SCALE, Math.max(1, requestedScale));
  const growth = scale / zoom.scale - 1;
  const deltaX = (zoom.offsetX + bounds.viewport.width / 2 - focalX) * growth;
  const deltaY = (zoom.offsetY + bounds.viewport.height / 2 - focalY) * growth;
  return panBy({ ...zoom, scale }, deltaX, deltaY, bounds);
}

/** Returns the viewport's region in the units of `content`. */
export function getVisibleRect(zoom: Zoom, content: Size, { viewport, fittedSize }: ZoomBounds): Rect {
  const unitsPerPoint = content.width / (fittedSize.width * zoom.scale);
  return {
    x: content.width / 2 - (viewport.width / 2 + zoom.offsetX) * unitsPerPoint,
    y: content.height / 2 - (viewport.height / 2 + zoom.offsetY) * unitsPerPoint,
    width: viewport.width * unitsPerPoint,
    height: viewport.height * unitsPerPoint,
  };
}
