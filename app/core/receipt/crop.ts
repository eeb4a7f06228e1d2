import type { Rect, Size } from '../layout/elements';

/** Leaves each character of a long receipt about 24 px tall, past which ML Kit gains no accuracy. */
const MAX_RECOGNITION_SIDE_PX = 2048;

/** The camera view, and the guide frame centred in it, in points. */
export interface Viewfinder {
  viewSize: Size;
  guideSize: Size;
}

function transposeSize({ width, height }: Size): Size {
  return { width: height, height: width };
}

/** Returns the guide frame in the pixels of an upright photo, of which the view shows an aspect-fill crop. */
export function getCropRect(photoSize: Size, { viewSize, guideSize }: Viewfinder): Rect {
  // The UI is locked to portrait, so a landscape photo means that the phone was held sideways.
  const isSideways = photoSize.width > photoSize.height;
  const view = isSideways ? transposeSize(viewSize) : viewSize;
  const guide = isSideways ? transposeSize(guideSize) : guideSize;
  const pixelsPerPoint = Math.min(photoSize.width / view.width, photoSize.height / view.height);
  const width = Math.floor(guide.width * pixelsPerPoint);
  const height = Math.floor(guide.height * pixelsPerPoint);
  return {
    x: Math.floor((photoSize.width - width) / 2),
    y: Math.floor((photoSize.height - height) / 2),
    width,
    height,
  };
}

export function getRecognitionSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_RECOGNITION_SIDE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
