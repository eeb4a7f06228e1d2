import { getCropRect, getRecognitionSize } from './crop';

const viewfinder = { viewSize: { width: 300, height: 500 }, guideSize: { width: 260, height: 460 } };

describe('getCropRect', () => {
  it.each([
    ['portrait', { width: 3000, height: 4000 }, { x: 460, y: 160, width: 2080, height: 3680 }],
    ['narrow portrait', { width: 1500, height: 4000 }, { x: 100, y: 850, width: 1300, height: 2300 }],
    ['landscape', { width: 4000, height: 3000 }, { x: 160, y: 460, width: 3680, height: 2080 }],
  ])('maps the guide frame onto a %s photo', (_orientation, photoSize, expectedRect) => {
    expect(getCropRect(photoSize, viewfinder)).toEqual(expectedRect);
  });
});

describe('getRecognitionSize', () => {
  it('scales a large crop down to 2,048 px', () => {
    expect(getRecognitionSize({ width: 2048, height: 4096 })).toEqual({ width: 1024, height: 2048 });
  });

  it('never enlarges a crop', () => {
    expect(getRecognitionSize({ width: 600, height: 900 })).toEqual({ width: 600, height: 900 });
  });
});
