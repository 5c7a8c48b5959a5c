const DEFAULT_MAX_SCALE = 6;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the image's centre from the viewport's centre. */
export type Zoom = {
  scale: number;
  x: number;
  y: number;
};

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Limits the offset so that no edge of the image, fitted to `viewport`, can be dragged inwards. */
export function clampOffset({ scale, x, y }: Zoom, viewport: Size, aspectRatio: number): Zoom {
  'worklet';
  const width = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(0, (width - viewport.width) / 2);
  const maxY = Math.max(0, (width / aspectRatio - viewport.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}

/** A long screenshot fits as a narrow strip, so it may grow to twice the viewport's width. */
export function getMaxScale(viewport: Size, aspectRatio: number): number {
  return Math.max(DEFAULT_MAX_SCALE, (2 * viewport.width) / (viewport.height * aspectRatio) || 0);
}

/** Multiplies the scale by `factor`. The image point at `focus`, relative to the viewport's centre, stays fixed. */
export function scaleAroundFocus(
  zoom: Zoom,
  factor: number,
  focus: { x: number; y: number },
  maxScale: number,
): Zoom {
  'worklet';
  const scale = Math.min(maxScale, Math.max(1, zoom.scale * factor));
  const ratio = scale / zoom.scale;
  return { scale, x: focus.x - (focus.x - zoom.x) * ratio, y: focus.y - (focus.y - zoom.y) * ratio };
}
