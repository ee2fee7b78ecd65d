import glyphs from '@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json';
import {
  ClipOp,
  PaintStyle,
  PathVerb,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import type {SkCanvas, SkImage, SkPicture} from '@shopify/react-native-skia';
import {labelSizes} from '../../../rules/geometry';
import type {Box, Size, Viewport} from '../../../rules/geometry';
import {photoColors} from '../../theme/lines';
import {centreOf} from '../lineShapes';
import {iconSize} from './assets';
import type {Fonts} from './assets';
import {paintPhoto} from './paintPhoto';
import type {CanvasShape} from './shapes';

/** One view of the photo with what is drawn on it. */
export type Scene = {viewport: Viewport; shapes: CanvasShape[]};
/** A second view, shown in a circle. */
export type Magnifier = Scene & {box: Box};

export type Painting = Scene & {
  image: SkImage;
  size: Size;
  fonts: Fonts;
  contrast: boolean;
  magnifier?: Magnifier;
};

const fill = Skia.Paint();
const stroke = Skia.Paint();
stroke.setStyle(PaintStyle.Stroke);
stroke.setStrokeCap(StrokeCap.Round);
stroke.setStrokeJoin(StrokeJoin.Round);

function inColor(color: string, paint = fill) {
  paint.setColor(Skia.Color(color));
  return paint;
}

const rounded = (rect: Box, radius: number) => ({rect, rx: radius, ry: radius});

function paintShape(canvas: SkCanvas, shape: CanvasShape, fonts: Fonts) {
  switch (shape.kind) {
    case 'stroke': {
      const path = Skia.Path.MakeFromCmds(
        shape.runs.flatMap(run =>
          run.map(({x, y}, index) => [
            index ? PathVerb.Line : PathVerb.Move,
            x,
            y,
          ]),
        ),
      );
      if (path) {
        stroke.setStrokeWidth(shape.width);
        canvas.drawPath(path, inColor(shape.color, stroke));
        path.dispose();
      }
      return;
    }
    case 'disc': {
      const {at, radius, color} = shape;
      return canvas.drawCircle(at.x, at.y, radius, inColor(color));
    }
    case 'ring':
      stroke.setStrokeWidth(shape.width);
      return canvas.drawCircle(
        shape.at.x,
        shape.at.y,
        shape.radius,
        inColor(shape.color, stroke),
      );
    case 'plate': {
      const {box, text} = shape;
      const centre = centreOf(box);
      const width = fonts.text.getTextWidth(text);
      canvas.drawRRect(rounded(box, 6), inColor(shape.color));
      canvas.save();
      canvas.translate(centre.x, centre.y + 0.355 * labelSizes.font);
      canvas.scale(Math.min(1, (box.width - 4) / width), 1);
      canvas.drawText(
        text,
        -width / 2,
        0,
        inColor(shape.textColor),
        fonts.text,
      );
      return canvas.restore();
    }
    case 'icon':
      return canvas.drawText(
        String.fromCodePoint(glyphs[shape.name]),
        shape.at.x - iconSize / 2,
        shape.at.y + iconSize / 2,
        inColor(photoColors.light),
        fonts.icons,
      );
  }
}

/** The caller disposes of the picture. */
export function record(painting: Painting): SkPicture {
  const {image, size, fonts, contrast, magnifier, viewport} = painting;
  const recorder = Skia.PictureRecorder();
  const frame = {x: 0, y: 0, ...viewport.frame};
  const canvas = recorder.beginRecording(frame);

  function paintScene(scene: Scene, box: Box, radius: number) {
    canvas.save();
    canvas.clipRRect(rounded(box, radius), ClipOp.Intersect, true);
    canvas.drawPaint(inColor(photoColors.ground));
    canvas.translate(box.x, box.y);
    paintPhoto(canvas, image, size, scene.viewport, contrast);
    scene.shapes.forEach(shape => paintShape(canvas, shape, fonts));
    canvas.restore();
  }

  paintScene(painting, frame, 0);
  if (magnifier) {
    paintScene(magnifier, magnifier.box, magnifier.box.width / 2);
  }
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
