import {SkiaPictureView, type SkPicture} from '@shopify/react-native-skia';
import {memo, useEffect, useMemo, useRef} from 'react';
import {Platform, useWindowDimensions} from 'react-native';
import type {Viewport} from '../../../rules/geometry';
import type {Fonts} from './assets';
import {recordShapes} from './paint';
import {recordScenes, type Photo} from './paintScenes';
import type {CanvasShape, Magnifier} from './shapes';
import {useSteadyViewport} from './useSteadyViewport';

export type Content = {
  /** Keep it the same between renders, or a pan lays everything out for each frame. */
  shapesFor: (viewport: Viewport) => CanvasShape[];
  magnifier?: Magnifier;
};

type Props = Content & Photo & {viewport: Viewport; fonts: Fonts};

/** Skia's view, which repaints only when one of these changes. */
export const Surface = memo(function Painted(props: Props) {
  const {shapesFor, magnifier, fonts, viewport} = props;
  const steady = useSteadyViewport(viewport);
  const drawing = useMemo(
    () => recordShapes(shapesFor(steady), steady, fonts),
    [shapesFor, steady, fonts],
  );
  useEffect(() => () => drawing.picture.dispose(), [drawing]);

  const picture = useMemo(() => {
    const box = {x: 0, y: 0, ...props.viewport.frame};
    const whole = {box, radius: 0, viewport: props.viewport, drawing};
    if (!magnifier) {
      return recordScenes(props, [whole]);
    }
    const close = recordShapes(magnifier.shapes, magnifier.viewport, fonts);
    const radius = magnifier.box.width / 2;
    const both = recordScenes(props, [
      whole,
      {...magnifier, radius, drawing: close},
    ]);
    close.picture.dispose();
    return both;
  }, [props, drawing, magnifier, fonts]);

  const view = useRef<
    SkiaPictureView & {setPicture?: (picture: SkPicture) => void}
  >(null);
  useEffect(() => {
    view.current?.setPicture?.(picture);
    return () => picture.dispose();
  }, [picture]);
  // Resizing makes a new surface and uploads the photo again, so it is
  // as tall as it can ever need to be, and its parent cuts it off.
  const {height} = useWindowDimensions();
  // In browsers a picture given as a prop is drawn twice, and one given by `setPicture` once.
  return (
    <SkiaPictureView
      ref={view}
      picture={Platform.OS === 'web' ? undefined : picture}
      style={{width: viewport.frame.width, height}}
    />
  );
});
