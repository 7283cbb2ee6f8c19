const MAX_SCALE = 8;

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** A scale about the viewport's centre, followed by a translation. */
export type ZoomTransform = Record<'scale' | 'x' | 'y', number>;

export interface ZoomLayout {
  viewport: Size;
  /** Width divided by height. */
  imageAspectRatio: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, overflow: number): number {
  'worklet';
  const limit = Math.max(0, overflow / 2);
  return Math.min(Math.max(offset, -limit), limit);
}

/** Moves the image, but never leaves a gap at an edge that it could cover. */
export function translateImage(
  { scale, x, y }: ZoomTransform,
  delta: Point,
  { viewport, imageAspectRatio }: ZoomLayout,
): ZoomTransform {
  'worklet';
  const width = Math.min(viewport.width, viewport.height * imageAspectRatio);
  const height = width / imageAspectRatio;
  return {
    scale,
    x: clampOffset(x + delta.x, width * scale - viewport.width),
    y: clampOffset(y + delta.y, height * scale - viewport.height),
  };
}

/** Scales by `factor` and keeps the pixel under `focalPoint` where it is. */
export function scaleImage(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const delta = {
    x: (layout.viewport.width / 2 + transform.x - focalPoint.x) * growth,
    y: (layout.viewport.height / 2 + transform.y - focalPoint.y) * growth,
  };
  return translateImage({ ...transform, scale }, delta, layout);
}
