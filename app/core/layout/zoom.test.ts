import { getVisibleRect, INITIAL_ZOOM, panBy, zoomTo } from './zoom';

const bounds = { viewport: { width: 400, height: 200 }, fittedSize: { width: 400, height: 200 } };

describe('zoom', () => {
  it('keeps the content under the focal point fixed', () => {
    const zoom = zoomTo(INITIAL_ZOOM, 2, 400, 200, bounds);

    expect(getVisibleRect(zoom, { width: 1800, height: 900 }, bounds)).toEqual({
      x: 900,
      y: 450,
      width: 900,
      height: 450,
    });
  });

  it.each([
    [0.2, 1],
    [50, 8],
  ])('clamps a scale of %d to %d', (requestedScale, expectedScale) => {
    expect(zoomTo(INITIAL_ZOOM, requestedScale, 200, 100, bounds).scale).toBe(expectedScale);
  });

  it('stops a pan at the edge of the content', () => {
    expect(panBy({ ...INITIAL_ZOOM, scale: 2 }, 999, -999, bounds)).toEqual({
      scale: 2,
      offsetX: 200,
      offsetY: -100,
    });
  });
});
