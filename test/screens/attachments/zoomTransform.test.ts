import {
  IDENTITY_TRANSFORM,
  scaleImage,
  translateImage,
} from '../../../src/containers/Attachment/zoomTransform';

const viewport = { width: 400, height: 400 };
const SQUARE = { viewport, imageAspectRatio: 1 };
const PANORAMA = { viewport, imageAspectRatio: 4 };

test('zooming keeps the pixel under the fingers in place', () => {
  const focalPoint = { x: 100, y: 250 };

  expect(scaleImage(IDENTITY_TRANSFORM, 2, focalPoint, SQUARE)).toEqual({
    scale: 2,
    x: 100,
    y: -50,
  });
});

test('zooming out ends at the centred, fitted image', () => {
  const zoomed = { scale: 2, x: 100, y: 50 };

  const { scale, x, y } = scaleImage(zoomed, 0.1, { x: 0, y: 0 }, SQUARE);

  expect([scale, Math.hypot(x, y)]).toEqual([1, 0]);
});

test('panning stops at the edge of the image, not of the viewport', () => {
  const zoomed = { scale: 2, x: 0, y: 0 };

  expect(translateImage(zoomed, { x: 999, y: 999 }, PANORAMA)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});
