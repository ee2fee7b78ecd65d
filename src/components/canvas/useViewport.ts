import isEqual from 'fast-deep-equal';
import {useMemo, useState} from 'react';
import {
  confined,
  panned,
  showing,
  wholePhoto,
  zoomed,
} from '../../../rules/geometry';
import type {Box, Point, Size, Viewport} from '../../../rules/geometry';

export type ViewportControls = {
  /** Null until the canvas has been laid out. */
  viewport: Viewport | null;
  setFrame: (frame: Size) => void;
  pan: (dx: number, dy: number) => void;
  zoom: (factor: number, focus: Point<'view'>) => void;
  /** Frames a part of the photo, or all of it. */
  show: (part: Box | null) => void;
};

type Aim = {part: Box | null} | Pick<Viewport, 'centre' | 'scale'>;

function aimed(aim: Aim, photo: Size, frame: Size, padding: number): Viewport {
  if ('centre' in aim) {
    return confined({...aim, frame}, photo);
  }
  return aim.part
    ? confined(showing(aim.part, frame, padding), photo)
    : wholePhoto(photo, frame);
}

/** Zoom and pan over a photo. Each new `focus` is framed, until the user moves on. */
export function useViewport(
  {width, height}: Size,
  focus: Box | null = null,
  /** Room around a framed part, for labels and buttons. */
  padding = 52,
): ViewportControls {
  const [frame, setFrame] = useState<Size | null>(null);
  const [aim, setAim] = useState<Aim>({part: focus});
  const [lastFocus, setLastFocus] = useState(focus);
  if (!isEqual(focus, lastFocus)) {
    setLastFocus(focus);
    setAim({part: focus});
  }
  const photo = useMemo(() => ({width, height}), [width, height]);
  const move = (change: (from: Viewport) => Viewport) =>
    setAim(last => (frame ? change(aimed(last, photo, frame, padding)) : last));
  return {
    viewport: useMemo(
      () => frame && aimed(aim, photo, frame, padding),
      [aim, photo, frame, padding],
    ),
    setFrame,
    pan: (dx, dy) => move(from => panned(from, dx, dy)),
    zoom: (factor, at) => move(from => zoomed(from, factor, at, photo)),
    show: part => setAim({part}),
  };
}
