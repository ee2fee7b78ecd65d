import isEqual from 'fast-deep-equal';
import {useEffect, useState} from 'react';
import {distance, fromView, point, toView} from '../../../rules/geometry';
import type {Viewport} from '../../../rules/geometry';
import {overscan} from '../lineShapes';

/** How long the photo must lie still, in milliseconds. */
const REST = 300;

function isNear(from: Viewport, to: Viewport) {
  const {width, height} = to.frame;
  return (
    isEqual(from.frame, to.frame) &&
    [point<'view'>(0, 0), point<'view'>(width, height)].every(
      corner => distance(corner, toView(to, fromView(from, corner))) < overscan,
    )
  );
}

/**
 * Follows a moving viewport in steps, and catches up once it rests. Between
 * steps a drawing is slid along, which is cheap and keeps labels from jumping.
 */
export function useSteadyViewport(viewport: Viewport) {
  const [last, setLast] = useState(viewport);
  const steady = isNear(last, viewport) ? last : viewport;
  if (steady !== last) {
    setLast(steady);
  }
  useEffect(() => {
    if (!isEqual(steady, viewport)) {
      const resting = setTimeout(() => setLast(viewport), REST);
      return () => clearTimeout(resting);
    }
  }, [steady, viewport]);
  return steady;
}
