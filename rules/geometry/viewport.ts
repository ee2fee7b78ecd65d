import {clamp, point} from './point';
import type {Box, Point, Size} from './point';

/**
 * What a frame shows of a photo: the pixel at its centre, and screen points per
 * pixel. It stays right when the frame changes size.
 */
export type Viewport = {centre: Point<'pixel'>; scale: number; frame: Size};

/** The deepest zoom, as a multiple of the whole photo. */
const maxZoom = 16;

export const toView = (
  {centre, scale, frame}: Viewport,
  {x, y}: Point<'pixel'>,
) =>
  point<'view'>(
    (x - centre.x) * scale + frame.width / 2,
    (y - centre.y) * scale + frame.height / 2,
  );

export const fromView = (
  {centre, scale, frame}: Viewport,
  {x, y}: Point<'view'>,
) =>
  point<'pixel'>(
    (x - frame.width / 2) / scale + centre.x,
    (y - frame.height / 2) / scale + centre.y,
  );

/** Fills the frame with a part of the photo, leaving `padding` screen points around it. */
export const showing = (box: Box, frame: Size, padding = 0): Viewport => ({
  centre: point(box.x + box.width / 2, box.y + box.height / 2),
  scale: Math.min(
    Math.max(1, frame.width - 2 * padding) / box.width,
    Math.max(1, frame.height - 2 * padding) / box.height,
  ),
  frame,
});

export const wholePhoto = ({width, height}: Size, frame: Size) =>
  showing({x: 0, y: 0, width, height}, frame);

export function boundsOf(points: Point<'pixel'>[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const {x, y} of points) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  return {x: left, y: top, width: right - left, height: bottom - top};
}

function allowedScale(scale: number, photo: Size, frame: Size): number {
  const whole = wholePhoto(photo, frame).scale;
  return clamp(scale, whole, whole * maxZoom);
}

/** Keeps the zoom within its limits and the photo in the frame. */
export function confined(viewport: Viewport, photo: Size): Viewport {
  const {centre, frame} = viewport;
  const scale = allowedScale(viewport.scale, photo, frame);
  const within = (value: number, side: keyof Size) => {
    const half = Math.min(frame[side] / scale, photo[side]) / 2;
    return clamp(value, half, photo[side] - half);
  };
  return {
    centre: point(within(centre.x, 'width'), within(centre.y, 'height')),
    scale,
    frame,
  };
}

export const panned = (viewport: Viewport, dx: number, dy: number) => ({
  ...viewport,
  centre: point<'pixel'>(
    viewport.centre.x - dx / viewport.scale,
    viewport.centre.y - dy / viewport.scale,
  ),
});

/** Zooms while the pixel under `focus` stays there. */
export function zoomed(
  viewport: Viewport,
  factor: number,
  focus: Point<'view'>,
  photo: Size,
): Viewport {
  const scale = allowedScale(viewport.scale * factor, photo, viewport.frame);
  const scaled = {...viewport, scale};
  const drifted = toView(scaled, fromView(viewport, focus));
  return panned(scaled, focus.x - drifted.x, focus.y - drifted.y);
}
