import {ClipOp, Skia} from '@shopify/react-native-skia';
import type {SkCanvas, SkImage} from '@shopify/react-native-skia';
import {PixelRatio} from 'react-native';
import {fromView, point, toView} from '../../../rules/geometry';
import type {Box, Size, Viewport} from '../../../rules/geometry';
import {photoColors} from '../../theme/lines';
import {recorded, rounded, type Drawing} from './paint';
import {paintPhoto} from './paintPhoto';

export type Photo = Size & {image: SkImage; contrast: boolean};

/** One view of the photo, in its part of the canvas. */
type Scene = {box: Box; radius: number; viewport: Viewport; drawing: Drawing};

/** Moves a drawing that was made for a nearby viewport to where the photo is now. */
function paintDrawing(canvas: SkCanvas, drawing: Drawing, viewport: Viewport) {
  const {x, y} = toView(viewport, fromView(drawing.viewport, point(0, 0)));
  const zoom = viewport.scale / drawing.viewport.scale;
  // Skia reuses a path's pixels only when it moves by whole ones.
  canvas.translate(
    PixelRatio.roundToNearestPixel(x),
    PixelRatio.roundToNearestPixel(y),
  );
  canvas.scale(zoom, zoom);
  canvas.drawPicture(drawing.picture);
}

/** The first scene fills the canvas. The caller disposes of the picture. */
export const recordScenes = (photo: Photo, scenes: [Scene, ...Scene[]]) =>
  recorded(scenes[0].box, canvas => {
    for (const {box, radius, viewport, drawing} of scenes) {
      canvas.save();
      canvas.clipRRect(rounded(box, radius), ClipOp.Intersect, true);
      canvas.drawColor(Skia.Color(photoColors.ground));
      canvas.translate(box.x, box.y);
      paintPhoto(canvas, photo.image, photo, viewport, photo.contrast);
      paintDrawing(canvas, drawing, viewport);
      canvas.restore();
    }
  });
