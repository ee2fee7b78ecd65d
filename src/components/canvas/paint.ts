import glyphs from '@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json';
import {
  PaintStyle,
  PathVerb,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import type {
  SkCanvas,
  SkPaint,
  SkPath,
  SkPicture,
} from '@shopify/react-native-skia';
import {centreOf, labelSizes} from '../../../rules/geometry';
import type {Box, Viewport} from '../../../rules/geometry';
import {photoColors} from '../../theme/lines';
import {overscan} from '../lineShapes';
import {iconSize} from './assets';
import type {Fonts} from './assets';
import type {CanvasShape} from './shapes';

/** Shapes, recorded as they lie in one viewport. */
export type Drawing = {picture: SkPicture; viewport: Viewport};

/** A pen of this width, or a fill without one. */
function newPaint(color: string, width: number) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (width > 0) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(width);
    // Rounding is costly, and shows only on a wide stroke.
    paint.setStrokeCap(width > 5 ? StrokeCap.Round : StrokeCap.Square);
    paint.setStrokeJoin(width > 5 ? StrokeJoin.Round : StrokeJoin.Bevel);
  }
  return paint;
}

// Setting up a paint for each shape would take much of a frame. Rounded widths keep them few.
const paints = new Map<string, SkPaint[]>();
const STEPS_PER_POINT = 4;

function inColor(color: string, width = 0) {
  if (!paints.has(color)) {
    paints.set(color, []);
  }
  const steps = Math.round(width * STEPS_PER_POINT);
  return (paints.get(color)![steps] ??= newPaint(
    color,
    steps / STEPS_PER_POINT,
  ));
}

const pen = ({color, width}: {color: string; width: number}) =>
  inColor(color, width);

type Stroke = CanvasShape & {kind: 'stroke'};

// A stroke and its casing share their runs, and so one path. Each picture empties this.
const paths = new Map<Stroke['runs'], SkPath | null>();

function pathOf(runs: Stroke['runs']) {
  const commands: number[][] = [];
  for (const run of runs) {
    run.forEach(({x, y}, index) =>
      commands.push([index ? PathVerb.Line : PathVerb.Move, x, y]),
    );
  }
  return Skia.Path.MakeFromCmds(commands);
}

function paintStroke(canvas: SkCanvas, shape: Stroke) {
  const path = paths.get(shape.runs) ?? pathOf(shape.runs);
  paths.set(shape.runs, path);
  if (path) {
    canvas.drawPath(path, pen(shape));
  }
}

export const rounded = (rect: Box, radius: number) => ({
  rect,
  rx: radius,
  ry: radius,
});

const textWidths = new Map<string, number>();

function textWidth(text: string, fonts: Fonts) {
  const width = textWidths.get(text) ?? fonts.text.getTextWidth(text);
  textWidths.set(text, width);
  return width;
}

function paintShape(canvas: SkCanvas, shape: CanvasShape, fonts: Fonts) {
  switch (shape.kind) {
    case 'stroke':
      return paintStroke(canvas, shape);
    case 'disc': {
      const {at, radius, color} = shape;
      return canvas.drawCircle(at.x, at.y, radius, inColor(color));
    }
    case 'ring':
      return canvas.drawCircle(
        shape.at.x,
        shape.at.y,
        shape.radius,
        pen(shape),
      );
    case 'plate': {
      const {box, text} = shape;
      canvas.drawRRect(rounded(box, 6), inColor(shape.color));
      if (text === '') {
        return;
      }
      const centre = centreOf(box);
      const width = textWidth(text, fonts);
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

export function recorded(bounds: Box, paint: (canvas: SkCanvas) => void) {
  const recorder = Skia.PictureRecorder();
  paint(recorder.beginRecording(bounds));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** The caller disposes of the picture. */
export function recordShapes(
  shapes: CanvasShape[],
  viewport: Viewport,
  fonts: Fonts,
): Drawing {
  const bounds = {
    x: -overscan,
    y: -overscan,
    width: viewport.frame.width + 2 * overscan,
    height: viewport.frame.height + 2 * overscan,
  };
  const picture = recorded(bounds, canvas =>
    shapes.forEach(shape => paintShape(canvas, shape, fonts)),
  );
  paths.forEach(path => path?.dispose());
  paths.clear();
  return {picture, viewport};
}
